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
  /** Keeps the buttons in view while the details scroll. Set it only when `actions` can be undone. */
  hasFixedButtons?: boolean;
  onClose: () => void;
  /** Details between the message and the buttons. */
  children?: ReactNode;
}

export function ConfirmationSheet({
  title,
  message,
  actions,
  cancelLabel = 'Cancel',
  hasFixedButtons = false,
  onClose,
  children,
}: ConfirmationSheetProps): ReactNode {
  const buttons = (
    <View style={[styles.buttons, !hasFixedButtons && styles.scrollingButtons]}>
      {actions.map((action) => (
        <Button key={action.label} {...action} />
      ))}
      <Button label={cancelLabel} variant="secondary" onPress={onClose} />
    </View>
  );
  return (
    <Sheet title={title} onClose={onClose} footer={hasFixedButtons && buttons}>
      <AppText color="textSecondary">{message}</AppText>
      {children}
      {!hasFixedButtons && buttons}
    </Sheet>
  );
}

const styles = StyleSheet.create({ buttons: { gap: 8 }, scrollingButtons: { paddingTop: 4 } });
