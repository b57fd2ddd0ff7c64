import type { ReactNode } from 'react';
import { View } from 'react-native';

import { joinLabelParts } from '../../components/accessibility-label';
import { AppText } from '../../components/app-text';
import { CheckMark } from '../../components/check-mark';
import { Touchable } from '../../components/controls/touchable';
import { ProgressBar } from '../../components/progress-bar';
import { createThemedStyles } from '../../components/theme/theme';
import { RADII } from '../../components/theme/tokens';

interface ProgressCardProps {
  title: string;
  subtitle: string;
  /** Shown over the picture. */
  badgeText?: string;
  progressText: string;
  fraction: number;
  onPress: () => unknown;
  /** The picture above the text. */
  children: ReactNode;
}

/** A capsule or a packing list in the Plan tab. */
export function ProgressCard({
  title,
  subtitle,
  badgeText,
  progressText,
  fraction,
  onPress,
  children,
}: ProgressCardProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={joinLabelParts(title, subtitle, progressText, badgeText)}
      onPress={onPress}
      style={styles.card}
    >
      {children}
      <View aria-hidden style={styles.body}>
        <View style={styles.titleRow}>
          <AppText variant="heading" numberOfLines={2} style={styles.title}>
            {title}
          </AppText>
          {fraction === 1 && <CheckMark isChecked />}
        </View>
        <View style={styles.detailRow}>
          <AppText variant="small" color="textSecondary">
            {subtitle}
          </AppText>
          <AppText variant="smallMedium">{progressText}</AppText>
        </View>
        <ProgressBar label={progressText} fraction={fraction} />
      </View>
      {badgeText !== undefined && (
        <View style={styles.badge}>
          <AppText variant="captionMedium" color="textInverse" maxFontSizeMultiplier={1.4}>
            {badgeText}
          </AppText>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { marginBottom: 16, borderRadius: RADII.card, overflow: 'hidden' },
  body: {
    padding: 16,
    paddingTop: 12,
    borderWidth: 1,
    borderTopWidth: 0,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  badge: {
    position: 'absolute',
    top: 12,
    left: 12,
    paddingVertical: 4,
    paddingHorizontal: 10,
    borderRadius: RADII.pill,
    backgroundColor: colors.textPrimary,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  title: { flex: 1 },
  detailRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 12,
    marginTop: 2,
    marginBottom: 10,
  },
}));
