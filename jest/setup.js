import '@shopify/flash-list/jestSetup';
import { stopPhones } from './phone';
import { stack } from './server';

// Nothing dials the emulators' ports: they only reach the stand-ins of the native modules.
jest.doMock('../src/store/device/addresses', () => ({
  addresses: { api: stack.api, emulators: { auth: 1, firestore: 2 } },
}));
jest.unmock('react-native/Libraries/AppState/AppState');

// A launch loads the app afresh. These keep nothing of it, and the renderer needs one React.
for (const name of ['react', '@reduxjs/toolkit', 'redux-persist', 'axios']) {
  const library = require(name);
  jest.doMock(name, () => library);
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(stack.now), doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  // Answers come from a real server, at moments that no `act` can enclose.
  global.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(async () => {
  await stopPhones();
  jest.restoreAllMocks();
});
