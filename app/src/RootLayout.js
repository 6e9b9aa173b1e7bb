import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { useReminderSync } from './features/settings';
import { useDailyHintGrant } from './features/wallet';
import { loadStoredData } from './loadStoredData';
import { StartupGate, ToastHost } from './shared/components';
import { PaletteProvider, usePalette } from './shared/context/PaletteContext';
import { useServices } from './shared/context/ServicesContext';

export function RootLayout() {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <PaletteProvider>
          <StartupGate loadData={loadStoredData}>
            <RootStack />
          </StartupGate>
          <ToastHost />
        </PaletteProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

function RootStack() {
  const { colorScheme, colors } = usePalette();
  const { adService, AdHost } = useServices();
  const contentStyle = { backgroundColor: colors.background };

  useDailyHintGrant();
  useReminderSync();

  return (
    <>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      <Stack screenOptions={{ headerShown: false, contentStyle }}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="problem/[problemId]/result" options={{ animation: 'fade' }} />
        {/* The full-screen back swipe of iOS 26 would compete with the deck and the slider. */}
        <Stack.Screen name="refresh/feed" options={{ fullScreenGestureEnabled: false }} />
        <Stack.Screen
          name="problem/[problemId]/trace"
          options={{ fullScreenGestureEnabled: false }}
        />
      </Stack>
      <AdHost adService={adService} />
    </>
  );
}
