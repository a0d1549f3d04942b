const { spawn } = require('node:child_process');
const { once } = require('node:events');
const { createInterface } = require('node:readline');

const NOW = '2030-06-10T12:00:00Z';

/** One real server for all the tests. Its clock never moves, and each test has people of its own. */
module.exports = async () => {
  // Without a PATH it finds no Firestore emulator, which the phone's native SDK could not reach here anyway.
  const stack = spawn(process.execPath, [require.resolve('../dev/run-stack.ts'), '--now', NOW], {
    env: { ...process.env, PATH: '' },
  });
  process.once('exit', () => stack.kill());
  let errors = '';
  stack.stderr.on('data', output => (errors += output));
  const [line] = await Promise.race([once(createInterface(stack.stdout), 'line'), once(stack, 'close')]);
  if (typeof line !== 'string') throw new Error(`The local stack did not start.\n${errors}`);
  global.stack = stack;
  process.env.STACK = JSON.stringify({ ...JSON.parse(line), now: NOW });
};
