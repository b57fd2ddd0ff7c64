import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/app-text';
import { Stepper } from '../../../components/controls/stepper';
import { FormField } from '../../../components/forms/form-field';
import { calculateTargetItemCounts } from '../../../domain/capsules/capsule-balance';
import type { CategoryTargets } from '../../../domain/capsules/capsule-fields';
import { CATEGORIES, CATEGORY_LABELS } from '../../../domain/items/category';
import { formatCount } from '../../../domain/text/format-count';
import { CategoryIllustration } from './category-illustration';

const PERCENT_STEP = 5;

interface CategoryTargetsFieldProps {
  targetCount: number;
  categoryTargets: CategoryTargets;
  onChange: (categoryTargets: CategoryTargets) => void;
}

export function CategoryTargetsField({
  targetCount,
  categoryTargets,
  onChange,
}: CategoryTargetsFieldProps): ReactNode {
  const itemCounts = calculateTargetItemCounts({ targetCount, categoryTargets });
  return (
    <FormField label="Category targets">
      {CATEGORIES.map((category) => {
        const itemCount = itemCounts.get(category) ?? 0;
        return (
          <View key={category} style={styles.row}>
            <CategoryIllustration category={category} />
            <View style={styles.text}>
              <AppText variant="smallMedium" maxFontSizeMultiplier={1.6}>
                {CATEGORY_LABELS[category]}
              </AppText>
              <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1.6}>
                {itemCount === 0 ? 'None' : formatCount(itemCount, 'piece')}
              </AppText>
            </View>
            <Stepper
              label={`${category} target`}
              value={categoryTargets[category] ?? 0}
              minValue={0}
              maxValue={100}
              step={PERCENT_STEP}
              unit="%"
              onChange={(percent) => onChange({ ...categoryTargets, [category]: percent })}
            />
          </View>
        );
      })}
    </FormField>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end' },
  text: { flexGrow: 1, paddingLeft: 10 },
});
