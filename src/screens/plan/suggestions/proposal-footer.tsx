import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button, type ButtonProps } from '../../../components/controls/button';
import { IconButton } from '../../../components/controls/icon-button';
import { ButtonRow } from '../../../components/layout/button-row';

export function ProposalFooter({
  onShuffle,
  ...acceptAction
}: ButtonProps & { onShuffle: () => void }): ReactNode {
  return (
    <ButtonRow>
      <IconButton
        icon={RefreshCw}
        label="Try other pieces"
        isLarge
        isRepeatable
        onPress={onShuffle}
      />
      <Button {...acceptAction} style={styles.acceptButton} />
    </ButtonRow>
  );
}

const styles = StyleSheet.create({ acceptButton: { flex: 1 } });
