import { getApp } from '@react-native-firebase/app';
import {
  collection,
  connectFirestoreEmulator,
  doc,
  initializeFirestore,
  onSnapshot,
} from '@react-native-firebase/firestore';
import type { Message } from '../../../contract/entities';
import { addresses } from './addresses';
import { listenWhen, type Stop } from './listenWhen';

export type OnError = (error: Error & { code?: string }) => void;

// Firestore's disk cache can only be cleared whole, so words in it would outlive a removal.
const SETTINGS = { persistence: false };
const firestore = initializeFirestore(getApp(), SETTINGS);
const { emulators } = addresses;

async function configure(): Promise<void> {
  // Android stores the settings on another thread and reads them once, at first use. Only this
  // method, which `initializeFirestore` calls without waiting, says when they are stored.
  await (firestore as { settings?: (settings: object) => Promise<void> }).settings?.(SETTINGS);
  if (emulators?.firestore) connectFirestoreEmulator(firestore, 'localhost', emulators.firestore);
}
const configured = configure();

/** False on a local stack that has no Firestore emulator. */
export const hasMirror = !emulators || Boolean(emulators.firestore);

export const watchDocument = (path: string, onChange: () => void, onError: OnError): Stop =>
  listenWhen(configured, () =>
    onSnapshot(doc(firestore, path), snapshot => snapshot.exists() && onChange(), onError),
  );

export const watchMessages = (path: string, onChange: (changed: Message[]) => void, onError: OnError): Stop =>
  listenWhen(configured, () =>
    onSnapshot(
      collection(firestore, path),
      snapshot => onChange(snapshot.docChanges().map(change => change.doc.data() as Message)),
      onError,
    ),
  );
