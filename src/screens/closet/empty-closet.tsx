import { useSetAtom } from 'jotai';
import type { ReactNode } from 'react';

import { EmptyClosetArtwork } from '../../components/empty-closet-artwork';
import { EmptyState } from '../../components/layout/empty-state';
import { ScreenScrollView } from '../../components/layout/screen';
import { EMPTY_ITEM_FILTER } from '../../domain/items/item-filter';
import { formatCount } from '../../domain/text/format-count';
import { closetFilterAtom } from '../../state/closet-filter';
import { ClosetBanners } from './closet-banners';
import { useOpenAddRoute } from './use-open-add-route';

/** The Closet without any active item. */
export function EmptyCloset({ archivedCount }: { archivedCount: number }): ReactNode {
  const openAddRoute = useOpenAddRoute();
  const setFilter = useSetAtom(closetFilterAtom);
  const openTemplatePicker = (): void => openAddRoute('/items/templates');
  return (
    <ScreenScrollView>
      <ClosetBanners />
      {archivedCount === 0 ? (
        <EmptyState
          artwork={<EmptyClosetArtwork />}
          title="Your closet is empty"
          message="Start with the things you wear most. No account, no internet needed."
          action={{ label: 'Add first item', onPress: openTemplatePicker }}
          secondaryAction={{
            label: 'Quick add the basics',
            onPress: () => openAddRoute('/items/quick-add'),
          }}
        />
      ) : (
        <EmptyState
          artwork={<EmptyClosetArtwork />}
          title="Everything is archived"
          message="Archived items keep their history. Bring them back any time."
          action={{
            label: `Show ${formatCount(archivedCount, 'archived item')}`,
            onPress: () => setFilter({ ...EMPTY_ITEM_FILTER, availabilityStatuses: ['archived'] }),
          }}
          secondaryAction={{ label: 'Add an item', onPress: openTemplatePicker }}
        />
      )}
    </ScreenScrollView>
  );
}
