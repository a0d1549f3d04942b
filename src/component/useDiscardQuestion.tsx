import { useState, type ReactNode } from 'react';
import { Button } from './Button';
import { Sheet } from './Sheet';

/** Typed words are never thrown away without a question. */
export function useDiscardQuestion(
  wouldLoseWords: boolean,
  discard: () => void,
): { ask: () => void; sheet: ReactNode } {
  const [asking, setAsking] = useState(false);
  function confirm(): void {
    setAsking(false);
    discard();
  }
  return {
    ask: wouldLoseWords ? () => setAsking(true) : discard,
    sheet: asking && (
      <Sheet
        title="Discard what you typed?"
        text="It isn’t saved anywhere else."
        onClose={() => setAsking(false)}
      >
        <Button kind="danger" label="Discard" onPress={confirm} />
      </Sheet>
    ),
  };
}
