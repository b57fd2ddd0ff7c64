import { useRouter } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import { useState, type ReactNode } from 'react';

import { Banner } from '../../../components/layout/banner';
import { useGoBack } from '../../../components/use-go-back';
import { calculateDailyQuantity } from '../../../domain/packing/generate-rows';
import type { PackingListInput } from '../../../domain/packing/packing-fields';
import type { PackingList } from '../../../domain/packing/packing-list';
import {
  createPackingList,
  duplicatePackingList,
  updatePackingList,
} from '../../../domain/packing/packing-list-transitions';
import { useAppActions } from '../../../state/use-app-actions';
import { packingListsAtom } from '../../../state/wardrobe-atoms';
import { NotFoundScreen } from '../../shared/not-found-screen';
import { useRouteRecord } from '../../shared/use-route-record';
import { PackingListForm } from './packing-list-form';
import { RegenerateSheet } from './regenerate-sheet';

const BLANK_INPUT: PackingListInput = {
  name: '',
  tripType: 'weekend',
  climate: 'mild',
  startDate: null,
  endDate: null,
};

export function NewPackingListScreen(): ReactNode {
  const router = useRouter();
  return (
    <PackingListForm
      title="New trip"
      submitLabel="Generate list"
      defaultValues={BLANK_INPUT}
      createTransition={(fields) => (wardrobe, context) =>
        createPackingList(wardrobe, fields, context)
      }
      onSaved={({ id }) => router.replace(`/packing/${id}`)}
    />
  );
}

export function DuplicatePackingListScreen(): ReactNode {
  const router = useRouter();
  const source = useRouteRecord(packingListsAtom);
  if (!source) return <NotFoundScreen subject="Trip" />;

  const { name, tripType, climate } = source;
  return (
    <PackingListForm
      title="Duplicate trip"
      submitLabel="Create list"
      hasTemplateFields={false}
      defaultValues={{ ...BLANK_INPUT, name, tripType, climate }}
      createTransition={(fields) => (wardrobe, context) =>
        duplicatePackingList(wardrobe, source.id, fields, context)
      }
      onSaved={({ id }) => router.replace(`/packing/${id}`)}
    >
      <Banner
        icon={Copy}
        message="Every row is copied unchecked, and quantities adjust to the new dates."
      />
    </PackingListForm>
  );
}

export function EditPackingListScreen(): ReactNode {
  const goBack = useGoBack();
  const { showToast } = useAppActions();
  const packingList = useRouteRecord(packingListsAtom);
  const [isRegenerateSheetOpen, setIsRegenerateSheetOpen] = useState(false);
  if (!packingList) return <NotFoundScreen subject="Trip" />;

  const { id, name, tripType, climate, startDate, endDate } = packingList;

  function handleSaved(updatedList: PackingList): void {
    if (updatedList.tripType !== tripType || updatedList.climate !== climate) {
      setIsRegenerateSheetOpen(true);
      return;
    }
    if (calculateDailyQuantity(updatedList) !== calculateDailyQuantity({ startDate, endDate })) {
      showToast({ message: 'Quantities adjusted to the new dates' });
    }
    goBack();
  }

  return (
    <>
      <PackingListForm
        title="Edit trip"
        submitLabel="Save trip"
        defaultValues={{ name, tripType, climate, startDate, endDate }}
        createTransition={(fields) => (wardrobe, context) =>
          updatePackingList(wardrobe, id, fields, context)
        }
        onSaved={handleSaved}
      />
      {isRegenerateSheetOpen && (
        <RegenerateSheet packingListId={id} title="Update the list too?" onClose={goBack} />
      )}
    </>
  );
}
