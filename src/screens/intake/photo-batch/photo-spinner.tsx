import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { useTheme } from '../../../components/theme/theme';

export function PhotoSpinner(): ReactNode {
  return <ActivityIndicator aria-label="Loading photos" color={useTheme().colors.accent} />;
}
