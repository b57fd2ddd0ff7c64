import FileX from 'lucide-react-native/icons/file-x';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button, type ButtonProps } from '../../../components/controls/button';
import { IconArtwork } from '../../../components/icon-artwork';
import { Banner } from '../../../components/layout/banner';
import { EmptyState } from '../../../components/layout/empty-state';
import { NavigationHeader } from '../../../components/layout/navigation-header';
import { Screen, ScreenScrollView } from '../../../components/layout/screen';
import { useAnnouncement } from '../../../components/use-announcement';

interface FailureStepProps {
  title: string;
  message: string;
  action: ButtonProps;
}

export function FailureStep({ title, message, action }: FailureStepProps): ReactNode {
  useAnnouncement(title);
  return (
    <Screen footer={<Button {...action} />}>
      <NavigationHeader title="Restore" />
      <ScreenScrollView contentContainerStyle={styles.content}>
        <EmptyState
          artwork={<IconArtwork icon={FileX} tone="error" />}
          title={title}
          message={message}
        />
        <Banner icon={ShieldCheck} message="Nothing on this phone changed." />
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: 0, gap: 0 } });
