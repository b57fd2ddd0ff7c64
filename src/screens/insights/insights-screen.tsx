import { useDeferredValue, type ReactNode } from 'react';

import { Screen } from '../../components/layout/screen';
import { TabHeader } from '../../components/layout/tab-header';
import { TabScrollView } from '../../components/layout/tab-scroll-view';
import type { Insights } from '../../domain/insights/insights';
import { CategoryChart } from './category-chart';
import { ColorChart } from './color-chart';
import { EmptyInsights } from './empty-insights';
import { GrowthChart } from './growth-chart';
import { ScoreCard } from './score-card';
import { useInsights } from './use-insights';
import { ValueCard } from './value-card';
import { WearPeriodsCard } from './wear-periods-card';
import { MostWornSection, UnderusedSection } from './wear-sections';

// A release build evaluates a route's modules on its first render. Only this route may import
// victory-native, so that the library costs nothing at launch.
export function InsightsScreen(): ReactNode {
  const insights = useInsights();
  return (
    <Screen>
      <TabHeader title="Insights" subtitle="How your closet is working" />
      <TabScrollView>{insights && <InsightSections insights={insights} />}</TabScrollView>
    </Screen>
  );
}

function InsightSections({ insights }: { insights: Insights }): ReactNode {
  const { items, styleScore } = insights;
  // The sections below the initial viewport mount in a second, interruptible render.
  const hasPainted = useDeferredValue(true, false);
  if (styleScore === null) return <EmptyInsights items={items} />;
  return (
    <>
      <ScoreCard score={styleScore} counts={insights.scoreCounts} nextStep={insights.nextStep} />
      <ColorChart colorCounts={insights.colorCounts} />
      <UnderusedSection groups={insights.underusedGroups} />
      {hasPainted && (
        <>
          <CategoryChart categoryCounts={insights.categoryCounts} totalItemCount={items.length} />
          <MostWornSection usages={insights.mostWornUsages} />
          <WearPeriodsCard periods={insights.wearPeriods} totalItemCount={items.length} />
          <GrowthChart monthCounts={insights.monthCounts} />
          <ValueCard closetValue={insights.closetValue} />
        </>
      )}
    </>
  );
}
