import { useIsFocused, useNavigation } from 'expo-router';
import { useLayoutEffect, useState } from 'react';

import { useBackButton } from '../../../components/use-back-button';
import { useAppActions } from '../../../state/use-app-actions';

export interface ItemSelection {
  /** Null outside selection mode. */
  selectedItemIds: ReadonlySet<string> | null;
  /** Enters selection mode if necessary, and replaces the selection. */
  selectItems: (itemIds: readonly string[]) => void;
  /** Enters selection mode if necessary. */
  toggleItem: (itemId: string) => void;
  exitSelection: () => void;
}

/** The Closet's selection mode. It hides the tab bar, and the Android back button exits it. */
export function useItemSelection(): ItemSelection {
  const navigation = useNavigation();
  const { playHaptic } = useAppActions();
  const [selectedItemIds, setSelectedItemIds] = useState<ReadonlySet<string> | null>(null);
  const isSelecting = selectedItemIds !== null;
  const exitSelection = (): void => setSelectedItemIds(null);

  useBackButton(useIsFocused() && isSelecting, exitSelection);
  useLayoutEffect(() => {
    if (!isSelecting) return undefined;
    navigation.setOptions({ tabBarStyle: { display: 'none' } });
    return () => navigation.setOptions({ tabBarStyle: undefined });
  }, [navigation, isSelecting]);

  function toggleItem(itemId: string): void {
    playHaptic('selection');
    setSelectedItemIds((previousIds) => {
      const itemIds = new Set(previousIds);
      if (itemIds.has(itemId)) itemIds.delete(itemId);
      else itemIds.add(itemId);
      return itemIds;
    });
  }

  return {
    selectedItemIds,
    selectItems: (itemIds) => setSelectedItemIds(new Set(itemIds)),
    toggleItem,
    exitSelection,
  };
}
