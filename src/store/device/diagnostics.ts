import Bugsnag, { type Event } from '@bugsnag/react-native';

/** Leaves the error's class and stack. Its message can quote an address or someone's words. */
function unlink(event: Event): void {
  for (const error of event.errors) error.errorMessage = '';
  event.setUser(undefined, undefined, undefined);
  event.device.id = undefined;
  event.breadcrumbs = [];
  // Bugsnag files a thrown value that is not an Error under metadata.
  for (const section of ['notify()', 'unhandledRejection handler', 'window onerror', 'error cause']) {
    event.clearMetadata(section);
  }
}

export function startDiagnostics(): void {
  try {
    Bugsnag.start({ onError: unlink, onBreadcrumb: () => false });
  } catch {
    // The native side starts only when the build has a key. Without one, nothing is sent.
  }
}

export function reportError(error: unknown): void {
  if (Bugsnag.isStarted()) Bugsnag.notify(error instanceof Error ? error : new Error());
}
