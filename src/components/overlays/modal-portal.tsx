import { Portal } from '@gorhom/portal';
import { useIsFocused } from 'expo-router';
import { useLayoutEffect, type ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import Animated, { FadeOut } from 'react-native-reanimated';

import { useBackButton } from '../use-back-button';
import { useLayoutAnimation } from '../use-layout-animation';
import { useSheetRegistration } from './sheet-host';

interface ModalPortalProps {
  title: string;
  isFullScreen?: boolean;
  onClose: () => void;
  children: ReactNode;
}

/**
 * Renders `children` in a dialog above the app while the owning screen is focused. The Android back
 * button and the screen reader's escape gesture call `onClose`.
 */
export function ModalPortal(props: ModalPortalProps): ReactNode {
  const isScreenFocused = useIsFocused();
  useLayoutEffect(() => Keyboard.dismiss(), []);
  if (!isScreenFocused) return null;
  return (
    <Portal>
      <Dialog {...props} />
    </Portal>
  );
}

function Dialog({ title, isFullScreen = false, onClose, children }: ModalPortalProps): ReactNode {
  const exiting = useLayoutAnimation(FadeOut);
  const { isCovered } = useSheetRegistration(isFullScreen);
  useBackButton(true, onClose);
  return (
    <Animated.View
      role="dialog"
      aria-label={title}
      aria-hidden={isCovered}
      onAccessibilityEscape={onClose}
      exiting={exiting}
      style={StyleSheet.absoluteFill}
    >
      {children}
    </Animated.View>
  );
}
