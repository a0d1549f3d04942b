import Bugsnag, { type Event } from '@bugsnag/react-native';

/** The metadata that the native side adds about the build and the phone's model. */
const KEPT_SECTIONS = ['app', 'device'];

/** Leaves the error's class and stack. Its message can quote an address or someone's words. */
function unlink(event: Event): void {
  for (const error of event.errors) {
    // A line of the message such as "at church, John 3:16" is parsed as a stack frame.
    error.stacktrace = error.stacktrace.filter(
      ({ file, lineNumber }) => !error.errorMessage.includes(`${file}:${lineNumber}`),
    );
    error.errorMessage = '';
  }
  event.setUser(undefined, undefined, undefined);
  event.device.id = undefined;
  event.breadcrumbs = [];
  // Bugsnag files a thrown value that is not an Error under a section named after whatever caught it.
  const { metaData } = (event as unknown as { toJSON: () => { metaData: object } }).toJSON();
  for (const section of Object.keys(metaData)) {
    if (!KEPT_SECTIONS.includes(section)) event.clearMetadata(section);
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
