import type { DocumentSnapshot, Firestore, WriteBatch } from 'firebase-admin/firestore';
import { sql } from 'kysely';
import { mirrorPaths } from '../../../contract/mirror.ts';
import { transaction, type Context } from '../context.ts';
import { readContent, type GroupContent, type MirrorJob } from './documents.ts';

const MAX_ROUNDS = 6;
/** Keeps a commit far below Firestore's 10 MiB, also when it brings every group's 50 members. */
const GROUPS_PER_COMMIT = 25;
const DEADLINE_MS = 10_000;
/** gRPC's NOT_FOUND, ALREADY_EXISTS, FAILED_PRECONDITION and ABORTED: another copy got there first. */
const OVERTAKEN = [5, 6, 9, 10];

const failure = (code: string): Error => Object.assign(new Error(code), { code });

/** In an outage the SDK keeps trying for minutes, and all that while we would hold a database connection. */
function inTime<Result>(call: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(failure('mirror/no-answer')), DEADLINE_MS);
    call.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** Processes queue for a group. If they raced, a slow one could be overtaken for ever. */
async function waitForTurn(tx: Context, groupIds: string[]): Promise<void> {
  await sql`set local statement_timeout = ${sql.lit(DEADLINE_MS)}`.execute(tx.db);
  await sql`select pg_advisory_xact_lock(hashtextextended(id, 1))
    from unnest(${groupIds.toSorted()}::text[]) id`.execute(tx.db);
}

/** Brings the membership documents up to date, and says whether anyone lost access. */
function writeMembers(batch: WriteBatch, group: DocumentSnapshot, memberIds: string[]): boolean {
  const mirroredIds: string[] = group.get('memberIds') ?? [];
  const memberDocument = (userId: string) => group.ref.firestore.doc(mirrorPaths.member(group.id, userId));
  const goneIds = mirroredIds.filter(userId => !memberIds.includes(userId));
  for (const userId of goneIds) batch.delete(memberDocument(userId));
  for (const userId of memberIds)
    if (!mirroredIds.includes(userId)) batch.set(memberDocument(userId), { active: true });

  // The batch fails if another has touched this group since before our rows were read. So a commit
  // that outlives its turn can never put older words over newer ones.
  const state = { memberIds, copies: (group.get('copies') ?? 0) + 1 };
  if (group.exists) batch.update(group.ref, state, { lastUpdateTime: group.updateTime });
  else batch.create(group.ref, state);
  return goneIds.length > 0;
}

/** Says whether these groups are done. A commit that removes someone writes no words in that group. */
async function commit(
  firestore: Firestore,
  groups: DocumentSnapshot[],
  content: Record<string, GroupContent>,
): Promise<boolean> {
  const batch = firestore.batch();
  let done = true;
  for (const group of groups) {
    const { memberIds, documents } = content[group.id];
    const removed = writeMembers(batch, group, memberIds);
    if (removed) done = false;
    else for (const [path, data] of documents) batch.set(firestore.doc(path), data);
  }
  try {
    await inTime(batch.commit());
    return done;
  } catch (error) {
    if (OVERTAKEN.includes((error as { code: number }).code)) return false;
    throw error;
  }
}

export async function copyToMirror(ctx: Context, jobs: MirrorJob[]): Promise<void> {
  const { firestore } = ctx;
  if (!firestore) return;
  const groupIds = [...new Set(jobs.map(job => job.groupId))];
  await transaction(ctx, async tx => {
    await waitForTurn(tx, groupIds);
    for (let round = 0; round < MAX_ROUNDS; round++) {
      const groups = await inTime(
        firestore.getAll(...groupIds.map(id => firestore.doc(mirrorPaths.group(id)))),
      );
      const content = await readContent(tx, jobs);
      const parts = Map.groupBy(groups, (_group, index) => Math.floor(index / GROUPS_PER_COMMIT));
      const done = await Promise.all([...parts.values()].map(part => commit(firestore, part, content)));
      if (done.every(Boolean)) return;
    }
    throw failure('mirror/overtaken');
  });
}
