import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/app-text';
import { Card } from '../../components/layout/card';
import { useColumnWidth } from '../../components/layout/use-column-width';

/** The padding and the border of one side of a `Card`. */
const CARD_INSET = 17;

interface InsightCardProps {
  title: string;
  subtitle?: string;
  children: ReactNode;
}

export function useCardContentWidth(): number {
  return useColumnWidth(1) - 2 * CARD_INSET;
}

export function InsightCard({ title, subtitle, children }: InsightCardProps): ReactNode {
  return (
    <Card>
      <View>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="small" color="textSecondary">
            {subtitle}
          </AppText>
        )}
      </View>
      {children}
    </Card>
  );
}
