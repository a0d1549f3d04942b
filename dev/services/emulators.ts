import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import { DEMO_PROJECT } from '../addresses.ts';
import { programs } from '../programs.ts';
import { freePort, listen, LOOPBACK, type Service } from './listen.ts';

export async function startAuthEmulator(port?: number): Promise<Service> {
  // The module and not the firebase-tools command, which phones home.
  const { createApp } = createRequire(import.meta.url)('firebase-tools/lib/emulator/auth/server') as {
    createApp: (projectId: string) => Promise<RequestListener>;
  };
  return listen(createServer(await createApp(DEMO_PROJECT)), port);
}

/** Google's own emulator, with our rules. Null where it is not installed. */
export async function startFirestoreEmulator(wantedPort?: number): Promise<Service | null> {
  if (!programs.firestore) return null;
  const port = wantedPort ?? (await freePort());
  const rules = fileURLToPath(new URL('../../server/firestore.rules', import.meta.url));
  const main = 'com.google.cloud.datastore.emulator.firestore.CloudFirestore';
  const args = [
    '-cp',
    programs.firestore,
    main,
    'start',
    `--host=${LOOPBACK}`,
    `--port=${port}`,
    `--rules=${rules}`,
  ];
  const java = spawn('java', args, { stdio: ['ignore', 'pipe', 'ignore'] });
  const kill = (): boolean => java.kill('SIGKILL');
  process.once('exit', kill);
  const exited = once(java, 'exit');

  await new Promise<void>((resolve, reject) => {
    java.stdout.on('data', (output: Buffer) => output.includes('is now running') && resolve());
    exited.then(() => reject(new Error('The Firestore emulator did not start')), reject);
  });
  return {
    port,
    async stop() {
      process.off('exit', kill);
      kill();
      await exited;
    },
  };
}
