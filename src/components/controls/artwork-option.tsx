import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../app-text';
import { Touchable } from './touchable';
import { createThemedStyles } from '../theme/theme';
import { RADII } from '../theme/tokens';

interface ArtworkOptionProps {
  label: string;
  width: number;
  height: number;
  isSelected: boolean;
  onPress: () => unknown;
  role?: 'radio' | 'checkbox';
  children: ReactNode;
}

/** A radio button or checkbox that shows artwork above its label. */
export function ArtworkOption({
  label,
  width,
  height,
  isSelected,
  onPress,
  role = 'radio',
  children,
}: ArtworkOptionProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={{ width }}
    >
      <View style={[styles.frame, { height }]}>
        {children}
        {isSelected && <View style={[StyleSheet.absoluteFill, styles.selection]} />}
      </View>
      <AppText
        variant="captionMedium"
        color={isSelected ? 'textPrimary' : 'textSecondary'}
        align="center"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.2}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    marginBottom: 7,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.image,
    backgroundColor: colors.imageBackground,
  },
  selection: {
    margin: -4,
    borderRadius: RADII.image + 4,
    borderWidth: 2,
    borderColor: colors.textPrimary,
  },
}));
