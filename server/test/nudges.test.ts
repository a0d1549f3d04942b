import assert from 'node:assert/strict';
import { test } from 'node:test';
import { withPhone } from './phones.ts';
import { groupOf, nextNoon, person, refused, respond, testStack } from './support.ts';

const stack = await testStack();

async function pair(profile) {
  const sender = await person(stack, 'sender', { displayName: 'Leader' });
  const recipient = await withPhone(stack, 'recipient', { reminderOn: false, ...profile });
  const id = await groupOf(sender, recipient);
  const nudge = (groupId = id, { call } = sender) =>
    call('POST /groups/:id/nudges', { id: groupId, toUserId: recipient.userId });
  const showsNudged = async ({ call } = sender) => (await call('GET /groups/:id', { id })).members[1].nudged;
  return { id, sender, recipient, nudge, showsNudged };
}

test('a nudge names its sender, holds no reflection, and expires at the recipient’s midnight', async () => {
  const { id, sender, recipient, nudge } = await pair({ timeZone: 'America/Chicago' });
  await respond(sender, [id], { text: 'Private words' });
  await nudge();
  const [push, ...more] = await recipient.pushes();
  assert.equal(push.notification.body, "Leader is thinking of you — today's reading is waiting.");
  assert.deepEqual([push.android.ttl, more], [`${17 * 3600}s`, []]);
  assert.equal(push.apns.headers['apns-expiration'] * 1000, Date.parse('2030-06-11T05:00:00Z'));
  assert.doesNotMatch(JSON.stringify(push), /Private words/);
});

test('each sender nudges a member once per group and day', async () => {
  const { id, sender, recipient, nudge, showsNudged } = await pair();
  const other = await person(stack, 'other');
  await other.call('POST /groups/join', await sender.call('GET /groups/:id/invite', { id }));
  await nudge();
  await refused(nudge(), 409, 'already_nudged');
  assert.deepEqual([await showsNudged(), await showsNudged(other)], [true, false]);
  await nudge(id, other);
  await nudge(await groupOf(sender, recipient));
  assert.equal((await recipient.pushes()).length, 3);
  await nextNoon(stack);
  assert.equal(await showsNudged(), false);
  await nudge();
});

test('nobody nudges a member who has shared, or themselves', async () => {
  const { id, recipient, nudge, showsNudged } = await pair();
  await refused(nudge(id, recipient), 400, 'invalid', /^toUserId/);
  await respond(recipient, [id]);
  await refused(nudge(), 409, 'already_responded');
  assert.equal(await showsNudged(), false);
});

const heldBack = {
  'the recipient has nudges off': ({ call }) => call('PATCH /me', { nudgesOn: false }),
  'the recipient has responded privately': recipient => respond(recipient),
  'the recipient has responded on their own, later date': async recipient => {
    await recipient.call('PATCH /me', { timeZone: 'Pacific/Kiritimati' });
    await respond(recipient);
  },
  'the date has no item': async () => stack.withhold(await nextNoon(stack)),
};

for (const [reason, arrange] of Object.entries(heldBack)) {
  test(`the sender sees "Nudged" but no push goes when ${reason}`, async () => {
    const { recipient, nudge, showsNudged } = await pair();
    await arrange(recipient);
    await nudge();
    assert.deepEqual([await showsNudged(), await recipient.pushes()], [true, []]);
  });
}
