import { useLocalSearchParams, useRouter } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import { useState, type ReactNode } from 'react';

import { Banner } from '../../../components/layout/banner';
import { useGoBack } from '../../../components/use-go-back';
import type { PackingListInput } from '../../../domain/packing/packing-fields';
import {
  createPackingList,
  duplicatePackingList,
  updatePackingList,
  type PackingListUpdate,
} from '../../../domain/packing/packing-list-transitions';
import { formatCount } from '../../../domain/text/format-count';
import { packingListsAtom } from '../../../state/wardrobe-atoms';
import { NotFoundScreen } from '../../shared/not-found-screen';
import { useRouteRecord } from '../../shared/use-route-record';
import { PackingListForm } from './packing-list-form';
import { QuantityChangesSheet } from './quantity-changes-sheet';
import { RegenerateSheet } from './regenerate-sheet';

const BLANK_INPUT: PackingListInput = {
  name: '',
  tripType: 'weekend',
  climate: 'mild',
  startDate: null,
  endDate: null,
};

/** The route parameter `itemIds`, comma-separated, has the items that the list starts with. */
export function NewPackingListScreen(): ReactNode {
  const router = useRouter();
  const itemIds = useLocalSearchParams<{ itemIds?: string }>().itemIds?.split(',');
  return (
    <PackingListForm
      title={itemIds ? `Pack ${formatCount(itemIds.length, 'item')}` : 'New trip'}
      submitLabel="Generate list"
      defaultValues={BLANK_INPUT}
      createTransition={(fields) => (wardrobe, context) =>
        createPackingList(wardrobe, { ...fields, itemIds }, context)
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
        message="Rows are copied unchecked. Suggested quantities follow the new dates."
      />
    </PackingListForm>
  );
}

export function EditPackingListScreen(): ReactNode {
  const goBack = useGoBack();
  const packingList = useRouteRecord(packingListsAtom);
  const [savedUpdate, setSavedUpdate] = useState<PackingListUpdate | null>(null);
  if (!packingList) return <NotFoundScreen subject="Trip" />;

  const { id, name, tripType, climate, startDate, endDate } = packingList;

  function handleSaved(update: PackingListUpdate): void {
    if (update.hasNewTemplate || update.quantityChanges.length > 0) setSavedUpdate(update);
    else goBack();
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
      {savedUpdate &&
        (savedUpdate.hasNewTemplate ? (
          <RegenerateSheet packingListId={id} title="Update the list too?" onClose={goBack} />
        ) : (
          <QuantityChangesSheet
            packingListId={id}
            changes={savedUpdate.quantityChanges}
            onClose={goBack}
          />
        ))}
    </>
  );
}
