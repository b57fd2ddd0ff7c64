import type { ReactNode } from 'react';

import type { Achievement, AchievementGroup } from '../../domain/rewards/achievements';
import { ACHIEVEMENT_MOTIFS } from './achievement-motifs';
import { Emblem } from './emblem';
import { EMBLEM_SHAPES, type EmblemShape } from './emblem-shapes';

const SHAPES_BY_GROUP: Record<AchievementGroup, EmblemShape> = {
  closet: EMBLEM_SHAPES.circle,
  outfits: EMBLEM_SHAPES.square,
  wear: EMBLEM_SHAPES.scalloped,
  repeatWear: EMBLEM_SHAPES.hexagon,
  planning: EMBLEM_SHAPES.shield,
  guides: EMBLEM_SHAPES.arch,
};

interface AchievementEmblemProps {
  achievement: Achievement;
  size: number;
  isLocked?: boolean;
}

export function AchievementEmblem({
  achievement,
  ...emblemProps
}: AchievementEmblemProps): ReactNode {
  const [colorKey, ...motifLayers] = ACHIEVEMENT_MOTIFS[achievement.id];
  return (
    <Emblem
      {...emblemProps}
      shape={SHAPES_BY_GROUP[achievement.group]}
      colorKey={colorKey}
      motifLayers={motifLayers}
    />
  );
}
