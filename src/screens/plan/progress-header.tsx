import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/app-text';
import { CheckMark } from '../../components/check-mark';
import { TextButton, type TextButtonProps } from '../../components/controls/text-button';
import { ProgressBar } from '../../components/progress-bar';
import { MIN_TOUCH_SIZE } from '../../components/theme/tokens';

const MAX_DISPLAY_TITLE_LENGTH = 28;
/** Keeps `progressText` on one line beside `action`, so the height does not depend on `action`. */
const MAX_FONT_SCALE = 1.5;

interface ProgressHeaderProps {
  title: string;
  subtitle: string;
  progressText: string;
  fraction: number;
  action?: TextButtonProps;
}

/** The heading of a capsule or a packing list. */
export function ProgressHeader({
  title,
  subtitle,
  progressText,
  fraction,
  action,
}: ProgressHeaderProps): ReactNode {
  const isComplete = fraction === 1;
  return (
    <View>
      <AppText
        role="heading"
        variant={title.length > MAX_DISPLAY_TITLE_LENGTH ? 'title' : 'display'}
        maxFontSizeMultiplier={1.3}
      >
        {title}
      </AppText>
      <AppText variant="small" color="textSecondary">
        {subtitle}
      </AppText>
      <View style={styles.progressRow}>
        {isComplete && <CheckMark isChecked />}
        <AppText
          variant="smallStrong"
          color={isComplete ? 'accent' : 'textPrimary'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.progressText}
        >
          {progressText}
        </AppText>
        {action && <TextButton {...action} maxFontSizeMultiplier={MAX_FONT_SCALE} />}
      </View>
      <ProgressBar label={progressText} fraction={fraction} />
    </View>
  );
}

const styles = StyleSheet.create({
  progressRow: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: 8 },
  progressText: { flex: 1 },
});
