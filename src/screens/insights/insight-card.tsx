import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/app-text';
import { Card } from '../../components/layout/card';

interface InsightCardProps {
  title: string;
  subtitle?: string;
  children: ReactNode;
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
