import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/app-text';
import { Button } from '../../../components/controls/button';
import { Touchable } from '../../../components/controls/touchable';
import { FlatLay } from '../../../components/flat-lay';
import { Icon } from '../../../components/icon';
import { Card } from '../../../components/layout/card';
import type { WearEntry } from '../../../domain/wear/wear-entry';
import { useRecordSummary } from './use-record-summary';

interface WearSummaryCardProps {
  record: WearEntry;
  caption: string;
  /** Shown at the end of the row. */
  children: ReactNode;
}

function WearSummaryCard({ record, caption, children }: WearSummaryCardProps): ReactNode {
  const { items, title } = useRecordSummary(record);
  return (
    <Card style={styles.card}>
      <FlatLay items={items} width={68} height={72} isSummary />
      <View style={styles.text}>
        <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3}>
          {caption}
        </AppText>
        <AppText variant="bodyMedium" numberOfLines={2} maxFontSizeMultiplier={1.3}>
          {title}
        </AppText>
      </View>
      {children}
    </Card>
  );
}

interface LoggedWearCardProps extends Omit<WearSummaryCardProps, 'children'> {
  onPress: () => void;
}

export function LoggedWearCard({ record, caption, onPress }: LoggedWearCardProps): ReactNode {
  const { title } = useRecordSummary(record);
  return (
    <Touchable aria-label={`${caption}, ${title}`} onPress={onPress}>
      <WearSummaryCard record={record} caption={caption}>
        <Icon icon={ChevronRight} />
      </WearSummaryCard>
    </Touchable>
  );
}

interface DuePlanCardProps extends Omit<WearSummaryCardProps, 'children'> {
  onConfirm: () => unknown;
}

/** A plan whose `date` is today or earlier, with the button that confirms it. */
export function DuePlanCard({ onConfirm, ...cardProps }: DuePlanCardProps): ReactNode {
  return (
    <WearSummaryCard {...cardProps}>
      <Button label="Wore it" isCompact onPress={onConfirm} />
    </WearSummaryCard>
  );
}

const styles = StyleSheet.create({
  card: { padding: 10, paddingRight: 14, flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1, gap: 2 },
});
