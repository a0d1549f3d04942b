import { HOUR_MS } from '../../../contract/days.ts';
import type { Context } from '../context.ts';

const REMEMBERED_MS = 24 * HOUR_MS;

/**
 * Records an edit, and says whether it was made before. A request that the phone gave up on can
 * still arrive after its retry and the next edit, and must not put the older words back.
 */
export async function isRepeatedEdit(tx: Context, editId?: string): Promise<boolean> {
  if (!editId) return false;
  const recorded = await tx.db
    .insertInto('appliedEdits')
    .values({ id: editId, expiresAt: new Date(+tx.now() + REMEMBERED_MS) })
    .onConflict(conflict => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  return !recorded;
}
