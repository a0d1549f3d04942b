import { installBugsnag } from '../../../jest/native/bugsnag';
import { Phone, settle } from '../../../jest/phone';
import { field, press, see, type } from '../../../jest/screens';
import { person } from '../../../jest/server';

const globals = { fetch, console: { ...console }, handler: ErrorUtils.getGlobalHandler() };
let onUnhandledRejection;

function start({ startedNatively = true } = {}) {
  const native = installBugsnag({ startedNatively });
  global.HermesInternal = {
    hasPromise: () => true,
    enablePromiseRejectionTracker: ({ onUnhandled }) => (onUnhandledRejection = onUnhandled),
  };
  for (const level of ['debug', 'warn', 'error']) console[level] = () => {};
  ErrorUtils.setGlobalHandler(() => {});
  const { startDiagnostics, reportError } = require('./diagnostics');
  startDiagnostics();
  return { native, reportError };
}

afterEach(() => {
  Object.assign(global, { fetch: globals.fetch, HermesInternal: undefined, __turboModuleProxy: undefined });
  Object.assign(console, globals.console);
  ErrorUtils.setGlobalHandler(globals.handler);
});

test('no report holds an id, an address or anyone’s words, however the error came', async () => {
  await new Phone().boot();
  const { native, reportError } = start();
  const thrown = [
    new TypeError('secret@example.org'),
    new Error('It was read\n at our secret church from John 3:16'),
    new Error('Outer', { cause: new Error('secret words') }),
    new Error('Outer', { cause: { text: 'secret words' } }),
    { text: 'secret words' },
    'secret words',
  ];
  console.warn('secret words');
  for (const value of thrown) {
    reportError(value);
    ErrorUtils.getGlobalHandler()(value, true);
    onUnhandledRejection(1, value);
  }
  await settle();

  const events = native.dispatch.mock.calls.flat();
  expect(events).toHaveLength(thrown.length * 3);
  expect(JSON.stringify([events, native.leaveBreadcrumb.mock.calls]).match(/.{0,60}secret/g)).toBeNull();
  expect(events[0]).toMatchObject({ device: { model: 'Phone' }, errors: [{ errorClass: 'TypeError' }] });
  expect(events[0].errors[0].stacktrace[0].file).toContain('diagnostics.test');
});

test('nothing is sent unless Bugsnag was started natively', async () => {
  await new Phone().boot();
  const { native, reportError } = start({ startedNatively: false });
  reportError(new Error());
  ErrorUtils.getGlobalHandler()(new Error(), true);
  await settle();
  expect(native.dispatch).not.toHaveBeenCalled();
});

test('a crashed screen is reported, and the way back finds the draft', async () => {
  const phone = new Phone(await person());
  await phone.boot();
  const { native } = start();
  await phone.showApp();
  await press(/Read and reflect/);
  await type('Your reflection', 'My words');
  await press('Back');
  const crash = jest.spyOn(require('../../component/format'), 'monthName').mockImplementation(() => {
    throw new RangeError();
  });
  await press('History');
  await see('Something went wrong');
  crash.mockRestore();
  await press('Back to the start');
  await press(/Continue writing/);
  expect((await field('Your reflection')).props.value).toBe('My words');
  expect(native.dispatch.mock.calls).toMatchObject([[{ errors: [{ errorClass: 'RangeError' }] }]]);
});
