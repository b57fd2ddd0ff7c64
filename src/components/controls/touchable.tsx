import { useRef, type ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { DOUBLE_TAP_TIMEOUT_MILLISECONDS, useDoubleTapGuard } from './double-tap-guard';

export interface TouchableProps extends Omit<PressableProps, 'onPress' | 'style' | 'children'> {
  'aria-label': string;
  /** Further presses are ignored for the double-tap timeout, and while its promise is pending. */
  onPress: () => unknown;
  /** Ignores no press: for a control that stays in position and is tapped in quick succession. */
  isRepeatable?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: a role, a label, a pressed state and a double-tap guard. */
export function Touchable({
  onPress,
  isRepeatable = false,
  style,
  disabled,
  role = 'button',
  ...pressableProps
}: TouchableProps): ReactNode {
  const blockTouches = useDoubleTapGuard();
  // A touch can reach this control before the overlay of DoubleTapGuard has rendered.
  const isLocked = useRef(false);

  function handleGuardedPress({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
    if (isLocked.current) return;
    // A press by a screen reader or a keyboard has no position.
    if (Number.isFinite(pageX)) blockTouches({ left: pageX, top: pageY });
    const timeout = new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_TIMEOUT_MILLISECONDS));
    const result = onPress();
    isLocked.current = true;
    void Promise.all([result, timeout]).finally(() => {
      isLocked.current = false;
    });
  }

  return (
    <Pressable
      {...pressableProps}
      role={role}
      disabled={disabled}
      onPress={isRepeatable ? () => onPress() : handleGuardedPress}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.38 },
});
