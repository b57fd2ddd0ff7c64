import { useRef, type ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'onPress' | 'style' | 'children'> {
  'aria-label': string;
  /** While a promise that it returned is pending, further presses are ignored. */
  onPress: () => unknown;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: a role, a label, a pressed state and a double-tap guard. */
export function Touchable({
  onPress,
  style,
  disabled,
  role = 'button',
  ...pressableProps
}: TouchableProps): ReactNode {
  const isPending = useRef(false);

  function handlePress(): void {
    if (isPending.current) return;
    const result = onPress();
    if (!(result instanceof Promise)) return;
    isPending.current = true;
    void result.finally(() => {
      isPending.current = false;
    });
  }

  return (
    <Pressable
      {...pressableProps}
      role={role}
      disabled={disabled}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.38 },
});
