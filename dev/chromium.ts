import { chromium, type Browser } from 'playwright-core';
import { programs } from './programs.ts';

/** Headless, and unable to resolve any name but this machine's. */
export const launchChromium = (): Promise<Browser> =>
  chromium.launch({
    executablePath: programs.chromium,
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-quic',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
    ],
  });
