import { execFile, execFileSync } from 'node:child_process';
import { chownSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { howToGet, programs } from '../programs.ts';
import { freePort, LOOPBACK } from './listen.ts';

export interface Postgres {
  url: string;
  /** Stops it as a power cut would, and starts it again. */
  crashAndRestart: () => Promise<void>;
  stop: () => Promise<void>;
}

/** A throwaway cluster of real PostgreSQL. `settings` are its own, such as `{ shared_buffers: '1GB' }`. */
export async function startPostgres(settings: Record<string, string> = {}): Promise<Postgres> {
  const bin = programs.postgres;
  if (!bin) throw new Error(howToGet.postgres);
  const folder = mkdtempSync(join(tmpdir(), 'study-postgres-'));
  // PostgreSQL refuses to run as root.
  const nobody = (flag: string): number => Number(execFileSync('id', [flag, 'nobody']));
  const owner = process.getuid?.() === 0 ? { uid: nobody('-u'), gid: nobody('-g') } : undefined;
  if (owner) chownSync(folder, owner.uid, owner.gid);
  const run = (program: string, ...args: string[]) =>
    promisify(execFile)(join(bin, program), ['-D', folder, ...args], { ...owner, cwd: folder });

  const port = await freePort();
  const options = Object.entries({
    ...settings,
    port,
    listen_addresses: LOOPBACK,
    unix_socket_directories: "''",
  })
    .map(([name, value]) => `-c ${name}=${value}`)
    .join(' ');
  const start = () => run('pg_ctl', '-l', join(folder, 'log'), '-o', options, 'start');
  const halt = () => run('pg_ctl', '-m', 'immediate', 'stop');

  await run('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync');
  await start();
  return {
    url: `postgres://postgres@${LOOPBACK}:${port}/postgres`,
    async crashAndRestart() {
      await halt();
      await start();
    },
    async stop() {
      await halt();
      rmSync(folder, { recursive: true });
    },
  };
}
