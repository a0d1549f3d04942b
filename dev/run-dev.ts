// `npm run dev`: the whole product on this machine, with no account and no network.
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import closeWithGrace from 'close-with-grace';
import getPort from 'get-port';
import { sql } from 'kysely';
import app from '../app.json' with { type: 'json' };
import { servePreview } from './preview.ts';
import { howToGet } from './programs.ts';
import { addSampleGroup, sampleStart } from './sample.ts';
import { codeIn } from './services/mailbox.ts';
import { startStack } from './stack.ts';

const dataFolder = join(import.meta.dirname, '../.data/database');

const ports = { ...app.devPorts };
for (const [name, wanted] of Object.entries(app.devPorts)) {
  const port = (ports[name as keyof typeof ports] = await getPort({ port: wanted }));
  if (port !== wanted)
    console.log(`Port ${wanted} is taken, so the ${name} is on ${port}. A phone build expects ${wanted}.`);
}

// The sample readers' own codes are not worth printing.
let ready = false;
const stack = await startStack({
  dataFolder,
  ports,
  now: existsSync(dataFolder) ? undefined : sampleStart(),
  onMail: mail => ready && console.log(`Sign-in code for ${mail.to}: ${codeIn(mail)}`),
});

// The emulators start empty. Giving them back the users keeps people signed in between runs.
const users = await stack.ctx.db.selectFrom('users').select('id').execute();
await Promise.all(users.map(({ id }) => stack.ctx.auth.createUser({ uid: id })));
await sql`select queue_whole_mirror()`.execute(stack.ctx.db);

const inviteCode = await addSampleGroup(stack);
const preview = await servePreview(stack, ports.preview, true);
closeWithGrace({ delay: 15_000, logger: false }, async ({ err }) => {
  if (err) console.error(err);
  await preview.stop();
  await stack.stop();
});

ready = true;
if (!stack.ports.firestore) console.log(`No live updates: the mirror ${howToGet.firestore}`);
console.log(`
Scripture Study is at ${preview.url}
Sign in with any e-mail address. Its code appears here, and no mail leaves this machine.
The sample group's invite code is ${inviteCode}
`);
