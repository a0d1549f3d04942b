import type { DocumentSnapshot, Firestore, WriteBatch } from 'firebase-admin/firestore';
import { sql } from 'kysely';
import type { Day } from '../../../contract/days.ts';
import type { DayStatus } from '../../../contract/entities.ts';
import { mirrorPaths } from '../../../contract/mirror.ts';
import type { Context } from '../context.ts';
import { among } from '../database/sql.ts';
import { pendingStreak } from '../streaks/streak.ts';
import { readMessages } from '../threads/rows.ts';

/** Queued by the database's triggers. A job says what to look at, never what to write. */
export interface MirrorJob {
  groupId: string;
  day?: Day;
  messageId?: string;
}

const MAX_ROUNDS = 6;
/** gRPC's NOT_FOUND, ALREADY_EXISTS, FAILED_PRECONDITION and ABORTED: another copy got there first. */
const OVERTAKEN = [5, 6, 9, 10];

interface DayRow {
  groupId: string;
  day: Day;
  isOpen: boolean;
  streak: number;
  memberCount: number;
  respondedCount: number;
  responderIds: string[];
}

async function readDocuments(ctx: Context, jobs: MirrorJob[]): Promise<Map<string, object>> {
  const documents = new Map<string, object>();
  const messageIds = jobs.flatMap(job => job.messageId ?? []);
  for (const message of await readMessages(ctx, messageIds)) {
    documents.set(`${mirrorPaths.messages(message.groupId, message.day)}/${message.id}`, message);
  }

  const dayJobs = jobs.filter(job => job.day);
  if (!dayJobs.length) return documents;
  const { rows } = await sql<DayRow>`
    select job.group_id, job.day, job.day = g.open_day as is_open, g.streak, g.member_count, g.responded_count,
      array(select author_id from reflections r where (r.group_id, r.day) = (g.id, job.day) order by seq)
        as responder_ids
    from unnest(${dayJobs.map(job => job.groupId)}::uuid[], ${dayJobs.map(job => job.day)}::date[]) job (group_id, day)
    join groups g on g.id = job.group_id`.execute(ctx.db);
  for (const row of rows) {
    const status: DayStatus = {
      responderIds: row.responderIds,
      pendingStreak: row.isOpen ? pendingStreak(row) : null,
    };
    documents.set(mirrorPaths.day(row.groupId, row.day), status);
  }
  return documents;
}

/** Brings the membership documents up to date, and says whether anyone lost access. */
function writeMembers(batch: WriteBatch, group: DocumentSnapshot, memberIds: string[]): boolean {
  const mirroredIds: string[] = group.get('memberIds') ?? [];
  const memberDocument = (userId: string) => group.ref.firestore.doc(mirrorPaths.member(group.id, userId));
  const goneIds = mirroredIds.filter(userId => !memberIds.includes(userId));
  for (const userId of goneIds) batch.delete(memberDocument(userId));
  for (const userId of memberIds)
    if (!mirroredIds.includes(userId)) batch.set(memberDocument(userId), { active: true });

  // The batch fails if another has touched this group since before our rows were read. So a slow
  // or retried copy can never put older words over newer ones.
  const state = { memberIds, copies: (group.get('copies') ?? 0) + 1 };
  if (group.exists) batch.update(group.ref, state, { lastUpdateTime: group.updateTime });
  else batch.create(group.ref, state);
  return goneIds.length > 0;
}

/** Says whether the jobs are done. A round that removes someone writes no words. */
async function copyOnce(ctx: Context, firestore: Firestore, jobs: MirrorJob[]): Promise<boolean> {
  const groupIds = [...new Set(jobs.map(job => job.groupId))];
  const groups = await firestore.getAll(...groupIds.map(id => firestore.doc(mirrorPaths.group(id))));
  const documents = await readDocuments(ctx, jobs);
  // Read last, so that it shows every removal that came before those words.
  const members = await ctx.db
    .selectFrom('members')
    .select(['groupId', sql<string[]>`array_agg(user_id)`.as('ids')])
    .where(among('groupId', groupIds))
    .groupBy('groupId')
    .execute();
  const memberIds = new Map(members.map(({ groupId, ids }) => [groupId, ids]));

  const batch = firestore.batch();
  const removed = groups
    .map(group => writeMembers(batch, group, memberIds.get(group.id) ?? []))
    .includes(true);
  if (!removed) for (const [path, data] of documents) batch.set(firestore.doc(path), data);
  try {
    await batch.commit();
    return !removed;
  } catch (error) {
    if (OVERTAKEN.includes((error as { code: number }).code)) return false;
    throw error;
  }
}

export async function copyToMirror(ctx: Context, jobs: MirrorJob[]): Promise<void> {
  if (!ctx.firestore) return;
  for (let round = 0; round < MAX_ROUNDS; round++) if (await copyOnce(ctx, ctx.firestore, jobs)) return;
  throw Object.assign(new Error('Other copies kept getting there first'), { code: 'mirror/overtaken' });
}
