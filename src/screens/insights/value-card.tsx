import { useRouter } from 'expo-router';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/app-text';
import { ItemThumbnail } from '../../components/item-thumbnail';
import { Banner } from '../../components/layout/banner';
import { Card } from '../../components/layout/card';
import { ListRow } from '../../components/layout/list-row';
import { MIN_TOUCH_SIZE } from '../../components/theme/tokens';
import type { ClosetValue, ItemCost } from '../../domain/insights/closet-value';
import { formatWearCount } from '../../domain/items/format-item';
import { formatCount } from '../../domain/text/format-count';
import { useMoneyFormatter } from '../shared/use-money-formatter';
import { InsightCard } from './insight-card';
import { InsightSection } from './insight-section';

/** A longer total does not fit a narrow window in the `display` variant. */
const MAX_DISPLAY_TOTAL_LENGTH = 8;

export function ValueCard({ closetValue }: { closetValue: ClosetValue }): ReactNode {
  const formatAmount = useMoneyFormatter();
  const { totalPrice, pricedItemCount, unpricedItemCount, unwornPricedItemCount } = closetValue;
  const unpricedText = formatCount(unpricedItemCount, 'item');

  if (pricedItemCount === 0) {
    return (
      <InsightSection title="Closet value">
        <Banner
          icon={Tag}
          message='Edit an item and add its price under "More details" to see what each wear costs.'
        />
      </InsightSection>
    );
  }

  const totalPriceText = formatAmount(Math.round(totalPrice));
  const averagePriceText = formatAmount(Math.round(totalPrice / pricedItemCount));
  return (
    <InsightCard
      title="Closet value"
      subtitle={unpricedItemCount > 0 ? `Leaves out ${unpricedText} without a price` : undefined}
    >
      <Card tone="accent">
        <View>
          <AppText
            variant={totalPriceText.length > MAX_DISPLAY_TOTAL_LENGTH ? 'title' : 'display'}
            color="accent"
            align="center"
            maxFontSizeMultiplier={1.2}
          >
            {totalPriceText}
          </AppText>
          <AppText variant="small" align="center">
            {`${formatCount(pricedItemCount, 'item')} · ${averagePriceText} on average`}
          </AppText>
        </View>
      </Card>
      <CostRanking title="Best cost per wear" costs={closetValue.lowestCosts} />
      <CostRanking title="Worst cost per wear" costs={closetValue.highestCosts} />
      {unwornPricedItemCount > 0 && (
        <AppText variant="caption" color="textSecondary">
          {`${formatCount(unwornPricedItemCount, 'priced item')} will get a cost per wear once worn.`}
        </AppText>
      )}
    </InsightCard>
  );
}

function CostRanking({ title, costs }: { title: string; costs: readonly ItemCost[] }): ReactNode {
  const router = useRouter();
  const formatAmount = useMoneyFormatter();
  if (costs.length === 0) return null;
  return (
    <View>
      <AppText role="heading" variant="smallStrong" color="accent">
        {title}
      </AppText>
      {costs.map(({ item, wearCount, costPerWear }) => (
        <ListRow
          key={item.id}
          leading={<ItemThumbnail item={item} size={MIN_TOUCH_SIZE} />}
          label={item.name}
          maxLabelLineCount={2}
          description={formatWearCount(wearCount)}
          value={formatAmount(costPerWear, { hasFixedDecimals: true })}
          hasChevron={false}
          onPress={() => router.navigate(`/items/${item.id}`)}
        />
      ))}
    </View>
  );
}
