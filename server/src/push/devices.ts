import { asUser } from '../accounts/users.ts';
import type { Context } from '../context.ts';
import type { Handlers } from '../http/handlers.ts';

async function removeDevice(tx: Context, userId: string, id: string): Promise<void> {
  await tx.db.deleteFrom('devices').where('userId', '=', userId).where('id', '=', id).execute();
}

export const deviceHandlers = {
  'PUT /devices': (ctx, device, { userId }) =>
    asUser(ctx, userId, async tx => {
      await removeDevice(tx, userId, device.id);
      const row = { ...device, userId, updatedAt: tx.now() };
      await tx.db
        .insertInto('devices')
        .values(row)
        .onConflict(conflict => conflict.column('pushToken').doUpdateSet(row))
        .execute();
    }),

  'DELETE /devices/:id': (ctx, { id }, { userId }) => asUser(ctx, userId, tx => removeDevice(tx, userId, id)),
} satisfies Partial<Handlers>;
