import type { Addresses } from './addresses.ts';

/** The preview's page is served with the addresses of its stack. */
export const addresses = (globalThis as unknown as { stackAddresses: Addresses }).stackAddresses;
