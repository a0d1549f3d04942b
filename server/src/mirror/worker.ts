// The mirror's jobs have a table of their own: with a pg-boss job on every message, sending is too slow.
import { sql } from 'kysely';
import { transaction, type Context } from '../context.ts';
import type { MirrorJob } from './documents.ts';
import { copyToMirror } from './mirror.ts';

const BATCH = 200;
/** For retries, and for the jobs of sweeps and of processes that died. */
const POLL_MS = 1000;

export interface MirrorWorker {
  /** Resolves once the jobs that are due have been tried. */
  wake: () => Promise<void>;
  stop: () => Promise<void>;
}

// With no parameters it is planned afresh each time, which suits a table that swings from empty to huge.
const takeJobs = sql<MirrorJob & { seq: number }>`
  delete from mirror_jobs where seq = any(array(
    select seq from mirror_jobs where due_at <= now() order by seq limit ${sql.lit(BATCH)} for update skip locked))
  returning seq, group_id, day, message_id`;

/** Says whether more may be due. Jobs go only when their copy commits, so a failure or a crash keeps them. */
async function copyBatch(ctx: Context): Promise<boolean> {
  let taken: number[] = [];
  try {
    await transaction(ctx, async tx => {
      const { rows: jobs } = await takeJobs.execute(tx.db);
      taken = jobs.map(job => job.seq);
      if (jobs.length) await copyToMirror(tx, jobs);
    });
    return taken.length === BATCH;
  } catch (error) {
    // Newer jobs go ahead meanwhile.
    if (taken.length) await postpone(ctx, taken).catch(() => {});
    throw error;
  }
}

const postpone = (ctx: Context, seqs: number[]): Promise<unknown> =>
  sql`update mirror_jobs set due_at = now() + interval '2 seconds' where seq in (
    select seq from mirror_jobs where seq = any(${seqs}::bigint[]) for update skip locked)`.execute(ctx.db);

export function startMirrorWorker(ctx: Context): MirrorWorker {
  let working: Promise<void> | undefined;
  let woken = false;
  let stopped = false;

  async function work(): Promise<void> {
    while (woken && !stopped) {
      woken = false;
      if (await copyBatch(ctx).catch(error => ctx.report(error, 'mirror job'))) woken = true;
    }
    working = undefined;
  }
  function wake(): Promise<void> {
    woken = true;
    return (working ??= work());
  }

  const timer = setInterval(wake, POLL_MS);
  return {
    wake,
    async stop() {
      stopped = true;
      clearInterval(timer);
      await working;
    },
  };
}
