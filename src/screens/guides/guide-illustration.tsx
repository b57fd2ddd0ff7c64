import type { ReactNode } from 'react';

import { GarmentIllustration } from '../../components/garment-illustration';
import type { GuideGarment } from '../../domain/guides/guide';

interface GuideIllustrationProps {
  garment: GuideGarment;
  size: number;
}

export function GuideIllustration({ garment, size }: GuideIllustrationProps): ReactNode {
  const [illustrationId, colorKey, pattern = 'solid', patternColorKey] = garment;
  const colors = patternColorKey ? [colorKey, patternColorKey] : [colorKey];
  return (
    <GarmentIllustration
      illustrationId={illustrationId}
      colors={colors}
      pattern={pattern}
      size={size}
    />
  );
}
