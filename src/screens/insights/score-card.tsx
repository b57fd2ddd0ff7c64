import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/app-text';
import { Touchable } from '../../components/controls/touchable';
import { ListCard, useCardContentWidth } from '../../components/layout/card';
import { Sheet } from '../../components/overlays/sheet';
import { ProgressBar } from '../../components/progress-bar';
import type { NextStep } from '../../domain/insights/next-step';
import {
  ROTATION_THRESHOLD_DAYS,
  SCORE_PART_LABELS,
  SCORE_PARTS,
  SCORE_WEIGHTS,
  type ScoreCounts,
  type ScorePart,
  type StyleScore,
} from '../../domain/insights/style-score';
import { CATEGORIES } from '../../domain/items/category';
import { formatCount, formatNumber } from '../../domain/text/format-count';
import { NextStepRow } from './next-step-row';
import { ScoreGauge } from './score-gauge';

const GAUGE_WIDTH_FRACTION = 0.38;
const MAX_GAUGE_SIZE = 132;

interface ScoreCardProps {
  score: StyleScore;
  counts: ScoreCounts;
  nextStep: NextStep;
}

function formatPartPoints(score: StyleScore, part: ScorePart): string {
  return `${score[part]}/${SCORE_WEIGHTS[part]}`;
}

function describeParts(counts: ScoreCounts): Record<ScorePart, string> {
  const itemsText = formatCount(counts.itemCount, 'item');
  return {
    variety:
      counts.categoryCount === CATEGORIES.length
        ? `You have items in all ${CATEGORIES.length} categories.`
        : `You have items in ${counts.categoryCount} of the ${CATEGORIES.length} categories. Nobody needs them all.`,
    rotation: `You've worn or added ${formatNumber(counts.inRotationCount)} of your ${itemsText} in the last ${ROTATION_THRESHOLD_DAYS} days.`,
    outfits: `You've saved ${formatCount(counts.outfitCount, 'outfit')} for ${itemsText}. One outfit for each item fills this bar.`,
  };
}

export function ScoreCard({ score, counts, nextStep }: ScoreCardProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const gaugeSize = Math.min(useCardContentWidth() * GAUGE_WIDTH_FRACTION, MAX_GAUGE_SIZE);
  const partLabels = SCORE_PARTS.map(
    (part) => `${SCORE_PART_LABELS[part]} ${formatPartPoints(score, part)}`,
  );
  const descriptions = describeParts(counts);

  return (
    <>
      <ListCard>
        <Touchable
          aria-label={[`${score.total} style score`, ...partLabels].join(', ')}
          accessibilityHint="Explains the score"
          onPress={() => setIsSheetOpen(true)}
          style={styles.summary}
        >
          <ScoreGauge total={score.total} size={gaugeSize} />
          <View style={styles.parts}>
            {SCORE_PARTS.map((part) => (
              <ScorePartBar key={part} score={score} part={part} />
            ))}
          </View>
        </Touchable>
        <NextStepRow nextStep={nextStep} />
      </ListCard>
      {isSheetOpen && (
        <Sheet title={`Your score is ${score.total}`} onClose={() => setIsSheetOpen(false)}>
          <AppText color="textSecondary">
            It shows how well you use the clothes you already own. Three parts add up to 100.
          </AppText>
          {SCORE_PARTS.map((part) => (
            <View key={part} style={styles.part}>
              <ScorePartBar score={score} part={part} />
              <AppText variant="small" color="textSecondary">
                {descriptions[part]}
              </AppText>
            </View>
          ))}
        </Sheet>
      )}
    </>
  );
}

function ScorePartBar({ score, part }: { score: StyleScore; part: ScorePart }): ReactNode {
  return (
    <View style={styles.part}>
      <View style={styles.partHeader}>
        <AppText variant="smallMedium" maxFontSizeMultiplier={1.4}>
          {SCORE_PART_LABELS[part]}
        </AppText>
        <AppText variant="small" color="textSecondary" maxFontSizeMultiplier={1.4}>
          {formatPartPoints(score, part)}
        </AppText>
      </View>
      <ProgressBar label={SCORE_PART_LABELS[part]} fraction={score[part] / SCORE_WEIGHTS[part]} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: 20, paddingVertical: 16 },
  parts: { flex: 1, gap: 10 },
  part: { gap: 5 },
  partHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 8,
  },
});
