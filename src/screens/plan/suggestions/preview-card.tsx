import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/app-text';
import { Touchable } from '../../../components/controls/touchable';
import { Icon } from '../../../components/icon';
import { Card, useCardContentWidth } from '../../../components/layout/card';

export const PREVIEW_COUNT = 4;
const PREVIEW_GAP = 8;

export function usePreviewSize(): { width: number; height: number } {
  const gapWidth = (PREVIEW_COUNT - 1) * PREVIEW_GAP;
  const width = Math.floor((useCardContentWidth() - gapWidth) / PREVIEW_COUNT);
  return { width, height: width + 6 };
}

interface PreviewCardProps {
  title: string;
  /** Makes the card a link. */
  onPress?: () => void;
  /** `PREVIEW_COUNT` tiles with the size from `usePreviewSize`. */
  children: ReactNode;
}

export function PreviewCard({ title, onPress, children }: PreviewCardProps): ReactNode {
  const card = (
    <Card tone="accent" style={styles.card}>
      <View style={styles.titleRow}>
        <AppText variant="heading" maxFontSizeMultiplier={1.3} style={styles.title}>
          {title}
        </AppText>
        {onPress && <Icon icon={ChevronRight} />}
      </View>
      <View style={styles.previews}>{children}</View>
    </Card>
  );
  return onPress ? (
    <Touchable aria-label={title} onPress={onPress}>
      {card}
    </Touchable>
  ) : (
    card
  );
}

const styles = StyleSheet.create({
  card: { gap: 8 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  title: { flex: 1 },
  previews: { flexDirection: 'row', gap: PREVIEW_GAP },
});
