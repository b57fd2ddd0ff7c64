import { useRouter } from 'expo-router';
import { useAtomValue, useStore } from 'jotai';
import HardDriveDownload from 'lucide-react-native/icons/hard-drive-download';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/app-text';
import { Button } from '../../components/controls/button';
import { TextField } from '../../components/forms/text-field';
import { IconTile } from '../../components/icon-tile';
import { ItemThumbnailRow } from '../../components/item-thumbnail-row';
import { Banner } from '../../components/layout/banner';
import { ListCard } from '../../components/layout/card';
import { ListRow } from '../../components/layout/list-row';
import { NavigationHeader } from '../../components/layout/navigation-header';
import { Screen, ScreenScrollView } from '../../components/layout/screen';
import { useHasCompactHeight } from '../../components/use-has-compact-height';
import { isBackupCurrent, type BackupStatus } from '../../domain/backup/backup-status';
import { formatItemCounts } from '../../domain/backup/wardrobe-summary';
import { backupStatusAtom, hasBackupContentAtom } from '../../state/backup-status';
import { eraseAllData, type EraseResult } from '../../state/erase-all-data';
import { showToast, type ToastContent } from '../../state/toasts';
import { usePreviousWardrobe } from '../shared/use-previous-wardrobe';
import { useWardrobeWithoutMissingPhotos } from '../shared/use-wardrobe-without-missing-photos';
import { WardrobeStatistics } from '../shared/wardrobe-statistics';

const CONFIRMATION_WORD = 'ERASE';

/** A success needs no toast: the welcome screen opens. */
const FAILURE_TOASTS: Record<Exclude<EraseResult, 'erased'>, ToastContent> = {
  incomplete: {
    message: "Your wardrobe is erased, but some files couldn't be removed. Erase again to finish.",
    tone: 'error',
  },
  failed: { message: "Couldn't erase, try again. Nothing was removed.", tone: 'error' },
};

function formatBackupAdvice(status: BackupStatus): string {
  if (status.lastBackupAt === null) return "It's the only way to get your wardrobe back.";
  return isBackupCurrent(status)
    ? 'Nothing has changed since your last backup.'
    : "You've made changes since your last backup.";
}

export function EraseScreen(): ReactNode {
  const store = useStore();
  const router = useRouter();
  const wardrobe = useWardrobeWithoutMissingPhotos();
  const previousWardrobe = usePreviousWardrobe();
  const backupStatus = useAtomValue(backupStatusAtom);
  const hasBackupContent = useAtomValue(hasBackupContentAtom);
  const hasCompactHeight = useHasCompactHeight();
  const hasSpaceForStatistics = !hasCompactHeight || previousWardrobe === null;
  const [confirmationText, setConfirmationText] = useState('');
  const [isErasing, setIsErasing] = useState(false);

  async function handleErasePress(): Promise<void> {
    Keyboard.dismiss();
    setIsErasing(true);
    const result = await eraseAllData(store);
    if (result !== 'erased') showToast(store, FAILURE_TOASTS[result]);
    setIsErasing(false);
  }

  const eraseButton = (
    <Button
      label={isErasing ? 'Erasing' : 'Erase everything'}
      variant="destructive"
      isBusy={isErasing}
      isDisabled={confirmationText.trim() !== CONFIRMATION_WORD}
      onPress={handleErasePress}
    />
  );
  return (
    <Screen footer={eraseButton}>
      <NavigationHeader title="Start over" />
      <ScreenScrollView>
        <View style={styles.introduction}>
          <AppText role="heading" variant="title">
            Erase all data?
          </AppText>
          <AppText color="textSecondary">
            {
              "This removes every item, photo, outfit, plan, achievement and setting from this phone. It can't be undone."
            }
          </AppText>
        </View>
        {!hasCompactHeight && wardrobe.items.length > 0 && (
          <ItemThumbnailRow items={wardrobe.items} />
        )}
        {hasSpaceForStatistics && <WardrobeStatistics wardrobe={wardrobe} />}
        {hasBackupContent && (
          <ListCard>
            <ListRow
              leading={<IconTile icon={HardDriveDownload} />}
              label="Back up first"
              description={formatBackupAdvice(backupStatus)}
              isDisabled={isErasing}
              onPress={() => router.navigate('/backup')}
            />
          </ListCard>
        )}
        {previousWardrobe && (
          <Banner
            icon={TriangleAlert}
            tone="error"
            message={`Your previous wardrobe, with ${formatItemCounts(previousWardrobe.wardrobe.items)}, is erased too. A new backup won't include it.`}
          />
        )}
        <TextField
          label={`Type ${CONFIRMATION_WORD} to confirm`}
          hint="Use capital letters"
          value={confirmationText}
          onChangeText={setConfirmationText}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="done"
        />
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ introduction: { gap: 8 } });
