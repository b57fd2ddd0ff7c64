import BookOpen from 'lucide-react-native/icons/book-open';
import HardDriveDownload from 'lucide-react-native/icons/hard-drive-download';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CheckMark } from '../../../components/check-mark';
import { IconTile } from '../../../components/icon-tile';
import { ProgressBar } from '../../../components/progress-bar';
import { AchievementEmblem } from '../../../components/rewards/achievement-emblem';
import { LevelEmblem } from '../../../components/rewards/level-emblem';
import { GUIDE_IDS } from '../../../domain/guides/guide-topics';
import { ACHIEVEMENTS, type AchievementId } from '../../../domain/rewards/achievements';
import { getLevelProgress } from '../../../domain/rewards/levels';
import { selectRecords } from '../../../domain/wardrobe/records';
import { PictureBadge, PictureCard, PictureRow, PictureText } from './picture-parts';

const EXAMPLE_POINTS = 560;
const ACHIEVEMENT_IDS: readonly AchievementId[] = [
  'fifteen-colored-items',
  'seven-day-streak',
  'twenty-items-worn',
  'first-plan',
];

export function MorePicture(): ReactNode {
  const { level, fraction } = getLevelProgress(EXAMPLE_POINTS);
  return (
    <>
      <PictureCard style={styles.rewards}>
        <PictureRow>
          <LevelEmblem level={level} size={60} />
          <View>
            <PictureText color="accent">Level {level.number}</PictureText>
            <PictureText variant="title">{level.name}</PictureText>
          </View>
        </PictureRow>
        <ProgressBar label={level.name} fraction={fraction} />
        <PictureRow>
          {selectRecords(ACHIEVEMENTS, ACHIEVEMENT_IDS).map((achievement) => (
            <AchievementEmblem key={achievement.id} achievement={achievement} size={58} />
          ))}
        </PictureRow>
      </PictureCard>
      <PictureCard style={styles.backup}>
        <IconTile icon={HardDriveDownload} />
        <View style={styles.backupText}>
          <PictureText variant="bodyStrong">Backup saved</PictureText>
          <PictureText color="textSecondary">Every item and photo</PictureText>
        </View>
        <CheckMark isChecked />
      </PictureCard>
      <PictureBadge icon={BookOpen} label={`${GUIDE_IDS.length} guides`} style={styles.badge} />
    </>
  );
}

const styles = StyleSheet.create({
  rewards: { top: 50, left: 22, padding: 16, gap: 12, transform: [{ rotate: '-2deg' }] },
  backup: {
    top: 244,
    right: 22,
    width: 292,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    transform: [{ rotate: '2deg' }],
  },
  backupText: { flex: 1 },
  badge: { top: 28, right: 18, transform: [{ rotate: '4deg' }] },
});
