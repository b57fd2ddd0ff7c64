import { useAtom } from 'jotai';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { FadeInUp, FadeOutUp, type CSSAnimationKeyframes } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/app-text';
import { AchievementEmblem } from '../../components/rewards/achievement-emblem';
import { ConfettiBurst } from '../../components/rewards/confetti-burst';
import { createThemedStyles, useTheme } from '../../components/theme/theme';
import { RADII } from '../../components/theme/tokens';
import { useAnnouncement } from '../../components/use-announcement';
import { sumAchievementPoints, type Achievement } from '../../domain/rewards/achievements';
import { formatCount } from '../../domain/text/format-count';
import { unlockToastAtom } from '../../state/toasts';

const TIMEOUT_MILLISECONDS = 4000;
const MAX_EMBLEM_COUNT = 3;

const EMBLEM_KEYFRAMES: CSSAnimationKeyframes = {
  from: { transform: [{ scale: 0.4 }, { rotate: '-24deg' }] },
  '60%': { transform: [{ scale: 1.15 }, { rotate: '6deg' }] },
  to: { transform: [{ scale: 1 }, { rotate: '0deg' }] },
};

/** Shows the achievements in `unlockToastAtom`, and clears the atom after a timeout. */
export function UnlockToast(): ReactNode {
  const [achievements, setAchievements] = useAtom(unlockToastAtom);

  useEffect(() => {
    if (achievements.length === 0) return undefined;
    const timer = setTimeout(() => setAchievements([]), TIMEOUT_MILLISECONDS);
    return () => clearTimeout(timer);
  }, [achievements, setAchievements]);

  return achievements.length > 0 && <UnlockCard achievements={achievements} />;
}

function UnlockCard({ achievements }: { achievements: readonly Achievement[] }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { animationDuration } = useTheme();
  const isAnimated = animationDuration > 0;

  const caption =
    achievements.length === 1
      ? 'Achievement unlocked'
      : `${achievements.length} achievements unlocked`;
  const titles = achievements.map((achievement) => achievement.title).join(', ');
  const points = sumAchievementPoints(achievements);
  useAnnouncement(`${caption}: ${titles}${points > 0 ? `. ${formatCount(points, 'point')}` : ''}`);

  return (
    <Animated.View
      pointerEvents="none"
      entering={isAnimated ? FadeInUp.duration(animationDuration) : undefined}
      exiting={isAnimated ? FadeOutUp.duration(animationDuration) : undefined}
      style={[styles.card, { top: insets.top + 4 }]}
    >
      <View style={styles.emblems}>
        <ConfettiBurst key={achievements.length} />
        {achievements.slice(-MAX_EMBLEM_COUNT).map((achievement, index) => (
          <Animated.View
            key={achievement.id}
            style={[
              index > 0 && styles.overlappingEmblem,
              isAnimated && {
                animationName: EMBLEM_KEYFRAMES,
                animationDuration: 2 * animationDuration,
              },
            ]}
          >
            <AchievementEmblem achievement={achievement} size={52} />
          </Animated.View>
        ))}
      </View>
      <View accessible role="status" style={styles.text}>
        <AppText variant="captionMedium" color="accent" maxFontSizeMultiplier={1.3}>
          {caption}
        </AppText>
        <AppText
          variant={achievements.length === 1 ? 'heading' : 'smallStrong'}
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}
        >
          {titles}
        </AppText>
      </View>
      {points > 0 && (
        <View style={styles.points}>
          <AppText variant="smallStrong" color="accent" maxFontSizeMultiplier={1.3}>
            +{points}
          </AppText>
        </View>
      )}
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    position: 'absolute',
    left: 12,
    right: 12,
    padding: 12,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.raisedSurface,
    boxShadow: '0 8px 28px rgba(0, 0, 0, 0.18)',
  },
  emblems: { flexDirection: 'row' },
  overlappingEmblem: { marginLeft: -36 },
  text: { flex: 1 },
  points: {
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: RADII.pill,
    backgroundColor: colors.accentBackground,
  },
}));
