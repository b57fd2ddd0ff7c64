import { useAtomValue } from 'jotai';
import Layers from 'lucide-react-native/icons/layers';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Luggage from 'lucide-react-native/icons/luggage';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { ActionSheet } from '../../../components/overlays/action-sheet';
import { MAX_OUTFIT_ITEM_COUNT } from '../../../domain/outfits/outfit';
import { TOO_MANY_ITEMS } from '../../../domain/outfits/outfit-transitions';
import { formatCount } from '../../../domain/text/format-count';
import { outfitsAtom } from '../../../state/wardrobe-atoms';
import type { ItemsSheetProps } from '../items-sheet-props';
import { useOpenCreationForm } from './use-open-creation-form';

export type AddToSheetName = 'outfit' | 'capsule' | 'packingList';

interface AddToMenuProps extends ItemsSheetProps {
  onOpenSheet: (sheetName: AddToSheetName) => void;
}

export function AddToMenu({ items, onOpenSheet, onFinish, onClose }: AddToMenuProps): ReactNode {
  const openOutfitBuilder = useOpenCreationForm({ items, onFinish }, '/outfits');
  const hasOutfits = useAtomValue(outfitsAtom).length > 0;
  const exceedsOutfitLimit = items.length > MAX_OUTFIT_ITEM_COUNT;

  const actions = [
    {
      icon: Plus,
      label: 'A new outfit',
      isDisabled: exceedsOutfitLimit,
      onPress: openOutfitBuilder,
    },
    {
      icon: Layers,
      label: 'A saved outfit',
      isDisabled: exceedsOutfitLimit || !hasOutfits,
      onPress: () => onOpenSheet('outfit'),
    },
    { icon: LayoutGrid, label: 'A capsule', onPress: () => onOpenSheet('capsule') },
    { icon: Luggage, label: 'A trip', onPress: () => onOpenSheet('packingList') },
  ];
  return (
    <ActionSheet
      title={`Add ${formatCount(items.length, 'item')} to`}
      message={exceedsOutfitLimit ? `${TOO_MANY_ITEMS.message}.` : undefined}
      actions={actions}
      onClose={onClose}
    />
  );
}
