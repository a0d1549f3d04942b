import { browserLocalPersistence, initializeAuth, type Auth } from 'firebase/auth';
import { getApp } from './firebase-app.ts';

export * from 'firebase/auth';

/** The web SDK's own `getAuth` would load Google's pop-up script in a phone-sized browser. */
export const getAuth = (): Auth => initializeAuth(getApp(), { persistence: browserLocalPersistence });
