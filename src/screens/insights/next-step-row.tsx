import { useRouter } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Layers from 'lucide-react-native/icons/layers';
import type { ReactNode } from 'react';

import { IconTile } from '../../components/icon-tile';
import { ItemThumbnail } from '../../components/item-thumbnail';
import { ListRow } from '../../components/layout/list-row';
import { MIN_TOUCH_SIZE } from '../../components/theme/tokens';
import { formatDuration } from '../../domain/dates/format-date';
import type { NextStep } from '../../domain/insights/next-step';
import { formatCount } from '../../domain/text/format-count';

export function NextStepRow({ nextStep }: { nextStep: NextStep }): ReactNode {
  const router = useRouter();
  switch (nextStep.type) {
    case 'wearItem': {
      const { item, unwornDayCount } = nextStep.usage;
      return (
        <ListRow
          leading={<ItemThumbnail item={item} size={MIN_TOUCH_SIZE} />}
          label={`Wear next: ${item.name}`}
          description={`Unworn for ${formatDuration(unwornDayCount)}. Get ideas.`}
          onPress={() => router.navigate(`/items/${item.id}/suggestions`)}
        />
      );
    }
    case 'saveOutfits':
      return (
        <ListRow
          leading={<IconTile icon={Layers} />}
          label={`Save ${formatCount(nextStep.outfitCount, 'new outfit')}`}
          description={`That lifts your score to ${nextStep.resultingTotal}.`}
          onPress={() => router.navigate('/outfits/new')}
        />
      );
    case 'logWear':
      return (
        <ListRow
          leading={<IconTile icon={CalendarCheck} />}
          label="Keep logging your days"
          description="Each wear keeps an item in rotation."
          onPress={() => router.navigate('/wear/log')}
        />
      );
  }
}
