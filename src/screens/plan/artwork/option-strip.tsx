import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, type ScrollViewInstance } from 'react-native';

import { SCREEN_MARGIN } from '../../../components/theme/tokens';
import { clampNumber } from '../../../domain/numbers/clamp-number';

/** At common window widths, this leaves part of an option visible at the right edge. */
const OPTION_WIDTH = 72;
const OPTION_HEIGHT = 60;
const MAX_OPTION_SCALE = 1.4;
const GAP = 10;

/** An option widens with the font scale, so that its label fits on one line. */
export function useStripOptionSize(): { width: number; height: number } {
  const scale = clampNumber(useWindowDimensions().fontScale, 1, MAX_OPTION_SCALE);
  return { width: Math.round(OPTION_WIDTH * scale), height: OPTION_HEIGHT };
}

interface OptionStripProps {
  /** The index of the option that is scrolled into view after layout. */
  initialIndex?: number;
  /** Options with the size from `useStripOptionSize`. */
  children: ReactNode;
}

/** One line of artwork options that scrolls across the screen margins. */
export function OptionStrip({ initialIndex = 0, children }: OptionStripProps): ReactNode {
  const scrollViewRef = useRef<ScrollViewInstance>(null);
  const initialOffset = Math.max(0, initialIndex - 1) * (useStripOptionSize().width + GAP);
  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={() =>
        scrollViewRef.current?.scrollTo({ x: initialOffset, animated: false })
      }
      style={styles.strip}
      contentContainerStyle={styles.options}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -SCREEN_MARGIN },
  // The selection outline extends above its option.
  options: { paddingTop: 4, paddingHorizontal: SCREEN_MARGIN, gap: GAP },
});
