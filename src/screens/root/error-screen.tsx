import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { IconArtwork } from '../../components/icon-artwork';
import { EmptyState } from '../../components/layout/empty-state';
import { Screen } from '../../components/layout/screen';
import { SCREEN_MARGIN } from '../../components/theme/tokens';
import { useServices } from '../../services/services';

/** The error boundary's fallback. It uses no provider of the root layout, which may have failed. */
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

const styles = StyleSheet.create({ content: { flexGrow: 1, padding: SCREEN_MARGIN } });
