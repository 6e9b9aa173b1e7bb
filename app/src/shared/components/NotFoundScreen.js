import { router } from 'expo-router';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

/** Shown for an unknown route, problem or card. */
export function NotFoundScreen() {
  return (
    <Screen>
      <EmptyState
        icon="compass-outline"
        title="We can’t find that page"
        message="The link may be mistyped or out of date."
      >
        <Button label="Go to Home" onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </Screen>
  );
}
