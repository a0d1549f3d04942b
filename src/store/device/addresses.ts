import { apiUrl, devPorts } from '../../../app.json';

export interface Addresses {
  api: string;
  /** The ports of the Firebase emulators on localhost. */
  emulators?: { auth: number; firestore?: number };
}

/** A debug build talks to `npm run dev`. */
export const addresses: Addresses = __DEV__
  ? { api: `http://localhost:${devPorts.api}`, emulators: devPorts }
  : { api: apiUrl };
