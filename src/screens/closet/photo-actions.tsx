import Camera from 'lucide-react-native/icons/camera';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Images from 'lucide-react-native/icons/images';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../components/app-text';
import { Chip } from '../../components/controls/chip';
import { ActionSheet } from '../../components/overlays/action-sheet';
import { useTheme } from '../../components/theme/theme';
import { MIN_TOUCH_SIZE } from '../../components/theme/tokens';
import type { PhotoPickerControls } from '../shared/photos/use-photo-picker';

/** In a narrower window, three buttons fit on one line only without their icons. */
const MIN_WIDTH_WITH_ICONS = 380;

interface PhotoActionsProps {
  photoFileName: string | null;
  photoPicker: PhotoPickerControls;
  onChange: (photoFileName: string | null) => unknown;
  onRotate: () => unknown;
}

/** The buttons that add, paste, rotate, replace and remove a photo. */
export function PhotoActions({
  photoFileName,
  photoPicker,
  onChange,
  onRotate,
}: PhotoActionsProps): ReactNode {
  const { colors } = useTheme();
  const hasIcons = useWindowDimensions().width >= MIN_WIDTH_WITH_ICONS;
  const [isSourceSheetOpen, setIsSourceSheetOpen] = useState(false);
  const { pickPhoto, pasteCutout, isWritingPhoto, permissionSheet, pasteHelpSheet } = photoPicker;

  async function applyPhoto(pendingFileName: Promise<string | null>): Promise<void> {
    const fileName = await pendingFileName;
    if (fileName !== null) await onChange(fileName);
  }

  if (isWritingPhoto) {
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
      {photoFileName === null ? (
        <Chip icon={Camera} label="Add photo" onPress={() => setIsSourceSheetOpen(true)} />
      ) : (
        <>
          <Chip
            icon={hasIcons ? RotateCw : undefined}
            label="Rotate"
            accessibilityLabel="Rotate photo"
            onPress={onRotate}
          />
          <Chip
            icon={hasIcons ? Camera : undefined}
            label="Replace"
            accessibilityLabel="Replace photo"
            onPress={() => setIsSourceSheetOpen(true)}
          />
          <Chip
            icon={hasIcons ? Trash : undefined}
            label="Remove"
            accessibilityLabel="Remove photo"
            onPress={() => onChange(null)}
          />
        </>
      )}
      {isSourceSheetOpen && (
        <ActionSheet
          title={photoFileName === null ? 'Add a photo' : 'Replace the photo'}
          actions={[
            {
              icon: Camera,
              label: 'Take photo',
              description: 'Lay it flat on a plain background',
              onPress: () => applyPhoto(pickPhoto('camera')),
            },
            {
              icon: Images,
              label: 'Choose from library',
              onPress: () => applyPhoto(pickPhoto('library')),
            },
            {
              icon: ClipboardPaste,
              label: 'Paste cut-out',
              description: 'A garment you copied out of a photo',
              onPress: () => applyPhoto(pasteCutout()),
            },
          ]}
          onClose={() => setIsSourceSheetOpen(false)}
        />
      )}
      {permissionSheet}
      {pasteHelpSheet}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'center',
    columnGap: 8,
  },
});
