import { Button } from './Button';
import { EmptyState } from './EmptyState';

/** Shown when a read from storage throws. `onRetry` reads again. */
export function StorageErrorState({ onRetry }) {
  return (
    <EmptyState
      icon="file-tray-outline"
      tone="warning"
      title="Couldn’t open your saved data"
      message="Nothing has been erased. Try again, and if that fails, restart your phone."
    >
      <Button label="Try again" icon="refresh" onPress={onRetry} />
    </EmptyState>
  );
}
