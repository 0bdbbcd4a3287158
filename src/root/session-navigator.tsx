import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { useActiveTheme } from '@/shared/design/theme';
import { useSessionStore } from '@/shared/session/session-store';

export function SessionNavigator() {
  const session = useSessionStore((state) => state.session);
  const { scheme, colors } = useActiveTheme();
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;

  // The native root view shows behind screen transitions and the Android navigation bar.
  useEffect(() => void setBackgroundColorAsync(colors.background), [colors.background]);

  return (
    <ThemeProvider
      value={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
    >
      <StatusBar style="auto" />
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={session?.hasProfile === true}>
          <Stack.Screen name="(app)" options={{ animation: 'fade' }} />
        </Stack.Protected>
        <Stack.Protected guard={session?.hasProfile === false}>
          <Stack.Screen name="profile-setup" />
        </Stack.Protected>
        <Stack.Protected guard={session === null}>
          <Stack.Screen name="(auth)" options={{ animation: 'fade' }} />
        </Stack.Protected>
      </Stack>
    </ThemeProvider>
  );
}
