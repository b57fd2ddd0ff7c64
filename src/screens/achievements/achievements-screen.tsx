import { useAtomValue } from 'jotai';
import { useState, type ReactNode } from 'react';

import { AppText } from '../../components/app-text';
import { NavigationHeader } from '../../components/layout/navigation-header';
import { Screen, ScreenScrollView } from '../../components/layout/screen';
import { LevelCard } from '../../components/rewards/level-card';
import {
  countUnlockedAchievements,
  findNextAchievement,
  listAchievementProgress,
  type AchievementProgress,
} from '../../domain/rewards/achievement-progress';
import { ACHIEVEMENT_GROUP_LABELS, ACHIEVEMENT_GROUPS } from '../../domain/rewards/achievements';
import { wardrobeAtom } from '../../state/wardrobe-atoms';
import { AchievementSection } from './achievement-section';
import { AchievementSheet } from './achievement-sheet';
import { LevelsSheet } from './levels-sheet';
import { NextAchievementCard } from './next-achievement-card';

export function AchievementsScreen(): ReactNode {
  const wardrobe = useAtomValue(wardrobeAtom);
  const [selectedProgress, setSelectedProgress] = useState<AchievementProgress | null>(null);
  const [isLevelsSheetOpen, setIsLevelsSheetOpen] = useState(false);
  const progressList = listAchievementProgress(wardrobe);
  const nextProgress = findNextAchievement(progressList);
  const { points } = wardrobe.settings;

  return (
    <Screen>
      <NavigationHeader title="Achievements" />
      <ScreenScrollView>
        <AppText role="heading" variant="title">
          {countUnlockedAchievements(progressList)} of {progressList.length} unlocked
        </AppText>
        <LevelCard points={points} onPress={() => setIsLevelsSheetOpen(true)} />
        {nextProgress && <NextAchievementCard progress={nextProgress} />}
        {ACHIEVEMENT_GROUPS.map((group) => (
          <AchievementSection
            key={group}
            title={ACHIEVEMENT_GROUP_LABELS[group]}
            progressList={progressList.filter(({ achievement }) => achievement.group === group)}
            onSelect={setSelectedProgress}
          />
        ))}
      </ScreenScrollView>
      {selectedProgress && (
        <AchievementSheet progress={selectedProgress} onClose={() => setSelectedProgress(null)} />
      )}
      {isLevelsSheetOpen && (
        <LevelsSheet points={points} onClose={() => setIsLevelsSheetOpen(false)} />
      )}
    </Screen>
  );
}
