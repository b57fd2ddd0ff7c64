import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { NavigationHeader } from '../layout/navigation-header';
import { Screen } from '../layout/screen';
import { useLayoutAnimation } from '../use-layout-animation';
import { ModalPortal } from './modal-portal';
import type { SheetProps } from './sheet';

/**
 * Like `Sheet`, but covers the screen, so it can hold a virtualized list. `children` supplies its
 * own margins and scrolling.
 */
export function FullScreenSheet({ title, onClose, children, footer }: SheetProps): ReactNode {
  const entering = useLayoutAnimation(FadeInDown);
  return (
    <ModalPortal title={title} isFullScreen onClose={onClose}>
      <Animated.View entering={entering} style={StyleSheet.absoluteFill}>
        <Screen footer={footer}>
          <NavigationHeader title={title} backButton="close" onBack={onClose} />
          {children}
        </Screen>
      </Animated.View>
    </ModalPortal>
  );
}
