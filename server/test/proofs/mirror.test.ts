import assert from 'node:assert/strict';
import { after, afterEach, before, describe, test } from 'node:test';
import { utcDay } from '../../../contract/days.ts';
import { mirrorPaths } from '../../../contract/mirror.ts';
import { needs } from '../../../dev/programs.ts';
import { copyToMirror } from '../../src/mirror/mirror.ts';
import { groupOf, reply, respond } from '../support.ts';
import { assertMirrorEqualsDatabase, START, startCluster, times, until } from './cluster.ts';

const day = utcDay(START);

describe('the mirror under two servers', needs('postgres', 'firestore'), () => {
  let cluster, servers;
  let turn = 0;
  const people = count => times(count, () => cluster.person(() => servers[turn++ % 2].api));
  const read = async path => (await cluster.firestore.doc(path).get()).data();
  const pathOf = message => `${mirrorPaths.messages(message.groupId, day)}/${message.id}`;
  const jobFor = message => ({ groupId: message.groupId, messageId: message.id });

  /** Runs `work` with no mirror jobs being queued, so that the test decides which copy runs when. */
  async function unqueued(work) {
    await cluster.query`alter table messages disable trigger mirror; alter table groups disable trigger mirror`;
    const result = await work();
    await cluster.query`alter table messages enable trigger mirror; alter table groups enable trigger mirror`;
    return result;
  }

  /** Copies as a server does, but hands each of its commits to `around`. */
  function copyWith(jobs, around) {
    const { ctx } = servers[0];
    function batch() {
      const real = ctx.firestore.batch();
      const commit = real.commit.bind(real);
      return Object.assign(real, { commit: () => around(commit) });
    }
    return copyToMirror({ ...ctx, firestore: Object.assign(Object.create(ctx.firestore), { batch }) }, jobs);
  }

  /** Starts a copy that gives up on its commit, and gives the function that delivers that commit late. */
  async function strandCommit(jobs) {
    let stranded;
    const giveUp = commit => {
      stranded = commit;
      return Promise.reject(new Error('No answer'));
    };
    await assert.rejects(copyWith(jobs, giveUp), /No answer/);
    return () => stranded().catch(() => {});
  }

  async function conversation() {
    const [leader, member] = await people(2);
    const id = await groupOf(leader, member);
    await respond(leader, [id]);
    await cluster.jobsDone();
    const remove = ({ userId }) => leader.call('DELETE /groups/:id/members/:userId', { id, userId });
    return { id, leader, member, remove };
  }

  before(async () => {
    cluster = await startCluster({ mirror: true });
    servers = await times(2, cluster.serve);
  });
  afterEach(async () => {
    await cluster.jobsDone();
    assert.deepEqual(cluster.reports.splice(0), []);
    await assertMirrorEqualsDatabase(cluster);
  });
  after(() => cluster.stop());

  test('words written after a removal wait for it, even when their job runs first', async () => {
    const { id, leader, member, remove } = await conversation();
    const message = await unqueued(() => remove(member).then(() => reply(leader, id, day)));
    const states = [];
    await copyWith([jobFor(message)], async commit => {
      await commit();
      const found = await Promise.all([read(mirrorPaths.member(id, member.userId)), read(pathOf(message))]);
      states.push({ access: Boolean(found[0]), words: Boolean(found[1]) });
    });
    assert.deepEqual(states, [
      { access: false, words: false },
      { access: false, words: true },
    ]);
  });

  test('a commit that arrives late does not let a removed member back in', async () => {
    const { id, leader, remove } = await conversation();
    const [visitor] = await people(1);
    const invite = await leader.call('GET /groups/:id/invite', { id });
    await unqueued(() => visitor.call('POST /groups/join', invite));
    const deliver = await strandCommit([{ groupId: id }]);
    await remove(visitor);
    await cluster.jobsDone();
    await deliver();
    assert.equal(await read(mirrorPaths.member(id, visitor.userId)), undefined);
  });

  test('neither a commit that arrives late nor a retried job brings deleted words back', async () => {
    const { id, leader } = await conversation();
    const message = await unqueued(() => reply(leader, id, day));
    const deliver = await strandCommit([jobFor(message)]);
    await leader.call('DELETE /messages/:id', { id: message.id });
    await cluster.jobsDone();
    await deliver();
    assert.equal((await read(pathOf(message))).text, '');
    await copyToMirror(servers[1].ctx, [jobFor(message)]);
    assert.equal((await read(pathOf(message))).text, '');
  });

  test('a slow server gets its turn at a group that the others keep copying', async () => {
    const { id, leader } = await conversation();
    const message = await unqueued(() => reply(leader, id, day));
    let waiting = true;
    const chatter = times(4, async () => {
      for (let n = 0; waiting && n < 500; n++) await reply(leader, id, day);
    });
    const slowly = commit => new Promise(resolve => setTimeout(resolve, 300)).then(commit);
    await copyWith([jobFor(message)], slowly).finally(() => (waiting = false));
    await chatter;
  });

  test('a copy that fails keeps its job, and newer jobs go ahead of it', async t => {
    const [stuck, other] = await times(2, conversation);
    for (const { ctx } of servers) {
      const getAll = ctx.firestore.getAll.bind(ctx.firestore);
      t.mock.method(ctx.firestore, 'getAll', (...groups) =>
        groups.some(({ id }) => id === stuck.id) ? Promise.reject(new Error('Refused')) : getAll(...groups),
      );
    }
    const kept = await reply(stuck.leader, stuck.id, day);
    await until('the copy fails', () => cluster.reports.length);
    await until('a newer message is copied', async () => {
      const message = await reply(other.leader, other.id, day);
      await Promise.all(servers.map(server => server.catchUp()));
      return read(pathOf(message));
    });
    assert.equal(await read(pathOf(kept)), undefined);

    t.mock.restoreAll();
    await cluster.jobsDone();
    assert.deepEqual(new Set(cluster.reports.splice(0)), new Set(['mirror job: Refused']));
  });

  test('busy groups are copied without a failed job', async () => {
    const talks = await times(4, conversation);
    await times(16, async n => {
      for (let sent = 0; sent < 60; sent++) await reply(talks[n % 4].leader, talks[n % 4].id, day);
    });
  });

  test('queue_whole_mirror() rebuilds an empty mirror', async () => {
    await cluster.firestore.recursiveDelete(cluster.firestore.collection('groups'));
    await assert.rejects(assertMirrorEqualsDatabase(cluster));
    await cluster.query`select queue_whole_mirror()`;
  });

  test('a full batch over 200 groups of 50 goes through', async () => {
    const userIds = (await people(50)).map(user => user.userId);
    const groups = await cluster.query`
      with made as (
        insert into groups (name, description, time_zone, member_count, open_day, next_midnight, created_at)
        select 'Full', '', 'UTC', 50, ${day}, 'infinity', now() from generate_series(1, 200) returning id
      ), joined as (
        insert into memberships (group_id, user_id, role, status, joined_at)
        select id, user_id, 'leader', 'active', now() from made, unnest(${userIds}::uuid[]) user_id
      ) select id from made`;
    await cluster.query`insert into messages (group_id, day, author_id, text, created_at)
      select unnest(${groups.map(group => group.id)}::uuid[]), ${day}, ${userIds[0]}, repeat('🙏', 1000), now()`;
  });
});
