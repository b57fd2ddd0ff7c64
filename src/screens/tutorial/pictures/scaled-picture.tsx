import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

/** Every picture is laid out on a square of this size. */
export const PICTURE_SIZE = 350;

interface ScaledPictureProps {
  /** Must set `minHeight`, below which the parent scrolls. */
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Fills the free height of its parent, and scales the picture down to fit. */
export function ScaledPicture({ style, children }: ScaledPictureProps): ReactNode {
  const [scale, setScale] = useState<number | null>(null);
  return (
    <View
      aria-hidden
      onLayout={({ nativeEvent: { layout } }) =>
        setScale(Math.min(layout.width, layout.height, PICTURE_SIZE) / PICTURE_SIZE)
      }
      style={[styles.frame, style]}
    >
      {scale !== null && (
        <View style={[styles.canvas, { transform: [{ scale }] }]}>{children}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, pointerEvents: 'none' },
  canvas: {
    position: 'absolute',
    top: '50%',
    left: '50%',
    width: PICTURE_SIZE,
    height: PICTURE_SIZE,
    margin: -PICTURE_SIZE / 2,
  },
});
