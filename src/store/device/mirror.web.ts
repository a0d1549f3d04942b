// A phone's bundle runs a module when it is first used. Here Firestore's SDK is put off by hand.
import { addresses } from './addresses';
import type * as Mirror from './mirror.ts';

function once(listen: (mirror: typeof Mirror) => Mirror.Stop): Mirror.Stop {
  let stop: Mirror.Stop | undefined;
  void import('./mirror.ts').then(mirror => (stop ??= listen(mirror)));
  return () => (stop ??= () => {})();
}

export const hasMirror = Boolean(addresses.emulators?.firestore);

export const watchDocument: typeof Mirror.watchDocument = (...args) =>
  once(mirror => mirror.watchDocument(...args));

export const watchMessages: typeof Mirror.watchMessages = (...args) =>
  once(mirror => mirror.watchMessages(...args));
