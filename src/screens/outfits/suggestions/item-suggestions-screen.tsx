import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { NavigationHeader } from '../../../components/layout/navigation-header';
import { Screen } from '../../../components/layout/screen';
import { itemsAtom } from '../../../state/wardrobe-atoms';
import { NotFoundScreen } from '../../shared/not-found-screen';
import { useRouteRecord } from '../../shared/use-route-record';
import { SuggestionView } from './suggestion-view';

/** "Style this": suggestions with the route's item pinned. */
export function ItemSuggestionsScreen(): ReactNode {
  const item = useRouteRecord(itemsAtom);
  const insets = useSafeAreaInsets();
  if (!item) return <NotFoundScreen subject="Item" />;
  return (
    <Screen>
      <NavigationHeader title="Style this" />
      <SuggestionView key={item.id} pinnedItem={item} />
      <View style={{ height: insets.bottom }} />
    </Screen>
  );
}
