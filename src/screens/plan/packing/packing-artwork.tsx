import type { ReactNode } from 'react';

import { GarmentArtwork } from '../../../components/garment-artwork';

export function PackingArtwork({ size }: { size?: number }): ReactNode {
  return (
    <GarmentArtwork
      size={size}
      left={{ illustrationId: 'shirt', colors: ['lightBlue'] }}
      center={{ illustrationId: 'suitcase', colors: ['green'] }}
      right={{ illustrationId: 'trench', colors: ['beige'] }}
    />
  );
}
