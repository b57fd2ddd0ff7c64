import { useRouter } from 'expo-router';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/app-text';
import { Touchable } from '../../components/controls/touchable';
import { GarmentArtwork } from '../../components/garment-artwork';
import { useColumnWidth } from '../../components/layout/use-column-width';
import { AchievementEmblem } from '../../components/rewards/achievement-emblem';
import { createThemedStyles } from '../../components/theme/theme';
import { GRID_GAP, RADII } from '../../components/theme/tokens';
import { GUIDE_IDS } from '../../domain/guides/guide-topics';
import { getReadGuideIds } from '../../domain/guides/read-guides';
import { ACHIEVEMENTS } from '../../domain/rewards/achievements';
import { selectRecords } from '../../domain/wardrobe/records';
import { guideProgressAtom, unlocksAtom } from '../../state/wardrobe-atoms';

const ARTWORK_HEIGHT_FRACTION = 0.68;
/** The center and the size of each emblem, as fractions of the card width. The first is in front. */
const EMBLEM_FRAMES = [
  { centerX: 0.5, size: 0.46, zIndex: 1 },
  { centerX: 0.23, size: 0.33, zIndex: 0 },
  { centerX: 0.77, size: 0.33, zIndex: 0 },
];

/** The Guides and Achievements entries, side by side. */
export function FeatureCards(): ReactNode {
  const styles = useStyles();
  const width = useColumnWidth(2);
  return (
    <View style={styles.row}>
      <GuidesCard width={width} />
      <AchievementsCard width={width} />
    </View>
  );
}

function GuidesCard({ width }: { width: number }): ReactNode {
  const readGuideCount = getReadGuideIds(useAtomValue(guideProgressAtom)).size;
  return (
    <FeatureCard
      title="Guides"
      caption={`${readGuideCount} of ${GUIDE_IDS.length} read`}
      path="/guides"
      width={width}
    >
      <GarmentArtwork
        left={{ illustrationId: 'shirt', colors: ['lightBlue'], pattern: 'striped' }}
        center={{ illustrationId: 'cableKnit', colors: ['green'] }}
        right={{ illustrationId: 'pleatedSkirt', colors: ['tan'] }}
        size={width * ARTWORK_HEIGHT_FRACTION * 0.94}
      />
    </FeatureCard>
  );
}

function AchievementsCard({ width }: { width: number }): ReactNode {
  const styles = useStyles();
  const unlockedIds = useAtomValue(unlocksAtom).map(({ achievementId }) => achievementId);
  const unlockedAchievements = selectRecords(ACHIEVEMENTS, unlockedIds);
  const latestAchievements = unlockedAchievements.slice(-EMBLEM_FRAMES.length).reverse();
  const visibleAchievements = [...new Set([...latestAchievements, ...ACHIEVEMENTS])];
  return (
    <FeatureCard
      title="Achievements"
      caption={`${unlockedAchievements.length} of ${ACHIEVEMENTS.length} unlocked`}
      path="/achievements"
      width={width}
    >
      {EMBLEM_FRAMES.map(({ centerX, size, zIndex }, index) => {
        const achievement = visibleAchievements[index];
        if (!achievement) return null;
        const left = width * (centerX - size / 2);
        return (
          <View key={achievement.id} style={[styles.emblem, { left, zIndex }]}>
            <AchievementEmblem
              achievement={achievement}
              size={width * size}
              isLocked={index >= latestAchievements.length}
            />
          </View>
        );
      })}
    </FeatureCard>
  );
}

interface FeatureCardProps {
  title: string;
  caption: string;
  path: string;
  width: number;
  /** The artwork. */
  children: ReactNode;
}

function FeatureCard({ title, caption, path, width, children }: FeatureCardProps): ReactNode {
  const styles = useStyles();
  const router = useRouter();
  return (
    <Touchable
      aria-label={`${title}, ${caption}`}
      onPress={() => router.navigate(path)}
      style={{ width }}
    >
      <View style={[styles.artwork, { height: width * ARTWORK_HEIGHT_FRACTION }]}>{children}</View>
      <AppText variant="bodyMedium" maxFontSizeMultiplier={1.2}>
        {title}
      </AppText>
      <AppText variant="small" color="textSecondary" maxFontSizeMultiplier={1.3}>
        {caption}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', gap: GRID_GAP },
  artwork: {
    marginBottom: 8,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.image,
    backgroundColor: colors.imageBackground,
  },
  emblem: { position: 'absolute' },
}));
