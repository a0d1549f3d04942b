import { randomInt } from 'node:crypto';
import { transaction, type Context } from '../context.ts';
import { digest } from '../database/sql.ts';
import type { Handlers } from '../http/handlers.ts';
import { networkOf, refund, spend } from '../http/limits.ts';
import { Refusal } from '../http/refusal.ts';
import { scheduleReminders } from '../push/reminders.ts';

const CODE_MINUTES = 10;
const MAX_TRIES = 5;

async function redeemCode(ctx: Context, email: string, code: string): Promise<boolean> {
  const tried = await ctx.db
    .updateTable('signInCodes')
    .set(column => ({ tries: column('tries', '+', 1) }))
    .where('emailHash', '=', digest(email))
    .where('tries', '<', MAX_TRIES)
    .where('expiresAt', '>', ctx.now())
    .executeTakeFirst();
  if (!tried.numUpdatedRows) return false;
  const redeemed = await ctx.db
    .deleteFrom('signInCodes')
    .where('emailHash', '=', digest(email))
    .where('codeHash', '=', digest(email + code))
    .executeTakeFirst();
  return redeemed.numDeletedRows > 0;
}

const findOrCreateUser = (ctx: Context, email: string): Promise<string> =>
  transaction(ctx, async tx => {
    const created = await tx.db
      .insertInto('users')
      .values({ email, createdAt: tx.now() })
      .onConflict(conflict => conflict.doNothing())
      .returningAll()
      .execute();
    await scheduleReminders(tx, created);
    const user = await tx.db
      .selectFrom('users')
      .select('id')
      .where('email', '=', email)
      .executeTakeFirstOrThrow();
    return user.id;
  });

export const codeHandlers = {
  'POST /auth/code': async (ctx, { email }, { ip }) => {
    await spend(ctx, { signInsPerNetwork: networkOf(ip), codesPerAddress: email });
    const code = String(randomInt(1_000_000)).padStart(6, '0');
    const fresh = {
      codeHash: digest(email + code),
      tries: 0,
      expiresAt: new Date(+ctx.now() + CODE_MINUTES * 60_000),
    };
    await ctx.db
      .insertInto('signInCodes')
      .values({ emailHash: digest(email), ...fresh })
      .onConflict(conflict => conflict.column('emailHash').doUpdateSet(fresh))
      .execute();
    // Sent here and not by a job: only a hash of the code is stored, and a failure reaches the person.
    await ctx.mail(
      email,
      'Your Scripture Study sign-in code',
      `Your sign-in code is ${code}\n\nIt works once, for ${CODE_MINUTES} minutes. If you did not ask for it, you can ignore this e-mail.\n`,
    );
  },

  'POST /auth/code/verify': async (ctx, { email, code }, { ip }) => {
    const guess = { wrongCodesPerNetwork: networkOf(ip), wrongCodesPerAddress: email };
    await spend(ctx, guess);
    if (!(await redeemCode(ctx, email, code))) throw new Refusal('wrong_code');
    await refund(ctx, { ...guess, codesPerAddress: email });
    return { customToken: await ctx.auth.createCustomToken(await findOrCreateUser(ctx, email)) };
  },
} satisfies Partial<Handlers>;
