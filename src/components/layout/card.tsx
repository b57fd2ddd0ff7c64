import { Children, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { createThemedStyles } from '../theme/theme';
import { RADII } from '../theme/tokens';
import { useColumnWidth } from './use-column-width';

const PADDING = 16;
const BORDER_WIDTH = 1;
/** The distance from one edge of a `Card` to its content. */
export const CARD_INSET = PADDING + BORDER_WIDTH;

/** Returns the content width of a `Card` between the screen margins. */
export function useCardContentWidth(): number {
  return useColumnWidth(1) - 2 * CARD_INSET;
}

interface CardProps extends ViewProps {
  tone?: 'surface' | 'accent';
}

export function Card({ tone = 'surface', style, ...viewProps }: CardProps): ReactNode {
  const styles = useStyles();
  return (
    <View {...viewProps} style={[styles.card, tone === 'accent' && styles.accentCard, style]} />
  );
}

/** A card of rows with a divider between each two. */
export function ListCard({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <Card style={styles.listCard}>
      {Children.map(Children.toArray(children), (row, index) => (
        <View style={index > 0 && styles.dividedRow}>{row}</View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    padding: PADDING,
    gap: 12,
    borderRadius: RADII.card,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  accentCard: { borderColor: colors.accentBackground, backgroundColor: colors.accentBackground },
  listCard: { paddingVertical: 0, gap: 0 },
  dividedRow: { borderTopWidth: 1, borderTopColor: colors.border },
}));
