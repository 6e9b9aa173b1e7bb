import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';
import { PaletteProvider } from '../context/PaletteContext';

/** The router's error boundary. It replaces the root layout, so it provides its own theme. */
export function RenderErrorScreen({ retry }) {
  return (
    <PaletteProvider>
      <Screen>
        <EmptyState
          icon="bug-outline"
          tone="error"
          title="Something went wrong"
          message="Refill couldn’t show this screen. Your saved progress is safe."
        >
          <Button label="Try again" icon="refresh" onPress={retry} />
        </EmptyState>
      </Screen>
    </PaletteProvider>
  );
}
