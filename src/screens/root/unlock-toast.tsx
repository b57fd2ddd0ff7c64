import { useAtom } from 'jotai';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInDown, FadeOut, type CSSAnimationKeyframes } from 'react-native-reanimated';

import { AppText } from '../../components/app-text';
import { Confetti } from '../../components/confetti';
import { Touchable } from '../../components/controls/touchable';
import { AchievementEmblem } from '../../components/rewards/achievement-emblem';
import { createThemedStyles, useTheme } from '../../components/theme/theme';
import { RADII, SHADOWS } from '../../components/theme/tokens';
import { useAnnouncement } from '../../components/use-announcement';
import { useIsNarrowWindow } from '../../components/use-is-narrow-window';
import { useLayoutAnimation } from '../../components/use-layout-animation';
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

  return (
    achievements.length > 0 && (
      <UnlockCard achievements={achievements} onDismiss={() => setAchievements([])} />
    )
  );
}

interface UnlockCardProps {
  achievements: readonly Achievement[];
  onDismiss: () => void;
}

function UnlockCard({ achievements, onDismiss }: UnlockCardProps): ReactNode {
  const styles = useStyles();
  const { animationDuration } = useTheme();
  const entering = useLayoutAnimation(FadeInDown);
  const exiting = useLayoutAnimation(FadeOut);
  const emblemCount = useIsNarrowWindow() ? 1 : MAX_EMBLEM_COUNT;

  const caption =
    achievements.length === 1 ? 'Achievement unlocked' : `${achievements.length} new achievements`;
  const titles = achievements.map((achievement) => achievement.title).join(', ');
  const points = sumAchievementPoints(achievements);
  useAnnouncement(`${caption}: ${titles}${points > 0 ? `. ${formatCount(points, 'point')}` : ''}`);

  return (
    <Animated.View entering={entering} exiting={exiting} style={styles.card}>
      <View style={styles.emblems}>
        <Confetti key={achievements.length} size="small" />
        {achievements.slice(-emblemCount).map((achievement, index) => (
          <Animated.View
            key={achievement.id}
            style={[
              index > 0 && styles.overlappingEmblem,
              animationDuration > 0 && {
                animationName: EMBLEM_KEYFRAMES,
                animationDuration: 2 * animationDuration,
              },
            ]}
          >
            <AchievementEmblem achievement={achievement} size={44} />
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
      <Touchable
        aria-label="Dismiss achievement"
        onPress={onDismiss}
        style={StyleSheet.absoluteFill}
      />
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    paddingHorizontal: 12,
    paddingVertical: 8,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    borderRadius: RADII.field,
    borderWidth: 1,
    // The dark `raisedSurface` is close to the color of the item tiles behind the toast.
    borderColor: `${colors.accent}80`,
    backgroundColor: colors.raisedSurface,
    boxShadow: SHADOWS.unlockToast,
  },
  emblems: { flexDirection: 'row' },
  overlappingEmblem: { marginLeft: -30 },
  text: { flex: 1 },
  points: {
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: RADII.pill,
    backgroundColor: colors.accentBackground,
  },
}));
