import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { GarmentArtwork } from '../../../components/garment-artwork';

const WINDOW_HEIGHT_FRACTION = 0.26;

export function RestoreArtwork(): ReactNode {
  const { height } = useWindowDimensions();
  return (
    <View style={styles.container}>
      <GarmentArtwork
        left={{ illustrationId: 'denimJacket', colors: ['blue'] }}
        center={{ illustrationId: 'wrapDress', colors: ['green'] }}
        right={{ illustrationId: 'cableKnit', colors: ['cream'] }}
        size={Math.round(height * WINDOW_HEIGHT_FRACTION)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ container: { alignItems: 'center' } });
