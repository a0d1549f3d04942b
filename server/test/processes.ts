import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));

/** Starts a program. `lineMatching` waits for a line of its output, and fails with its errors if none comes. */
export function launch(program: string, args: string[], options: SpawnOptions) {
  const child = spawn(program, args, { ...options, stdio: 'pipe' });
  const errors = text(child.stderr);
  // Unlike 'exit', this waits for every descendant that shares the output.
  const closed = once(child, 'close').then(([exitCode]) => exitCode as number | null);
  const output = createInterface(child.stdout);
  const lineMatching = (pattern: RegExp): Promise<string> =>
    new Promise((resolve, reject) => {
      output.on('line', line => pattern.test(line) && resolve(line));
      closed.then(async () => reject(new Error(await errors)), reject);
    });
  return { child, errors, closed, lineMatching };
}
