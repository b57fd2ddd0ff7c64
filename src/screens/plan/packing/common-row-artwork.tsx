import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import type { ArtworkGarment } from '../../../components/garment-artwork';
import { GarmentIllustration } from '../../../components/garment-illustration';
import { PALETTE } from '../../../domain/colors/palette';
import type { CommonRowLabel } from '../../../domain/packing/common-default-rows';

const FILL_COLORS = {
  amber: PALETTE.orange.hex,
  cream: PALETTE.cream.hex,
  gold: '#CFA94E',
  gray: PALETTE.gray.hex,
  green: PALETTE.green.hex,
  mint: '#93CDB0',
  pink: PALETTE.pink.hex,
  red: PALETTE.red.hex,
  slate: '#62666E',
  white: PALETTE.white.hex,
};

/** Filled paths in a 48 by 48 view box, back to front. */
type Layers = [fill: keyof typeof FILL_COLORS, path: string][];

const ARTWORK: Record<CommonRowLabel, ArtworkGarment | Layers> = {
  Sunglasses: { illustrationId: 'sunglasses', colors: ['tan'] },
  Umbrella: { illustrationId: 'umbrella', colors: ['blue'] },
  Slippers: { illustrationId: 'slipper', colors: ['pink'] },
  'Tote bag': { illustrationId: 'tote', colors: ['tan'] },
  Vitamins: [
    ['amber', 'M17 11h14v3q5 1 5 6v20q0 4-4 4H16q-4 0-4-4V20q0-5 5-6z'],
    ['green', 'M17 4h14q2 0 2 2v6H15V6q0-2 2-2z'],
    ['cream', 'M14 22h20v15H14z'],
    ['green', 'M22.5 25h3v3h3v3h-3v3h-3v-3h-3v-3h3z'],
  ],
  'Power bank': [
    ['gray', 'M20 3h8v4h-8z'],
    ['green', 'M17 6h14q5 0 5 5v28q0 5-5 5H17q-5 0-5-5V11q0-5 5-5z'],
    ['cream', 'M26 12l-8 11h5l-1 8 8-11h-5z'],
    ['mint', 'M17 36h4v2h-4zM22 36h4v2h-4zM27 36h4v2h-4z'],
  ],
  Makeup: [
    ['red', 'M8 20v-8q0-2 2-4l4-3q2-1 2 1v14z'],
    ['gold', 'M7 19h10v10H7z'],
    ['slate', 'M6 28h12v13q0 2-2 2H8q-2 0-2-2z'],
    ['gold', 'M21 31a12 12 0 1 0 24 0a12 12 0 1 0-24 0z'],
    ['pink', 'M24 31a9 9 0 1 0 18 0a9 9 0 1 0-18 0z'],
  ],
  'E-reader': [
    ['slate', 'M13 4h22q4 0 4 4v32q0 4-4 4H13q-4 0-4-4V8q0-4 4-4z'],
    ['white', 'M12 8h24v30H12z'],
    ['gray', 'M16 13h16v2H16zM16 18h16v2H16zM16 23h16v2H16zM16 28h10v2H16z'],
  ],
};

/** Decorative: the parent supplies the label. */
export function CommonRowArtwork({
  label,
  size,
}: {
  label: CommonRowLabel;
  size: number;
}): ReactNode {
  const artwork = ARTWORK[label];
  if (!Array.isArray(artwork)) return <GarmentIllustration {...artwork} size={size} />;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48">
      {artwork.map(([fill, path]) => (
        <Path key={path} d={path} fill={FILL_COLORS[fill]} />
      ))}
    </Svg>
  );
}
