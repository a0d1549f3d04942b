// Keeps a response's copies in its groups' threads in step with it.
import type { Response } from '../../../contract/entities.ts';
import type { Context } from '../context.ts';
import { among } from '../database/sql.ts';
import { creditLateShare, lockGroups, recount } from '../streaks/group.ts';
import { edited, erased } from '../threads/rows.ts';

type Saved = Pick<Response, 'id' | 'userId' | 'day' | 'text' | 'sharedGroupIds'>;

const reflectionsIn = (tx: Context, responseId: string, groupIds: string[]) =>
  tx.db.updateTable('reflections').where('responseId', '=', responseId).where(among('groupId', groupIds));

/** Reaches only the groups in which the author is still active. */
export async function shareWith(tx: Context, response: Saved, wantedIds: string[]): Promise<void> {
  const { id, userId, day, text, sharedGroupIds } = response;
  const touchedIds = [...sharedGroupIds, ...wantedIds];
  if (!touchedIds.length) return;
  await lockGroups(tx, touchedIds);
  const memberships = await tx.db
    .selectFrom('members')
    .select('groupId')
    .where('userId', '=', userId)
    .where(among('groupId', touchedIds))
    .orderBy('seq')
    .execute();
  const ownIds = memberships.map(({ groupId }) => groupId);

  if (sharedGroupIds.length) {
    const droppedIds = ownIds.filter(groupId => !wantedIds.includes(groupId));
    await reflectionsIn(tx, id, droppedIds).set(erased).execute();
    await reflectionsIn(tx, id, ownIds).where('text', '<>', text).set(edited(text, tx.now())).execute();
  }
  const addedIds = ownIds.filter(groupId => !sharedGroupIds.includes(groupId));
  for (const groupId of addedIds) {
    await tx.db
      .insertInto('messages')
      .values({ groupId, day, authorId: userId, responseId: id, text, createdAt: tx.now() })
      .execute();
  }
  // Also in a group that they have left since that midnight, although no words go there.
  await creditLateShare(tx, userId, day, wantedIds);
  await recount(tx, ownIds);
}

/** Reaches every group, also those that the author has left. */
export async function unshareEverywhere(tx: Context, { id, sharedGroupIds }: Saved): Promise<void> {
  await lockGroups(tx, sharedGroupIds);
  await reflectionsIn(tx, id, sharedGroupIds).set(erased).execute();
  await recount(tx, sharedGroupIds);
}
