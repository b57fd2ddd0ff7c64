import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import { useAtomValue } from 'jotai';
import { useEffect, type ReactNode } from 'react';

import { FONT_ASSETS } from '../../components/theme/font-assets';
import { useServices } from '../../services/services';
import { loadStateAtom } from '../../state/app-store';
import { settingsAtom } from '../../state/wardrobe-atoms';
import { useStackOptions } from './use-stack-options';

/** Exactly one of these is open, and the others redirect to it. `restore` is always open. */
const GUARDED_ROUTE_NAMES = ['(wardrobe)', 'welcome', 'load-failure'];

/** Shows the splash screen until fonts and data have loaded, then selects the first screen. */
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
  const loadedRouteName = tutorialDone ? '(wardrobe)' : 'welcome';
  const openRouteName = status === 'failed' ? 'load-failure' : loadedRouteName;
  return (
    <Stack screenOptions={screenOptions}>
      {GUARDED_ROUTE_NAMES.map((name) => (
        <Stack.Protected key={name} guard={name === openRouteName} redirectTo={openRouteName}>
          <Stack.Screen name={name} />
        </Stack.Protected>
      ))}
      <Stack.Screen name="restore" />
    </Stack>
  );
}
