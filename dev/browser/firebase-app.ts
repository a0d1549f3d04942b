// In the preview, Firebase's web SDK stands in for React Native Firebase, whose functions have the
// same names. A phone starts the app natively; here that is done on import.
import { initializeApp } from 'firebase/app';
import { DEMO_PROJECT } from '../addresses.ts';

initializeApp({ projectId: DEMO_PROJECT, apiKey: 'local' });

export { getApp } from 'firebase/app';
