import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { NavigationHeader } from '../../components/layout/navigation-header';
import { ProgressBar } from '../../components/progress-bar';
import { SCREEN_MARGIN } from '../../components/theme/tokens';
import { useAnnouncement } from '../../components/use-announcement';
import { formatNumber } from '../../domain/text/format-count';

interface StepHeaderProps {
  /** What each step handles: "Photo" gives the title "Photo 3 of 20". */
  noun: string;
  completedCount: number;
  totalCount: number;
  /** Icon buttons. */
  children: ReactNode;
}

export function StepHeader({
  noun,
  completedCount,
  totalCount,
  children,
}: StepHeaderProps): ReactNode {
  const title = `${noun} ${formatNumber(completedCount + 1)} of ${formatNumber(totalCount)}`;
  useAnnouncement(title);
  return (
    <>
      <NavigationHeader title={title} backButton="close">
        {children}
      </NavigationHeader>
      <View style={styles.progress}>
        <ProgressBar label="Progress" fraction={completedCount / totalCount} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  progress: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 2, paddingBottom: 12 },
});
