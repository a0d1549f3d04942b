import type { Job, JobResultStatus, QueueOptions } from 'pg-boss';
import { forgetFirebaseUser } from '../accounts/deletion.ts';
import type { Context } from '../context.ts';
import { deliver } from '../push/deliver.ts';

const DAY_SECONDS = 86_400;

const queues = {
  // It must happen, however long an outage lasts.
  forget: {
    retryLimit: 2_000_000_000,
    retentionSeconds: 365 * DAY_SECONDS,
    retryDelay: 60,
    expireInSeconds: 60,
  },
  push: { retryLimit: 5, retryDelay: 10, retryBackoff: true, expireInSeconds: 300 },
} satisfies Record<string, QueueOptions>;

async function startQueue<Data>(
  ctx: Context,
  queue: keyof typeof queues,
  handle: (ctx: Context, data: Data) => Promise<void>,
): Promise<void> {
  // Not the error itself, which would be stored with the job.
  const outcome = (data: Data): Promise<JobResultStatus> =>
    handle(ctx, data).then(
      () => 'completed',
      error => {
        ctx.report(error, `${queue} job`);
        return 'failed';
      },
    );
  await ctx.jobs.createQueue(queue, { ...queues[queue], deleteAfterSeconds: 60 });
  await ctx.jobs.work(
    queue,
    { pollingIntervalSeconds: 1, burstWhenBatchFull: true, batchSize: 2, perJobResults: true },
    (jobs: Job<Data>[]) =>
      Promise.all(jobs.map(async ({ id, data }) => ({ id, status: await outcome(data) }))),
  );
}

export async function startWorkers(ctx: Context): Promise<void> {
  ctx.jobs.on('error', error => ctx.report(error, 'jobs'));
  await ctx.jobs.start();
  await startQueue(ctx, 'forget', forgetFirebaseUser);
  await startQueue(ctx, 'push', deliver);
}
