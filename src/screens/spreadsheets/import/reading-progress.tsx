import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/app-text';
import { Button } from '../../../components/controls/button';
import { NavigationHeader } from '../../../components/layout/navigation-header';
import { Screen, ScreenScrollView } from '../../../components/layout/screen';
import { ProgressBar } from '../../../components/progress-bar';
import { useGoBack } from '../../../components/use-go-back';
import { SpreadsheetArtwork } from '../spreadsheet-artwork';

interface ReadingProgressProps {
  fileName: string;
  fraction: number;
}

export function ReadingProgress({ fileName, fraction }: ReadingProgressProps): ReactNode {
  const goBack = useGoBack();
  return (
    <Screen footer={<Button label="Cancel" variant="secondary" onPress={goBack} />}>
      <NavigationHeader title={fileName} backButton="close" />
      <ScreenScrollView contentContainerStyle={styles.content}>
        <SpreadsheetArtwork />
        <AppText role="heading" variant="title" align="center">
          Reading your sheet
        </AppText>
        <ProgressBar label="Rows read" fraction={fraction} />
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { justifyContent: 'center' } });
