import type { ReactNode } from 'react';

import { GarmentArtwork } from './garment-artwork';

export function EmptyClosetArtwork({ size }: { size?: number }): ReactNode {
  return (
    <GarmentArtwork
      left={{ illustrationId: 'shirt', colors: ['lightBlue'] }}
      center={{ illustrationId: 'trench', colors: ['beige'] }}
      right={{ illustrationId: 'midiDress', colors: ['burgundy'] }}
      size={size}
    />
  );
}
