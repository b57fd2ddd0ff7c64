import { useLocalSearchParams } from 'expo-router';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { NavigationHeader } from '../../../components/layout/headers';
import { Screen } from '../../../components/layout/screen';
import { itemsByIdAtom } from '../../../state/wardrobe-atoms';
import { NotFoundScreen } from '../../shared/not-found-screen';
import { SuggestionView } from './suggestion-view';

/** "Style this": suggestions with the route's item pinned. */
export function ItemSuggestionsScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const item = useAtomValue(itemsByIdAtom).get(id);
  const insets = useSafeAreaInsets();
  if (!item) return <NotFoundScreen subject="Item" />;
  return (
    <Screen>
      <NavigationHeader title="Style this" />
      <SuggestionView key={id} pinnedItem={item} />
      <View style={{ height: insets.bottom }} />
    </Screen>
  );
}
