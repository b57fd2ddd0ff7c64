import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/app-text';
import { Touchable } from '../../components/controls/touchable';
import { Icon } from '../../components/icon';
import { AchievementEmblem } from '../../components/rewards/achievement-emblem';
import {
  formatAchievementStatus,
  type AchievementProgress,
} from '../../domain/rewards/achievement-progress';
import { LockedProgress } from './locked-progress';

interface AchievementTileProps {
  progress: AchievementProgress;
  width: number;
  onPress: () => void;
}

export function AchievementTile({ progress, width, onPress }: AchievementTileProps): ReactNode {
  const { achievement } = progress;
  const isLocked = progress.unlockedOn === null;
  const statusText = formatAchievementStatus(progress);
  return (
    <Touchable
      aria-label={`${achievement.title}, ${achievement.description}, ${statusText}, ${isLocked ? 'locked' : 'unlocked'}`}
      onPress={onPress}
      style={[styles.tile, { width }]}
    >
      <AchievementEmblem achievement={achievement} size={88} isLocked={isLocked} />
      <View style={styles.text}>
        <AppText variant="smallMedium" align="center">
          {achievement.title}
        </AppText>
        <AppText variant="caption" color="textSecondary" align="center">
          {achievement.description}
        </AppText>
      </View>
      {isLocked ? (
        <View style={styles.progress}>
          <LockedProgress progress={progress} />
        </View>
      ) : (
        <View style={styles.unlockDate}>
          <Icon icon={Check} size={14} color="accent" />
          <AppText variant="captionMedium" color="accent">
            {statusText}
          </AppText>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', gap: 6 },
  text: { flexGrow: 1, alignSelf: 'stretch', gap: 2 },
  progress: { alignSelf: 'stretch', paddingHorizontal: 6 },
  unlockDate: { flexDirection: 'row', alignItems: 'center', gap: 4 },
});
