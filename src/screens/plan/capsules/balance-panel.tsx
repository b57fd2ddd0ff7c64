import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { joinLabelParts } from '../../../components/accessibility-label';
import { AppText } from '../../../components/app-text';
import { Touchable } from '../../../components/controls/touchable';
import { Icon } from '../../../components/icon';
import { ListCard } from '../../../components/layout/card';
import { SectionHeader } from '../../../components/layout/section-header';
import { createThemedStyles } from '../../../components/theme/theme';
import { RADII } from '../../../components/theme/tokens';
import { TOLERANCE_PERCENT, type CategoryBalance } from '../../../domain/capsules/capsule-balance';
import {
  formatBalanceStatus,
  formatCategoryBalance,
} from '../../../domain/capsules/format-capsule';
import type { Category } from '../../../domain/items/category';
import { CategoryIllustration } from './category-illustration';

const LEGEND_TEXT = `Each bar is a share of the pieces so far, so it shifts as you add more. Over and under mean more than ${TOLERANCE_PERCENT} percentage points from the target mark.`;

/** The largest share fills this percentage of a track. */
const MAX_BAR_PERCENT = 92;

interface BalancePanelProps {
  balances: readonly CategoryBalance[];
  onCategoryPress: (category: Category) => void;
}

export function BalancePanel({ balances, onCategoryPress }: BalancePanelProps): ReactNode {
  const styles = useStyles();
  const largestPercent = Math.max(
    ...balances.flatMap(({ actualPercent, targetPercent }) => [actualPercent, targetPercent]),
  );
  return (
    <View>
      <SectionHeader title="Balance" />
      <ListCard>
        {balances.map((balance) => (
          <BalanceRow
            key={balance.category}
            balance={balance}
            barScale={MAX_BAR_PERCENT / largestPercent}
            onPress={() => onCategoryPress(balance.category)}
          />
        ))}
      </ListCard>
      <AppText variant="caption" color="textSecondary" style={styles.legend}>
        {LEGEND_TEXT}
      </AppText>
    </View>
  );
}

interface BalanceRowProps {
  balance: CategoryBalance;
  barScale: number;
  onPress: () => void;
}

function BalanceRow({ balance, barScale, onPress }: BalanceRowProps): ReactNode {
  const styles = useStyles();
  const { category, actualPercent, targetPercent, status, isTemporarilyOver } = balance;
  const countText = formatCategoryBalance(balance);
  const statusText = formatBalanceStatus(balance);
  const isFlagged = status !== 'balanced';
  const hasExcessItems = status === 'over' && !isTemporarilyOver;
  const flagColor = hasExcessItems ? 'error' : 'textPrimary';
  return (
    <Touchable
      aria-label={joinLabelParts(countText, `${actualPercent}%`, statusText)}
      onPress={onPress}
      style={styles.row}
    >
      <View>
        <CategoryIllustration category={category} />
        {isFlagged && (
          <View style={[styles.flag, hasExcessItems && styles.excess]}>
            <Icon icon={status === 'over' ? ArrowUp : ArrowDown} size={13} color="textInverse" />
          </View>
        )}
      </View>
      <View style={styles.details}>
        <View style={styles.heading}>
          <AppText variant="smallStrong" style={styles.count}>
            {countText}
          </AppText>
          <AppText variant="small" color="textSecondary">{`${actualPercent}%`}</AppText>
          <Icon icon={ChevronRight} size={18} color="textSecondary" />
        </View>
        <View style={styles.track}>
          <View
            style={[
              styles.bar,
              hasExcessItems && styles.excess,
              { width: `${actualPercent * barScale}%` },
            ]}
          />
          {targetPercent > 0 && (
            <View style={[styles.targetMark, { left: `${targetPercent * barScale}%` }]} />
          )}
        </View>
        <AppText
          variant={isFlagged ? 'captionMedium' : 'caption'}
          color={isFlagged ? flagColor : 'textSecondary'}
        >
          {statusText}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  legend: { paddingTop: 10 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 12 },
  details: { flex: 1, gap: 6 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 4, marginRight: -4 },
  count: { flex: 1, marginRight: 6 },
  flag: {
    position: 'absolute',
    top: -7,
    left: -7,
    padding: 3,
    borderRadius: RADII.pill,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.textPrimary,
  },
  excess: { backgroundColor: colors.error },
  track: { height: 6, borderRadius: RADII.pill, backgroundColor: colors.border },
  bar: { height: 6, borderRadius: RADII.pill, backgroundColor: colors.accent },
  targetMark: {
    position: 'absolute',
    top: -4,
    width: 6,
    height: 14,
    marginLeft: -3,
    borderRadius: RADII.pill,
    borderWidth: 1.5,
    borderColor: colors.surface,
    backgroundColor: colors.textPrimary,
  },
}));
