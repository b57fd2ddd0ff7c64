import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/app-text';
import { Card } from '../../components/layout/card';
import { AchievementEmblem } from '../../components/rewards/achievement-emblem';
import { useHasLargeText } from '../../components/use-has-large-text';
import type { AchievementProgress } from '../../domain/rewards/achievement-progress';
import { LockedProgress } from './locked-progress';

export function NextAchievementCard({ progress }: { progress: AchievementProgress }): ReactNode {
  const { achievement } = progress;
  const hasLargeText = useHasLargeText();
  return (
    <Card style={styles.card}>
      {!hasLargeText && <AchievementEmblem achievement={achievement} size={64} />}
      <View style={styles.text}>
        <AppText variant="bodyMedium">Up next: {achievement.title}</AppText>
        <AppText variant="small" color="textSecondary">
          {achievement.description}
        </AppText>
        <LockedProgress progress={progress} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1, gap: 2 },
});
