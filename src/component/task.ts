/** Work that a button starts. Screens get one from the store's `useTask`. */
export interface Task {
  busy: boolean;
  error: string | null;
  setError: (error: string | null) => void;
  run: (work: () => Promise<unknown>) => Promise<void>;
}
