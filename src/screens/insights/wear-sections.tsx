import { useRouter } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';

import { Banner } from '../../components/layout/banner';
import { formatLastWear, type ItemUsage } from '../../domain/insights/item-usage';
import {
  selectFirstUnderusedItems,
  type UnderusedGroups,
} from '../../domain/insights/underused-items';
import { formatCount, formatNumber } from '../../domain/text/format-count';
import { InsightSection } from './insight-section';
import { ItemCarousel } from './item-carousel';

const MAX_PREVIEW_ITEM_COUNT = 10;

export function UnderusedSection({ groups }: { groups: UnderusedGroups }): ReactNode {
  const router = useRouter();
  const usages = selectFirstUnderusedItems(groups, MAX_PREVIEW_ITEM_COUNT);
  const listLabel = `All ${formatNumber(groups.inSeason.length + groups.outOfSeason.length)}`;
  const listAction = {
    label: listLabel,
    accessibilityLabel: `${listLabel} underused`,
    onPress: () => router.navigate('/insights/underused'),
  };
  return (
    <InsightSection title="Waiting to be worn" action={usages.length > 0 ? listAction : undefined}>
      {usages.length > 0 ? (
        <ItemCarousel usages={usages} formatCaption={formatLastWear} />
      ) : (
        <Banner
          icon={CircleCheck}
          message="Nothing is underused. Items that go unworn for a while will show up here."
        />
      )}
    </InsightSection>
  );
}

export function MostWornSection({ usages }: { usages: readonly ItemUsage[] }): ReactNode {
  const router = useRouter();
  return (
    <InsightSection title="Most worn">
      {usages.length > 0 ? (
        <ItemCarousel
          usages={usages}
          formatCaption={({ wearCount }) => formatCount(wearCount, 'wear')}
        />
      ) : (
        <Banner
          icon={CalendarCheck}
          message="See what you reach for most."
          action={{ label: 'Log what you wore', onPress: () => router.navigate('/wear/log') }}
        />
      )}
    </InsightSection>
  );
}
