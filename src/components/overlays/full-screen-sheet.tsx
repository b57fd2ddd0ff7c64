import { Portal } from '@gorhom/portal';
import { useIsFocused } from 'expo-router';
import { useLayoutEffect, type ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import Animated, { FadeInDown, FadeOut } from 'react-native-reanimated';

import { NavigationHeader } from '../layout/headers';
import { Screen } from '../layout/screen';
import { useTheme } from '../theme/theme';
import { useBackButton } from '../use-back-button';
import { useSheetRegistration } from './sheet-host';

interface FullScreenSheetProps {
  title: string;
  onClose: () => void;
  /** Fills the sheet and supplies its own margins and scrolling. */
  children: ReactNode;
  footer?: ReactNode;
}

/** Like `Sheet`, but covers the screen, so it can hold a virtualized list. */
export function FullScreenSheet(props: FullScreenSheetProps): ReactNode {
  const isScreenFocused = useIsFocused();
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return isScreenFocused ? (
    <Portal>
      <FullScreenOverlay {...props} />
    </Portal>
  ) : null;
}

function FullScreenOverlay({ title, onClose, children, footer }: FullScreenSheetProps): ReactNode {
  const { animationDuration } = useTheme();
  const { isCovered } = useSheetRegistration();
  useBackButton(true, onClose);
  return (
    <Animated.View
      role="dialog"
      aria-label={title}
      aria-hidden={isCovered}
      onAccessibilityEscape={onClose}
      entering={animationDuration > 0 ? FadeInDown.duration(animationDuration) : undefined}
      exiting={animationDuration > 0 ? FadeOut.duration(animationDuration) : undefined}
      style={StyleSheet.absoluteFill}
    >
      <Screen footer={footer}>
        <NavigationHeader title={title} backButton="close" onBack={onClose} />
        {children}
      </Screen>
    </Animated.View>
  );
}
