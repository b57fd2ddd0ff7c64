import type { ReactNode } from 'react';

import { GarmentArtwork } from '../../../components/garment-artwork';

export function CapsuleArtwork({ size }: { size?: number }): ReactNode {
  return (
    <GarmentArtwork
      size={size}
      left={{ illustrationId: 'trench', colors: ['tan'] }}
      center={{ illustrationId: 'sweater', colors: ['cream', 'navy'], pattern: 'striped' }}
      right={{ illustrationId: 'jeans', colors: ['blue'] }}
    />
  );
}
