import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { Storage } from 'redux-persist';

const disk = createAsyncStorage('study');
const READ_PAUSE_MS = 500;

export interface StoredRecord extends Storage {
  /** Rejects unless the newest value is on disk; redux-persist itself hides a failed write. */
  confirm: () => Promise<void>;
  /** Takes no more writes, and with `erase` removes what it holds. */
  close: (erase: boolean) => Promise<void>;
}

/**
 * One key on disk, as storage for redux-persist. That library writes an empty state over a record
 * that it failed to read, so a read is repeated, `readTries` times, before it counts as empty.
 */
export function storedRecord(key: string, readTries = Infinity): StoredRecord {
  let newest = '';
  let written = Promise.resolve();
  let closed = false;

  async function read(triesLeft: number): Promise<string | null> {
    try {
      return await disk.getItem(key);
    } catch {
      if (triesLeft <= 1) return null;
      await new Promise<void>(resolve => setTimeout(resolve, READ_PAUSE_MS));
      return read(triesLeft - 1);
    }
  }

  /** One at a time, so that an older value cannot land last. */
  function afterLastWrite(write: () => Promise<void>): Promise<void> {
    return (written = written.then(write, write));
  }
  const writeNewest = (): Promise<void> =>
    closed ? Promise.resolve() : afterLastWrite(() => disk.setItem(key, newest));

  return {
    getItem: () => read(readTries),
    setItem(_key: string, value: string) {
      newest = value;
      return writeNewest();
    },
    removeItem: () => disk.removeItem(key),
    confirm: () => written.catch(writeNewest),
    close(erase) {
      closed = true;
      return afterLastWrite(async () => (erase ? disk.removeItem(key) : undefined));
    },
  };
}
