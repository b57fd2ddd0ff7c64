import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../app-text';
import type { TextVariant } from '../theme/tokens';

interface HeadingGroupProps {
  title: string;
  subtitle: string;
  titleVariant: TextVariant;
}

export function HeadingGroup({ title, subtitle, titleVariant }: HeadingGroupProps): ReactNode {
  return (
    <View style={styles.group}>
      <AppText role="heading" variant={titleVariant}>
        {title}
      </AppText>
      <AppText variant="small" color="textSecondary">
        {subtitle}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ group: { gap: 2 } });
