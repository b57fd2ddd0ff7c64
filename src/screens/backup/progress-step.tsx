import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/app-text';
import { TextButton } from '../../components/controls/text-button';
import { Card } from '../../components/layout/card';
import { ProgressBar } from '../../components/progress-bar';
import { StepScreen, type StepScreenProps } from './step-screen';

interface ProgressStepProps extends Omit<StepScreenProps, 'actions'> {
  fraction: number;
  onCancel: () => void;
}

/** Cancel is outside the footer, so a double tap on the previous step's button cannot press it. */
export function ProgressStep({
  fraction,
  onCancel,
  children,
  ...stepProps
}: ProgressStepProps): ReactNode {
  return (
    <StepScreen {...stepProps} onBack={onCancel}>
      <Card>
        <View style={styles.header}>
          <AppText variant="display">{Math.round(fraction * 100)}%</AppText>
          <TextButton label="Cancel" onPress={onCancel} />
        </View>
        <ProgressBar label={stepProps.title} fraction={fraction} />
      </Card>
      {children}
    </StepScreen>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
