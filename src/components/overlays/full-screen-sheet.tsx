import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { NavigationHeader } from '../layout/headers';
import { Screen } from '../layout/screen';
import { useTheme } from '../theme/theme';
import { ModalPortal } from './modal-portal';
import type { SheetProps } from './sheet';

/**
 * Like `Sheet`, but covers the screen, so it can hold a virtualized list. `children` supplies its
 * own margins and scrolling.
 */
export function FullScreenSheet({ title, onClose, children, footer }: SheetProps): ReactNode {
  const { animationDuration } = useTheme();
  return (
    <ModalPortal title={title} isFullScreen onClose={onClose}>
      <Animated.View
        entering={animationDuration > 0 ? FadeInDown.duration(animationDuration) : undefined}
        style={StyleSheet.absoluteFill}
      >
        <Screen footer={footer}>
          <NavigationHeader title={title} backButton="close" onBack={onClose} />
          {children}
        </Screen>
      </Animated.View>
    </ModalPortal>
  );
}
