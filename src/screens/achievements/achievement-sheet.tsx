import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/app-text';
import { Sheet } from '../../components/overlays/sheet';
import { AchievementEmblem } from '../../components/rewards/achievement-emblem';
import {
  formatAchievementStatus,
  type AchievementProgress,
} from '../../domain/rewards/achievement-progress';
import { formatCount } from '../../domain/text/format-count';
import { LockedProgress } from './locked-progress';

interface AchievementSheetProps {
  progress: AchievementProgress;
  onClose: () => void;
}

export function AchievementSheet({ progress, onClose }: AchievementSheetProps): ReactNode {
  const { achievement } = progress;
  const isLocked = progress.unlockedOn === null;
  return (
    <Sheet title={achievement.title} onClose={onClose}>
      <View style={styles.content}>
        <AchievementEmblem achievement={achievement} size={168} isLocked={isLocked} />
        <View style={styles.text}>
          <AppText variant="bodyMedium" align="center">
            {achievement.description}
          </AppText>
          {achievement.points > 0 && (
            <AppText variant="small" color="textSecondary" align="center">
              {isLocked ? 'Worth' : 'You earned'} {formatCount(achievement.points, 'point')}
            </AppText>
          )}
        </View>
        {isLocked ? (
          <LockedProgress progress={progress} />
        ) : (
          <AppText variant="smallStrong" color="accent" align="center">
            Unlocked {formatAchievementStatus(progress)}
          </AppText>
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', gap: 16, paddingBottom: 8 },
  text: { gap: 4 },
});
