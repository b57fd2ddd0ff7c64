import { Redirect, useRouter } from 'expo-router';
import { useAtomValue } from 'jotai';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';

import { ListCard } from '../../../components/layout/card';
import { InfoRow } from '../../../components/layout/info-row';
import { useBackButton } from '../../../components/use-back-button';
import { loadStateAtom } from '../../../state/app-store';
import type { CheckedBackup } from '../../../state/check-backup';
import { wardrobeAtom } from '../../../state/wardrobe-atoms';
import { WardrobeStatistics } from '../../shared/wardrobe-statistics';
import { ItemMosaic } from '../item-mosaic';
import { StepScreen } from '../step-screen';

interface RestoredStepProps {
  backup: CheckedBackup;
  canRevert: boolean;
}

export function RestoredStep({ backup, canRevert }: RestoredStepProps): ReactNode {
  const router = useRouter();
  const wardrobe = useAtomValue(wardrobeAtom);
  const { status } = useAtomValue(loadStateAtom);

  function openWardrobe(): void {
    router.dismissTo('/');
  }

  useBackButton(true, openWardrobe);
  if (status === 'failed') return <Redirect href="/load-failure" />;
  return (
    <StepScreen
      headerTitle="Restore"
      artwork={<ItemMosaic items={wardrobe.items} checkedFraction={1} />}
      title="Your wardrobe is back"
      message="Everything in the backup is on this phone, with its history, points and settings."
      actions={[{ label: 'Open my closet', onPress: openWardrobe }]}
      onBack={openWardrobe}
    >
      <WardrobeStatistics wardrobe={backup.wardrobe} />
      {canRevert && (
        <ListCard>
          <InfoRow
            icon={Undo2}
            title="Previous wardrobe kept"
            description="It's in More, under Backup."
          />
        </ListCard>
      )}
    </StepScreen>
  );
}
