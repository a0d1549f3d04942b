// The native half of async-storage.
import { setImmediate as nextTurn } from 'node:timers/promises';

/** Android writes a longer row, but can never read it back. */
export const ROW_LIMIT = 2 * 1024 * 1024;

export class Disk {
  rows = new Map();
  busy = 0;
  /** Each runs before the operation on a key, and may throw or take time. */
  onRead = () => {};
  onWrite = () => {};
  onWritten = () => {};

  /** In redux-persist's form, where each field is JSON of its own. */
  put(key, state, version = 1) {
    const fields = Object.entries({ ...state, _persist: { version, rehydrated: true } });
    const record = Object.fromEntries(fields.map(([name, value]) => [name, JSON.stringify(value)]));
    this.rows.set(key, JSON.stringify(record));
  }

  get(key) {
    const fields = Object.entries(JSON.parse(this.rows.get(key) ?? '{}'));
    return Object.fromEntries(fields.map(([name, value]) => [name, JSON.parse(value)]));
  }

  everything() {
    return [...this.rows].join();
  }
}

export const diskFull = () => {
  throw new Error('database or disk is full (code 13 SQLITE_FULL)');
};

export function storageModule(disk, whileAlive) {
  const write = (key, change) =>
    whileAlive(async () => {
      disk.busy++;
      await nextTurn();
      disk.busy--;
      await disk.onWrite(key);
      change();
      disk.onWritten(key);
    });
  return {
    async getValues(_database, [key]) {
      await disk.onRead(key);
      const value = disk.rows.get(key) ?? null;
      if (Buffer.byteLength(value ?? '') > ROW_LIMIT) throw new Error('Row too big to fit into CursorWindow');
      return [{ key, value }];
    },
    getKeys: async () => [...disk.rows.keys()],
    setValues: (_database, [{ key, value }]) => write(key, () => disk.rows.set(key, value)),
    removeValues: (_database, keys) => write(keys[0], () => keys.forEach(key => disk.rows.delete(key))),
  };
}
