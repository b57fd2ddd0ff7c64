import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../app-text';
import { createThemedStyles } from '../theme/theme';
import { RADII } from '../theme/tokens';
import { Touchable } from './touchable';

/** The width of the longest label at a font scale of 1. */
const MAX_LABEL_WIDTH = 72;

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
        maxFontSizeMultiplier={Math.max(1, width / MAX_LABEL_WIDTH)}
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
