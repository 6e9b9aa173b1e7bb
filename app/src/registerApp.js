import 'react-native-get-random-values';

import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';

import { AppRoot } from './AppRoot';

/** Starts the app with `services`, the implementations that `useServices` returns. */
export function registerApp(services) {
  SplashScreen.preventAutoHideAsync();

  registerRootComponent(function App() {
    return <AppRoot services={services} />;
  });
}
