import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Copy from 'lucide-react-native/icons/copy';
import Pointer from 'lucide-react-native/icons/pointer';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/app-text';
import { Button } from '../../../components/controls/button';
import { InfoRow } from '../../../components/layout/info-row';
import { Sheet } from '../../../components/overlays/sheet';

const PASTE_FAILURE_MESSAGES = {
  noImage: "There's no picture to paste yet. Most phones can lift a garment out of a photo:",
  opaqueImage: 'The picture you copied still has its background. To copy only the garment:',
};

export type PasteFailure = keyof typeof PASTE_FAILURE_MESSAGES;

interface PasteHelpSheetProps {
  failure: PasteFailure;
  onClose: () => void;
}

export function PasteHelpSheet({ failure, onClose }: PasteHelpSheetProps): ReactNode {
  return (
    <Sheet
      title="Copy a cut-out first"
      onClose={onClose}
      footer={<Button label="Got it" onPress={onClose} />}
    >
      <AppText color="textSecondary">{PASTE_FAILURE_MESSAGES[failure]}</AppText>
      <View>
        <InfoRow
          icon={Pointer}
          title="Touch and hold the garment"
          description="In your phone's photos app"
        />
        <InfoRow icon={Copy} title="Tap Copy" description="Once the garment is outlined" />
        <InfoRow
          icon={ClipboardPaste}
          title="Come back and paste"
          description="Allow pasting if your phone asks"
        />
      </View>
    </Sheet>
  );
}
