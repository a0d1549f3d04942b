import type { Message, SendResponse } from 'firebase-admin/messaging';
import { sql } from 'kysely';
import { fromKysely } from 'pg-boss';
import type { Day } from '../../../contract/days.ts';
import type { Context } from '../context.ts';
import { among } from '../database/sql.ts';

/** Holds ids only: who still wants the push, and the sender's name, are looked up when it goes. */
export interface PushJob {
  day: Day;
  userIds: string[];
  expiresAt: number;
  /** Without it, the push is the daily reminder. */
  nudgedBy?: string;
  /** On a retry: how many came before, and the devices that are still to be reached. */
  retry?: { count: number; deviceIds: string[] };
}

const MESSAGES_PER_CALL = 500;

export async function queuePushes(ctx: Context, jobs: PushJob[], startAfter = 0): Promise<void> {
  if (!jobs.length) return;
  await ctx.jobs.insert(
    'push',
    jobs.map(data => ({ data, startAfter })),
    { db: fromKysely(ctx.db) },
  );
}

async function wording(ctx: Context, { nudgedBy }: PushJob): Promise<string | undefined> {
  if (!nudgedBy) return 'Today’s reading is ready when you are.';
  const sender = await ctx.db
    .selectFrom('users')
    .select('displayName')
    .where('id', '=', nudgedBy)
    .executeTakeFirst();
  return sender && `${sender.displayName || 'Someone'} is thinking of you — today's reading is waiting.`;
}

async function waitingDevices(ctx: Context, { day, userIds, nudgedBy, retry }: PushJob) {
  const devices = await ctx.db
    .selectFrom('devices')
    .innerJoin('users', 'users.id', 'userId')
    .select(['devices.id', 'userId', 'pushToken'])
    .where(among('userId', userIds))
    .where(nudgedBy ? 'nudgesOn' : 'reminderOn', '=', true)
    .where(sql<boolean>`exists (select from study_items where day = ${day})`)
    .where(
      sql<boolean>`not exists (select from responses where user_id = users.id and day = ${day} and not deleted)`,
    )
    .execute();
  return devices.filter(device => !retry || retry.deviceIds.includes(device.id));
}

function compose({ day, expiresAt, nudgedBy = 'reminder' }: PushJob, body: string, now: number) {
  // A push that is sent again after a crash replaces the first one on the phone.
  const tag = `${day}-${nudgedBy}`;
  return {
    notification: { title: 'Scripture Study', body },
    android: { ttl: expiresAt - now, priority: 'high', notification: { channelId: 'daily', tag } },
    apns: {
      headers: { 'apns-expiration': String(Math.floor(expiresAt / 1000)), 'apns-collapse-id': tag },
      payload: { aps: { sound: 'default' } },
    },
  } satisfies Omit<Message, 'token'>;
}

/** Seconds to wait before trying again as FCM asks, or null where it says never to. */
function retryDelay({ httpResponse }: NonNullable<SendResponse['error']>, retries: number): number | null {
  const status = httpResponse?.status ?? 500;
  if (status < 500 && status !== 429) return null;
  const asked = Number(httpResponse?.headers['retry-after']) || (status === 429 ? 60 : 0);
  return Math.ceil(Math.max(asked, 10 * 2 ** retries) * (1 + Math.random() / 4));
}

export async function deliver(ctx: Context, job: PushJob): Promise<void> {
  const now = +ctx.now();
  const body = await wording(ctx, job);
  if (!body || now > job.expiresAt) return;
  const devices = await waitingDevices(ctx, job);
  const message = compose(job, body, now);
  const retries = job.retry?.count ?? 0;

  const deadTokens: string[] = [];
  const again: { id: string; userId: string; delay: number }[] = [];
  for (let from = 0; from < devices.length; from += MESSAGES_PER_CALL) {
    const batch = devices.slice(from, from + MESSAGES_PER_CALL);
    const { responses } = await ctx.messaging.sendEach(
      batch.map(device => ({ ...message, token: device.pushToken })),
    );
    responses.forEach(({ error }, index) => {
      if (!error) return;
      const delay = retryDelay(error, retries);
      if (error.code === 'messaging/registration-token-not-registered')
        deadTokens.push(batch[index].pushToken);
      else if (delay) again.push({ ...batch[index], delay });
      else ctx.report(error, 'push');
    });
  }

  if (deadTokens.length)
    await sql`delete from devices where push_token = any(${deadTokens}::text[])`.execute(ctx.db);
  if (again.length) {
    const retry = { count: retries + 1, deviceIds: again.map(device => device.id) };
    const userIds = again.map(device => device.userId);
    await queuePushes(ctx, [{ ...job, userIds, retry }], Math.max(...again.map(device => device.delay)));
  }
}
