import type { ReactNode, Ref } from 'react';
import { View, type ScrollViewProps } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../theme/theme';
import { SCREEN_MARGIN } from '../theme/tokens';
import { MeasuredFooter } from './footer-height';

export const FOOTER_PADDING = 12;
/** The gap between the focused input and the keyboard: a one-row footer plus a field error. */
const FOCUSED_INPUT_OFFSET = 132;

interface ScreenProps {
  children: ReactNode;
  /** The primary action. It stays above the home bar and the keyboard, and below the toasts. */
  footer?: ReactNode;
  /** Lets the content start behind the status bar; the content then applies the inset itself. */
  isEdgeToEdge?: boolean;
}

/** The root of every screen: background, safe area and footer. */
export function Screen({ children, footer, isEdgeToEdge = false }: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const footerInset = Math.max(insets.bottom + 4, FOOTER_PADDING);
  return (
    <View style={[styles.screen, !isEdgeToEdge && { paddingTop: insets.top }]}>
      <View style={styles.body}>{children}</View>
      {footer ? (
        <KeyboardStickyView offset={{ opened: footerInset - FOOTER_PADDING }}>
          <MeasuredFooter style={[styles.footer, { paddingBottom: footerInset }]}>
            {footer}
          </MeasuredFooter>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

/** Returns the padding that keeps the end of scrolling content clear of the home bar. */
export function useScrollEndPadding(): number {
  return useSafeAreaInsets().bottom + SCREEN_MARGIN;
}

/** Scrolling content with screen margins and a gap of 20; it keeps the focused input visible. */
export function ScreenScrollView({
  contentContainerStyle,
  ...scrollProps
}: ScrollViewProps & { ref?: Ref<KeyboardAwareScrollViewRef> }): ReactNode {
  const styles = useStyles();
  const paddingBottom = useScrollEndPadding();
  return (
    <KeyboardAwareScrollView
      // A hardware keyboard can then scroll content that has no controls.
      tabIndex={0}
      bottomOffset={FOCUSED_INPUT_OFFSET}
      keyboardShouldPersistTaps="handled"
      {...scrollProps}
      contentContainerStyle={[styles.scrollContent, { paddingBottom }, contentContainerStyle]}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  scrollContent: { flexGrow: 1, paddingHorizontal: SCREEN_MARGIN, paddingTop: 4, gap: 20 },
  footer: {
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: FOOTER_PADDING,
    gap: 8,
    backgroundColor: colors.background,
  },
}));
