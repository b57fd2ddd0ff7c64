import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/app-text';
import { ListCard } from '../../components/layout/card';
import { Sheet } from '../../components/overlays/sheet';
import { LevelEmblem } from '../../components/rewards/level-emblem';
import { MIN_TOUCH_SIZE } from '../../components/theme/tokens';
import { getLevelProgress, LEVELS } from '../../domain/rewards/levels';
import { ACTION_POINTS } from '../../domain/rewards/points';
import { formatCount } from '../../domain/text/format-count';

const POINTS_BY_ACTION_LABEL = {
  'Create an outfit': ACTION_POINTS.createOutfit,
  'Complete a capsule': ACTION_POINTS.finishCapsule,
  'Add an item': ACTION_POINTS.addItem,
  'Check off a packing list': ACTION_POINTS.completePackingList,
  'Read a guide': ACTION_POINTS.readGuide,
};

interface LevelsSheetProps {
  points: number;
  onClose: () => void;
}

export function LevelsSheet({ points, onClose }: LevelsSheetProps): ReactNode {
  const { level: currentLevel } = getLevelProgress(points);
  return (
    <Sheet title="Levels and points" onClose={onClose}>
      <ListCard>
        {LEVELS.map((level) => (
          <View key={level.number} accessible style={styles.row}>
            <LevelEmblem level={level} size={36} isLocked={points < level.minPoints} />
            <View style={styles.levelTexts}>
              <View style={styles.levelName}>
                <AppText variant="bodyMedium">{level.name}</AppText>
                <AppText variant="caption" color="textSecondary">
                  From {formatCount(level.minPoints, 'point')}
                </AppText>
              </View>
              {level === currentLevel && (
                <AppText variant="smallStrong" color="accent">
                  Your level
                </AppText>
              )}
            </View>
          </View>
        ))}
      </ListCard>
      <ListCard>
        {Object.entries(POINTS_BY_ACTION_LABEL).map(([label, actionPoints]) => (
          <View key={label} accessible style={styles.row}>
            <AppText style={styles.label}>{label}</AppText>
            <AppText variant="bodyStrong" color="accent">
              +{actionPoints}
            </AppText>
          </View>
        ))}
      </ListCard>
      <AppText variant="small" color="textSecondary">
        Achievements add points of their own, mostly for wearing and planning. You keep all you
        earn.
      </AppText>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: 8,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  levelTexts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  levelName: { maxWidth: '100%' },
  label: { flex: 1 },
});
