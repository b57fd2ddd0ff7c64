import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  FadeIn,
  SlideInDown,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { AppText } from '../app-text';
import { IconButton } from '../controls/icon-button';
import { createThemedStyles, useTheme } from '../theme/theme';
import { MIN_TOUCH_SIZE, RADII, SCREEN_MARGIN } from '../theme/tokens';
import { useIsNarrowWindow } from '../use-is-narrow-window';
import { useLayoutAnimation } from '../use-layout-animation';
import { ModalPortal } from './modal-portal';

const EDGE_PADDING = 12;
/** Leaves room above a tall sheet for a press on the backdrop, and for a toast. */
const TOP_MARGIN = MIN_TOUCH_SIZE;
/** A downward drag closes the sheet past this distance in points, or this speed in points a second. */
const CLOSING_DISTANCE = 96;
const CLOSING_VELOCITY = 800;

export interface SheetProps {
  title: string;
  /** Unmounts the sheet, or asks for confirmation first. */
  onClose: () => void;
  children: ReactNode;
  /** Stays visible while the content scrolls. */
  footer?: ReactNode;
}

/**
 * A modal bottom sheet that is open while it is mounted: `{isOpen && <Sheet … />}`. It fits its
 * content and scrolls. The content renders in a portal, one render after its owner, so a text
 * input's state belongs in a component inside `children`.
 */
export function Sheet(props: SheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  const backdropEntering = useLayoutAnimation(FadeIn);
  const panelEntering = useLayoutAnimation(SlideInDown);
  return (
    <ModalPortal title={props.title} onClose={props.onClose}>
      <Animated.View entering={backdropEntering} style={StyleSheet.absoluteFill}>
        <Pressable
          role="button"
          aria-label="Dismiss sheet"
          onPress={() => props.onClose()}
          style={styles.backdrop}
        />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        pointerEvents="box-none"
        style={[styles.container, { paddingTop: insets.top + TOP_MARGIN * fontScale }]}
      >
        <Animated.View entering={panelEntering} style={styles.shrinkable}>
          <SheetPanel {...props} />
        </Animated.View>
      </KeyboardAvoidingView>
    </ModalPortal>
  );
}

function SheetPanel({ title, onClose, children, footer }: SheetProps): ReactNode {
  const styles = useStyles();
  const { animationDuration } = useTheme();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom + 4, EDGE_PADDING);
  const isNarrowWindow = useIsNarrowWindow();
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));
  const dragGesture = usePanGesture({
    activeOffsetY: 8,
    onUpdate: ({ translationY }) => {
      'worklet';
      dragOffset.set(Math.max(0, translationY));
    },
    onDeactivate: ({ translationY, velocityY }) => {
      'worklet';
      const isClosing = translationY > CLOSING_DISTANCE || velocityY > CLOSING_VELOCITY;
      if (isClosing) scheduleOnRN(onClose);
      // `onClose` may ask for confirmation and leave the sheet mounted, so the offset always resets.
      const resetDelay = isClosing ? animationDuration : 0;
      dragOffset.set(withDelay(resetDelay, withTiming(0, { duration: animationDuration })));
    },
  });

  return (
    <Animated.View style={[styles.panel, styles.shrinkable, dragStyle]}>
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false}>
          <View style={styles.handle} />
          <View style={styles.header}>
            <AppText
              role="heading"
              variant={isNarrowWindow ? 'heading' : 'title'}
              maxFontSizeMultiplier={1.2}
              style={styles.title}
            >
              {title}
            </AppText>
            <IconButton icon={X} label="Close" onPress={onClose} />
          </View>
        </View>
      </GestureDetector>
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.content, !footer && { paddingBottom }]}
      >
        {children}
      </ScrollView>
      {footer ? <View style={[styles.footer, { paddingBottom }]}>{footer}</View> : null}
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { flex: 1, backgroundColor: 'rgba(0, 0, 0, 0.5)' },
  container: { flex: 1, justifyContent: 'flex-end' },
  shrinkable: { flexShrink: 1 },
  panel: {
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.background,
    boxShadow: `0 -1px 0 ${colors.border}`,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginVertical: 8,
    borderRadius: RADII.pill,
    backgroundColor: colors.border,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 12,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: 8,
  },
  title: { flex: 1, alignSelf: 'center', paddingVertical: 6 },
  content: {
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 8,
    paddingBottom: EDGE_PADDING,
    gap: 16,
  },
  footer: { paddingHorizontal: SCREEN_MARGIN, paddingTop: EDGE_PADDING, gap: 8 },
}));
