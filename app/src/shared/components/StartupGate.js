import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';

import { useLoadStatus } from '../hooks/useLoadStatus';
import { FONT_ASSETS } from '../styles';
import { Screen } from './Screen';
import { StorageErrorState } from './StorageErrorState';

/** Holds the splash screen until the fonts and `loadData` have finished, then renders `children`. */
export function StartupGate({ loadData, children }) {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const { status, retry } = useLoadStatus(loadData);
  const isReady = areFontsLoaded && status !== 'loading';

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (fontError) throw fontError;
  if (!isReady) return null;
  if (status === 'loaded') return children;

  return (
    <Screen>
      <StorageErrorState onRetry={retry} />
    </Screen>
  );
}
