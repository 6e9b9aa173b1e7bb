import { NavigationBar } from 'expo-navigation-bar';
import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { useReminderSync } from './features/settings';
import { useDailyHintGrant } from './features/wallet';
import { loadStoredData } from './loadStoredData';
import { RootToastHost, StartupGate } from './shared/components';
import { PaletteProvider, usePalette } from './shared/context/PaletteContext';
import { useServices } from './shared/context/ServicesContext';
import { TimeZoneReloader } from './TimeZoneReloader';

export function RootLayout() {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <PaletteProvider>
          <StartupGate loadData={loadStoredData}>
            <RootStack />
          </StartupGate>
          <RootToastHost />
        </PaletteProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

function RootStack() {
  const palette = usePalette();
  const { adService, AdHost } = useServices();
  const barContentStyle = palette.colorScheme === 'dark' ? 'light' : 'dark';

  useDailyHintGrant();
  useReminderSync();

  return (
    <ThemeProvider value={getNavigationTheme(palette)}>
      <StatusBar style={barContentStyle} />
      <NavigationBar style={barContentStyle} />
      <Stack screenOptions={{ headerShown: false }}>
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
      <TimeZoneReloader />
    </ThemeProvider>
  );
}

// The navigators paint `background` behind each screen, where a transition exposes it.
function getNavigationTheme({ colorScheme, colors }) {
  const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
  return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
}
