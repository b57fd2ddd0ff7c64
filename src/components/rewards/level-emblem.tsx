import type { ReactNode } from 'react';

import type { Level } from '../../domain/rewards/levels';
import { Emblem, MOTIF_SIZE, type MotifLayer } from './emblem';
import { createStarPath, EMBLEM_SHAPES, getPointOnCircle } from './emblem-shapes';

const MOTIF_CENTER = [MOTIF_SIZE / 2, MOTIF_SIZE / 2] as const;
const MOTIF_RADIUS = 29;

/** Returns one central star, or a ring of `starCount` stars whose bounding circles touch. */
function createStarLayers(starCount: number): MotifLayer[] {
  if (starCount === 1) return [['fill', 'accent', createStarPath(MOTIF_CENTER, MOTIF_SIZE / 2)]];

  const ringRadius = MOTIF_RADIUS / (1 + Math.sin(Math.PI / starCount));
  return Array.from({ length: starCount }, (_, index) => {
    const starCenter = getPointOnCircle(MOTIF_CENTER, ringRadius, index / starCount);
    return ['fill', 'accent', createStarPath(starCenter, MOTIF_RADIUS - ringRadius)];
  });
}

interface LevelEmblemProps {
  level: Level;
  size: number;
  isLocked?: boolean;
}

export function LevelEmblem({ level, ...emblemProps }: LevelEmblemProps): ReactNode {
  return (
    <Emblem
      {...emblemProps}
      shape={EMBLEM_SHAPES.scalloped}
      colorKey="green"
      motifLayers={createStarLayers(level.number)}
    />
  );
}
