import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { loadStoredData } from './loadStoredData';
import { StartupGate, ToastHost } from './shared/components';
import { ThemeProvider, useTheme } from './shared/context/ThemeContext';

export function RootLayout() {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ThemeProvider>
          <StartupGate loadData={loadStoredData}>
            <RootStack />
          </StartupGate>
          <ToastHost />
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

function RootStack() {
  const { colorScheme, colors } = useTheme();
  const contentStyle = { backgroundColor: colors.background };

  return (
    <>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      <Stack screenOptions={{ headerShown: false, contentStyle }}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="problem/[problemId]/result" options={{ animation: 'fade' }} />
      </Stack>
    </>
  );
}
