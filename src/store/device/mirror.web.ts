// A phone's bundle runs a module when it is first used. Here Firestore's SDK is put off by hand.
import { addresses } from './addresses';
import { listenWhen } from './listenWhen';
import type * as Mirror from './mirror.ts';

export const hasMirror = Boolean(addresses.emulators?.firestore);

export const watchDocument: typeof Mirror.watchDocument = (...args) =>
  listenWhen(import('./mirror.ts'), mirror => mirror.watchDocument(...args));

export const watchMessages: typeof Mirror.watchMessages = (...args) =>
  listenWhen(import('./mirror.ts'), mirror => mirror.watchMessages(...args));
