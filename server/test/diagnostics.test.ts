import assert from 'node:assert/strict';
import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { hostname } from 'node:os';
import { json } from 'node:stream/consumers';
import { after, test } from 'node:test';
import { format } from 'node:util';
import { sql } from 'kysely';
import { apiClient } from '../../dev/client.ts';
import { listen, LOOPBACK } from '../../dev/services/listen.ts';
import { createReporter } from '../src/diagnostics.ts';
import { groupOf, person, refused, testStack } from './support.ts';

const stack = await testStack();
const receiver = createServer(async (request, response) => {
  receiver.emit('report', await json(request));
  response.setHeader('connection', 'close').end();
});
const { port, stop } = await listen(receiver);
after(stop);
const endpoint = `http://${LOOPBACK}:${port}`;
const apiKey = '0'.repeat(32);

function captureLog(t) {
  const logged = t.mock.method(console, 'error', () => {});
  return () => logged.mock.calls.map(call => format(...call.arguments)).join('\n');
}

test('a failed request is reported and logged with nothing about the person', async t => {
  const log = captureLog(t);
  t.mock.method(stack.ctx, 'report', createReporter({ apiKey, endpoint }));
  const user = await person(stack, 'reporter');
  const id = await groupOf(user);
  const { code } = await user.call('GET /groups/:id/invite', { id });
  const personal = [user.email, user.userId, user.idToken, id, code, '203.0.113.9', 'Private words'];
  // The database quotes what it was sent, here in lines that look like stack frames.
  await sql
    .raw(
      `create function fail() returns trigger language plpgsql as $$ begin
        raise exception E'${personal.join('\\n    at ')}' using detail = new::text; end $$`,
    )
    .execute(stack.ctx.db);
  await sql`create trigger fail before update on groups for each row execute function fail()`.execute(
    stack.ctx.db,
  );

  const reported = once(receiver, 'report');
  const call = apiClient(stack.api, user.idToken, { 'x-forwarded-for': '203.0.113.9' });
  await refused(call('PATCH /groups/:id', { id, name: 'Private words' }), 503, 'unavailable', /^Something/);
  const [report] = await reported;
  const [event] = report.events;
  assert.deepEqual([event.context, event.exceptions[0].errorMessage], ['PATCH /groups/:id', 'P0001']);
  assert.ok(event.exceptions[0].stacktrace.length > 0);
  assert.match(log(), /^PATCH \/groups\/:id: .*P0001\n +at /);
  assert.deepEqual([event.user, event.breadcrumbs, event.device.id], [{}, [], undefined]);
  const everything = JSON.stringify(report) + log();
  assert.deepEqual(
    [...personal, `"${hostname()}"`].filter(text => everything.includes(text)),
    [],
  );
});

test('words that are thrown, or that sit in a cause, are left out too', t => {
  const log = captureLog(t);
  const report = createReporter({});
  const words = 'Private words';
  for (const thrown of [words, { message: words }, new Error(words, { cause: new Error(words) })]) {
    report(thrown, 'sweep');
  }
  assert.equal(log().match(/^sweep: /gm).length, 3);
  assert.doesNotMatch(log(), /Private/);
});

test('with no key nothing is sent', async t => {
  captureLog(t);
  const countRequest = t.mock.fn();
  subscribe('http.client.request.created', countRequest);
  t.after(() => unsubscribe('http.client.request.created', countRequest));
  createReporter({ endpoint })(new Error(), 'without a key');
  createReporter({ apiKey, endpoint })(new Error(), 'with a key');
  const [{ events }] = await once(receiver, 'report');
  assert.deepEqual([events[0].context, countRequest.mock.callCount()], ['with a key', 1]);
});
