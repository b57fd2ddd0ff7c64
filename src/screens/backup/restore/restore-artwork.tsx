import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { GarmentArtwork } from '../../../components/garment-artwork';

const WINDOW_HEIGHT_FRACTION = 0.23;

export function RestoreArtwork(): ReactNode {
  const { height } = useWindowDimensions();
  return (
    <View style={styles.container}>
      <GarmentArtwork
        left={{ illustrationId: 'pleatedSkirt', colors: ['olive'] }}
        center={{ illustrationId: 'sweater', colors: ['cream', 'navy'], pattern: 'striped' }}
        right={{ illustrationId: 'jeans', colors: ['blue'] }}
        size={Math.round(height * WINDOW_HEIGHT_FRACTION)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ container: { alignItems: 'center' } });
