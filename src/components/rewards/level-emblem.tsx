import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Level } from '../../domain/rewards/levels';
import { AppText } from '../app-text';
import { useTheme } from '../theme/theme';
import { Emblem, THREAD_COLORS } from './emblem';
import { EMBLEM_SHAPES } from './emblem-shapes';

interface LevelEmblemProps {
  level: Level;
  size: number;
  isLocked?: boolean;
}

export function LevelEmblem({ level, size, isLocked = false }: LevelEmblemProps): ReactNode {
  const { colors } = useTheme();
  const color = isLocked ? colors.textSecondary : THREAD_COLORS.light;
  return (
    <View aria-hidden style={styles.container}>
      <Emblem shape={EMBLEM_SHAPES.scalloped} colorKey="green" size={size} isLocked={isLocked} />
      <AppText
        variant="display"
        allowFontScaling={false}
        style={[styles.number, { color, fontSize: size * 0.46, lineHeight: size * 0.6 }]}
      >
        {level.number}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  number: { position: 'absolute' },
});
