import { ExpoRoot } from 'expo-router';

import { ServicesContext } from './shared/context/ServicesContext';

// Fast Refresh needs the route context in another file than registerRootComponent.
const routeContext = require.context('./app', true, /\.js$/);

export function AppRoot({ services }) {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routeContext} />
    </ServicesContext>
  );
}
