import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getLevelProgress } from '../../domain/rewards/levels';
import { formatCount } from '../../domain/text/format-count';
import { AppText } from '../app-text';
import { Touchable } from '../controls/touchable';
import { Icon } from '../icon';
import { Card } from '../layout/card';
import { ProgressBar } from '../progress-bar';
import { LevelEmblem } from './level-emblem';

interface LevelCardProps {
  points: number;
  onPress: () => void;
}

/** Shows the level for `points` and the progress to the next level. */
export function LevelCard({ points, onPress }: LevelCardProps): ReactNode {
  const { level, nextLevel, fraction } = getLevelProgress(points);
  const pointsText = formatCount(points, 'point');
  const remainderText = nextLevel
    ? `${nextLevel.minPoints - points} more to ${nextLevel.name}`
    : 'Top level reached';
  return (
    <Touchable
      aria-label={`Level ${level.number}, ${level.name}, ${pointsText}, ${remainderText}`}
      onPress={onPress}
    >
      <Card>
        <View style={styles.header}>
          <LevelEmblem level={level} size={64} />
          <View style={styles.title}>
            <AppText variant="smallMedium" color="accent">
              Level {level.number}
            </AppText>
            <AppText
              variant="title"
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.3}
            >
              {level.name}
            </AppText>
          </View>
          <Icon icon={ChevronRight} size={18} color="textSecondary" />
        </View>
        <ProgressBar label="Progress to the next level" fraction={fraction} />
        <View style={styles.footer}>
          <AppText variant="smallStrong">{pointsText}</AppText>
          <AppText variant="small" color="textSecondary">
            {remainderText}
          </AppText>
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  title: { flex: 1 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 12,
  },
});
