import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { IconArtwork } from '../../components/icon-artwork';
import { EmptyState } from '../../components/layout/empty-state';
import { Screen } from '../../components/layout/screen';
import { SCREEN_MARGIN } from '../../components/theme/tokens';
import { useServices } from '../../services/services';
import { useOpenCloset } from '../shared/use-open-closet';

/** The fallback of a layout. It uses no provider of the root layout, which may have failed. */
export function ErrorScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { operatingSystem } = useServices();
  useEffect(() => operatingSystem.hideSplashScreen(), [operatingSystem]);

  return (
    <Screen>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          artwork={<IconArtwork icon={TriangleAlert} tone="error" />}
          title="Something went wrong"
          message="This screen ran into a problem. Everything you saved is safe."
          action={{ label: 'Back to my closet', onPress: retry }}
        />
      </ScrollView>
    </Screen>
  );
}

/** The fallback of one screen. The navigators stay mounted, so the other tabs remain usable. */
export function ScreenErrorFallback({ error, retry }: ErrorBoundaryProps): ReactNode {
  const openCloset = useOpenCloset();

  function handleRetry(): Promise<void> {
    openCloset();
    // A tab stays mounted, and would otherwise keep this fallback.
    return retry();
  }

  return <ErrorScreen error={error} retry={handleRetry} />;
}

const styles = StyleSheet.create({ content: { flexGrow: 1, padding: SCREEN_MARGIN } });
