import Camera from 'lucide-react-native/icons/camera';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/app-text';
import { Chip } from '../../../components/controls/chip';
import { ActionSheet } from '../../../components/overlays/action-sheet';
import { useTheme } from '../../../components/theme/theme';
import type { PhotoPickerControls } from '../../shared/photos/use-photo-picker';
import { ToolbarButton } from '../toolbar-button';
import { createPhotoSourceActions } from './photo-source-actions';

interface PhotoActionsProps {
  hasPhoto: boolean;
  isPhotoMissing: boolean;
  photoPicker: PhotoPickerControls;
  onChange: (photoFileName: string | null) => unknown;
  onRotate: () => unknown;
}

/** The buttons that add, rotate, replace, paste and remove a photo. */
export function PhotoActions({
  hasPhoto,
  isPhotoMissing,
  photoPicker,
  onChange,
  onRotate,
}: PhotoActionsProps): ReactNode {
  const { colors } = useTheme();
  const [isSourceSheetOpen, setIsSourceSheetOpen] = useState(false);
  const openSourceSheet = (): void => setIsSourceSheetOpen(true);
  const { camera, library, clipboard } = createPhotoSourceActions(photoPicker, onChange);

  if (photoPicker.isWritingPhoto) {
    return (
      <View style={styles.row}>
        <ActivityIndicator aria-label="Preparing photo" color={colors.accent} />
        <AppText aria-hidden variant="small" color="textSecondary">
          Preparing photo
        </AppText>
      </View>
    );
  }

  return (
    <View style={styles.row}>
      {hasPhoto ? (
        <>
          <ToolbarButton
            icon={RotateCw}
            label="Rotate"
            accessibilityLabel="Rotate photo"
            isDisabled={isPhotoMissing}
            onPress={onRotate}
          />
          <ToolbarButton
            icon={Camera}
            label="Replace"
            accessibilityLabel="Replace photo"
            onPress={openSourceSheet}
          />
          <ToolbarButton {...clipboard} label="Paste" accessibilityLabel={clipboard.label} />
          <ToolbarButton
            icon={Trash}
            label="Remove"
            accessibilityLabel="Remove photo"
            onPress={() => onChange(null)}
          />
        </>
      ) : (
        <Chip icon={Camera} label="Add photo" onPress={openSourceSheet} />
      )}
      {isSourceSheetOpen && (
        <ActionSheet
          title={hasPhoto ? 'Replace the photo' : 'Add a photo'}
          actions={[
            { ...camera, description: 'Lay it flat on a plain surface' },
            { ...library, description: 'A photo you already have' },
            ...(hasPhoto ? [] : [{ ...clipboard, description: 'Copied out of a photo' }]),
          ]}
          onClose={() => setIsSourceSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // `minHeight` fits a ToolbarButton, so that the progress indicator causes no layout shift.
  row: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
});
