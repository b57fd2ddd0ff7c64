import type { LucideIcon } from 'lucide-react-native';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from '../../../components/app-text';
import { Icon } from '../../../components/icon';
import { Card } from '../../../components/layout/card';
import { RADII, SHADOWS } from '../../../components/theme/tokens';

/** Every picture is laid out on a square of this size, and `ScaledPicture` shrinks it to fit. */
export const PICTURE_SIZE = 350;

export function ScaledPicture({
  maxSize,
  children,
}: {
  maxSize: number;
  children: ReactNode;
}): ReactNode {
  const size = Math.min(maxSize, PICTURE_SIZE);
  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size }]}>
      <View style={[styles.canvas, { transform: [{ scale: size / PICTURE_SIZE }] }]}>
        {children}
      </View>
    </View>
  );
}

/** Text in a picture ignores the system text size, because the picture's layout is fixed. */
export function PictureText(textProps: ComponentProps<typeof AppText>): ReactNode {
  return <AppText variant="captionMedium" allowFontScaling={false} {...textProps} />;
}

/** A raised card. `style` supplies its position in the picture. */
export function PictureCard({
  style,
  children,
}: {
  style: ViewStyle;
  children: ReactNode;
}): ReactNode {
  return <Card style={[styles.card, style]}>{children}</Card>;
}

interface PictureBadgeProps {
  icon: LucideIcon;
  label: string;
  style: ViewStyle;
}

export function PictureBadge({ icon, label, style }: PictureBadgeProps): ReactNode {
  return (
    <Card style={[styles.card, styles.badge, style]}>
      <Icon icon={icon} size={16} color="accent" />
      <PictureText>{label}</PictureText>
    </Card>
  );
}

export function PictureRow({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  canvas: { width: PICTURE_SIZE, height: PICTURE_SIZE },
  card: { position: 'absolute', padding: 12, gap: 8, boxShadow: SHADOWS.tutorialCard },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingVertical: 8,
    borderRadius: RADII.pill,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
});
