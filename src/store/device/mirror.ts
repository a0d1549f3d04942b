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

export type Stop = () => void;
export type OnError = (error: Error & { code?: string }) => void;

// Firestore's disk cache can only be cleared whole, so words in it would outlive a removal.
const firestore = initializeFirestore(getApp(), { persistence: false });
const { emulators } = addresses;
if (emulators?.firestore) connectFirestoreEmulator(firestore, 'localhost', emulators.firestore);

/** False on a local stack that has no Firestore emulator. */
export const hasMirror = !emulators || Boolean(emulators.firestore);

export const watchDocument = (path: string, onChange: () => void, onError: OnError): Stop =>
  onSnapshot(doc(firestore, path), snapshot => snapshot.exists() && onChange(), onError);

export const watchMessages = (path: string, onChange: (changed: Message[]) => void, onError: OnError): Stop =>
  onSnapshot(
    collection(firestore, path),
    snapshot => onChange(snapshot.docChanges().map(change => change.doc.data() as Message)),
    onError,
  );
