import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/app-text';
import { Touchable } from '../../../components/controls/touchable';
import { Icon } from '../../../components/icon';
import { ListCard } from '../../../components/layout/card';
import { SectionHeader } from '../../../components/layout/headers';
import { createThemedStyles } from '../../../components/theme/theme';
import { RADII } from '../../../components/theme/tokens';
import {
  TOLERANCE_PERCENT,
  type BalanceStatus,
  type CategoryBalance,
} from '../../../domain/capsules/capsule-balance';
import { formatCategoryBalance } from '../../../domain/capsules/format-capsule';
import type { Category } from '../../../domain/items/category';
import { CategoryIllustration } from './category-illustration';

const STATUS_LABELS: Record<BalanceStatus, string> = {
  over: 'Over',
  under: 'Under',
  balanced: 'On target',
};

const LEGEND_TEXT = `Each bar is a share of the pieces so far, and the mark is its target. More than ${TOLERANCE_PERCENT} percentage points away counts as over or under.`;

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
  const { category, actualPercent, targetPercent, status } = balance;
  const countText = formatCategoryBalance(balance);
  const shareText = `${actualPercent}% now · ${targetPercent}% target`;
  return (
    <Touchable
      aria-label={`${countText}, ${shareText}, ${STATUS_LABELS[status]}`}
      onPress={onPress}
      style={styles.row}
    >
      <CategoryIllustration category={category} />
      <View style={styles.details}>
        <View style={styles.heading}>
          <View style={styles.text}>
            <AppText variant="smallStrong">{countText}</AppText>
            <AppText variant="caption" color="textSecondary">
              {shareText}
            </AppText>
          </View>
          {status !== 'balanced' && <StatusBadge balance={balance} />}
        </View>
        <View style={styles.track}>
          <View style={[styles.bar, { width: `${actualPercent * barScale}%` }]} />
          <View style={[styles.targetMark, { left: `${targetPercent * barScale}%` }]} />
        </View>
      </View>
      <Icon icon={ChevronRight} size={18} color="textSecondary" />
    </Touchable>
  );
}

function StatusBadge({ balance }: { balance: CategoryBalance }): ReactNode {
  const styles = useStyles();
  const { status, itemCount, targetItemCount } = balance;
  const isOver = status === 'over';
  // A high share within `targetItemCount` needs no action: it falls as the capsule fills.
  const hasExcessItems = isOver && itemCount > targetItemCount;
  const color = hasExcessItems ? 'error' : 'textPrimary';
  return (
    <View style={[styles.badge, hasExcessItems && styles.excessBadge]}>
      <Icon icon={isOver ? ArrowUp : ArrowDown} size={13} color={color} />
      <AppText variant="captionMedium" color={color}>
        {STATUS_LABELS[status]}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  legend: { paddingTop: 10 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 12 },
  details: { flex: 1, gap: 7, paddingBottom: 3 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 4,
  },
  text: { flexShrink: 1 },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingVertical: 3,
    paddingLeft: 6,
    paddingRight: 9,
    borderRadius: RADII.pill,
    backgroundColor: colors.imageBackground,
  },
  excessBadge: { backgroundColor: colors.errorBackground },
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
