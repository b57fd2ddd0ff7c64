import type { LucideIcon } from 'lucide-react-native';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from '../../../components/app-text';
import { Icon } from '../../../components/icon';
import { Card } from '../../../components/layout/card';
import { RADII, SHADOWS } from '../../../components/theme/tokens';

/** Text in a picture ignores the system text size, because the picture's layout is fixed. */
export function PictureText(textProps: ComponentProps<typeof AppText>): ReactNode {
  return <AppText variant="bodyMedium" allowFontScaling={false} {...textProps} />;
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
      <Icon icon={icon} size={18} color="accent" />
      <PictureText>{label}</PictureText>
    </Card>
  );
}

export function PictureRow({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  card: { position: 'absolute', padding: 12, gap: 8, boxShadow: SHADOWS.tutorialCard },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingVertical: 6,
    borderRadius: RADII.pill,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
});
