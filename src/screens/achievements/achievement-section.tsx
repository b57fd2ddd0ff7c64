import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../components/app-text';
import { useColumnWidth } from '../../components/layout/use-column-width';
import { GRID_GAP } from '../../components/theme/tokens';
import { clampNumber } from '../../domain/numbers/clamp-number';
import {
  countUnlockedAchievements,
  type AchievementProgress,
} from '../../domain/rewards/achievement-progress';
import { AchievementTile } from './achievement-tile';

const MAX_COLUMN_COUNT = 3;
/** The window width that one column needs at a font scale of 1. */
const MIN_WIDTH_PER_COLUMN = 118;

interface AchievementSectionProps {
  title: string;
  progressList: readonly AchievementProgress[];
  onSelect: (progress: AchievementProgress) => void;
}

export function AchievementSection({
  title,
  progressList,
  onSelect,
}: AchievementSectionProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const fittingColumnCount = Math.floor(width / (MIN_WIDTH_PER_COLUMN * fontScale));
  const tileWidth = useColumnWidth(clampNumber(fittingColumnCount, 1, MAX_COLUMN_COUNT));
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <AppText role="heading" variant="heading" style={styles.title}>
          {title}
        </AppText>
        <AppText variant="small" color="textSecondary">
          {countUnlockedAchievements(progressList)} of {progressList.length}
        </AppText>
      </View>
      <View style={styles.grid}>
        {progressList.map((progress) => (
          <AchievementTile
            key={progress.achievement.id}
            progress={progress}
            width={tileWidth}
            onPress={() => onSelect(progress)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 16, paddingVertical: 8 },
  header: { flexDirection: 'row', alignItems: 'baseline', gap: 12 },
  title: { flex: 1 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: GRID_GAP, rowGap: 24 },
});
