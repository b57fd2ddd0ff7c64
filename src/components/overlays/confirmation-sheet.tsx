import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../app-text';
import { Button, type ButtonProps } from '../controls/button';
import { Sheet } from './sheet';

interface ConfirmationSheetProps {
  title: string;
  message: string;
  /** Shown above the cancel button. Their handlers close the sheet when they succeed. */
  actions: readonly ButtonProps[];
  cancelLabel?: string;
  onClose: () => void;
  /** Details between the message and the buttons. */
  children?: ReactNode;
}

export function ConfirmationSheet({
  title,
  message,
  actions,
  cancelLabel = 'Cancel',
  onClose,
  children,
}: ConfirmationSheetProps): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      <AppText color="textSecondary">{message}</AppText>
      {children}
      <View style={styles.buttons}>
        {actions.map((action) => (
          <Button key={action.label} {...action} />
        ))}
        <Button label={cancelLabel} variant="secondary" onPress={onClose} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ buttons: { gap: 8, paddingTop: 4 } });
