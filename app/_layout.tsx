import { DarkTheme, Stack, ThemeProvider } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';

import { useAppFonts } from '@/components/theme/useAppFonts';
import { UiProvider } from '@/components/UiProvider';
import { useAuthUser } from '@/features/auth/AuthUserProvider';
import { STACK_OPTIONS } from '@/features/shell/stackOptions';

export { ErrorScreen as ErrorBoundary } from '@/features/shell/ErrorScreen';

export default function RootLayout() {
  const user = useAuthUser();
  const isReady = useAppFonts() && user !== undefined;

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <ThemeProvider value={DarkTheme}>
      <UiProvider>
        <Stack screenOptions={{ ...STACK_OPTIONS, animation: 'fade' }}>
          <Stack.Protected guard={user !== null}>
            <Stack.Screen name="(app)" />
          </Stack.Protected>
          <Stack.Protected guard={user === null}>
            <Stack.Screen name="sign-in" />
          </Stack.Protected>
        </Stack>
      </UiProvider>
    </ThemeProvider>
  );
}
