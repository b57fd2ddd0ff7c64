import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/app-text';
import { ProgressBar } from '../../components/progress-bar';
import {
  formatAchievementStatus,
  type AchievementProgress,
} from '../../domain/rewards/achievement-progress';

/** The progress bar of a locked achievement, followed by its count ("7 of 10"). */
export function LockedProgress({ progress }: { progress: AchievementProgress }): ReactNode {
  return (
    <View style={styles.row}>
      <View style={styles.bar}>
        <ProgressBar
          label={`${progress.achievement.title} progress`}
          fraction={progress.fraction}
        />
      </View>
      <AppText variant="captionMedium" color="textSecondary">
        {formatAchievementStatus(progress)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center', gap: 8 },
  bar: { flex: 1 },
});
