import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/app-text';
import { Button, type ButtonProps } from '../../components/controls/button';
import { NavigationHeader } from '../../components/layout/navigation-header';
import { Screen, ScreenScrollView } from '../../components/layout/screen';
import { useAnnouncement } from '../../components/use-announcement';
import { useIsNarrowWindow } from '../../components/use-is-narrow-window';

export interface StepScreenProps {
  headerTitle: string;
  artwork: ReactNode;
  title: string;
  message: string;
  actions?: readonly ButtonProps[];
  onBack?: () => void;
  children?: ReactNode;
}

/** The layout of each step of a backup or a restore. */
export function StepScreen({
  headerTitle,
  artwork,
  title,
  message,
  actions,
  onBack,
  children,
}: StepScreenProps): ReactNode {
  const isNarrowWindow = useIsNarrowWindow();
  useAnnouncement(title);
  return (
    <Screen
      footer={actions?.map((action) => (
        <Button key={action.label} {...action} />
      ))}
    >
      <NavigationHeader title={headerTitle} onBack={onBack} />
      <ScreenScrollView>
        {artwork}
        <View style={styles.text}>
          <AppText role="heading" variant={isNarrowWindow ? 'heading' : 'title'}>
            {title}
          </AppText>
          <AppText color="textSecondary">{message}</AppText>
        </View>
        {children}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ text: { gap: 6 } });
