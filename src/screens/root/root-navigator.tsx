import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import { useAtomValue } from 'jotai';
import { useEffect, type ReactNode } from 'react';

import { FONT_ASSETS } from '../../components/theme/font-assets';
import { useServices } from '../../services/services';
import { loadStateAtom } from '../../state/app-store';
import { settingsAtom } from '../../state/wardrobe-atoms';
import { useStackOptions } from './use-stack-options';

/** Holds the splash screen until fonts and data have loaded, then selects the first screen. */
export function RootNavigator(): ReactNode {
  const { operatingSystem } = useServices();
  const { status } = useAtomValue(loadStateAtom);
  const { tutorialDone } = useAtomValue(settingsAtom);
  const screenOptions = useStackOptions();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isReady = status !== 'loading' && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) operatingSystem.hideSplashScreen();
  }, [isReady, operatingSystem]);

  if (!isReady) return null;
  return (
    <Stack screenOptions={screenOptions}>
      <Stack.Protected guard={status === 'loaded' && tutorialDone}>
        <Stack.Screen name="(wardrobe)" />
      </Stack.Protected>
      <Stack.Protected guard={status === 'loaded' && !tutorialDone}>
        <Stack.Screen name="welcome" />
      </Stack.Protected>
      <Stack.Protected guard={status === 'failed'}>
        <Stack.Screen name="load-failure" />
      </Stack.Protected>
      {/* Last, because a closed guard redirects to the first available screen. */}
      <Stack.Screen name="restore" />
    </Stack>
  );
}
