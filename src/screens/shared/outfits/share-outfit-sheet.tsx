import Share from 'lucide-react-native/icons/share';
import { useRef, type ReactNode } from 'react';
import { StyleSheet, View, type ViewInstance } from 'react-native';

import { Button } from '../../../components/controls/button';
import { Sheet } from '../../../components/overlays/sheet';
import { SHADOWS } from '../../../components/theme/tokens';
import { useServices } from '../../../services/services';
import { useAppActions } from '../../../state/use-app-actions';
import { OutfitImage, type OutfitImageProps } from './outfit-image';

interface ShareOutfitSheetProps extends OutfitImageProps {
  onClose: () => void;
}

/** Shows the image of an outfit, and passes it to the system share sheet. */
export function ShareOutfitSheet({ name, items, onClose }: ShareOutfitSheetProps): ReactNode {
  const { viewCapture, fileTransfer } = useServices();
  const { showToast } = useAppActions();
  const captureViewRef = useRef<ViewInstance>(null);

  async function handleSharePress(): Promise<void> {
    if (!captureViewRef.current) return;
    try {
      const bytes = await viewCapture.capturePng(captureViewRef.current);
      const file = await fileTransfer.createExportFile('outfit.png', 'image/png');
      await file.appendBytes(bytes);
      await file.shareFile();
      onClose();
    } catch {
      showToast({ message: "Couldn't share, try again", tone: 'error' });
    }
  }

  return (
    <Sheet
      title="Share outfit"
      onClose={onClose}
      footer={<Button icon={Share} label="Share image" onPress={handleSharePress} />}
    >
      <View style={styles.frame}>
        {/* Android removes a collapsable view from the native tree, and then cannot capture it. */}
        <View ref={captureViewRef} collapsable={false}>
          <OutfitImage name={name} items={items} />
        </View>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', boxShadow: SHADOWS.sharePreview },
});
