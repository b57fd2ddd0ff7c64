import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { joinLabelParts } from '../../../components/accessibility-label';
import { AppText } from '../../../components/app-text';
import { Touchable } from '../../../components/controls/touchable';
import { FlatLay } from '../../../components/flat-lay';
import { Icon } from '../../../components/icon';
import { Card } from '../../../components/layout/card';
import { useIsNarrowWindow } from '../../../components/use-is-narrow-window';
import type { RecordContents } from '../../../domain/wear/day-summary';
import { useRecordSummary } from './use-record-summary';

interface RecordSummaryCardProps {
  record: RecordContents;
  caption: string;
  /** Defaults to the title of `record`. */
  title?: string;
  onPress: () => void;
  /** Buttons that replace the chevron. */
  children?: ReactNode;
}

/** One wear entry or plan in a row: a small flat lay, `caption` and a title. */
export function RecordSummaryCard({
  record,
  caption,
  title: customTitle,
  onPress,
  children,
}: RecordSummaryCardProps): ReactNode {
  const { items, title: recordTitle } = useRecordSummary(record);
  const title = customTitle ?? recordTitle;
  const flatLayWidth = useIsNarrowWindow() ? 48 : 60;
  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={joinLabelParts(caption, title)}
        onPress={onPress}
        style={styles.summary}
      >
        <FlatLay items={items} width={flatLayWidth} isSummary />
        <View style={styles.text}>
          <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3}>
            {caption}
          </AppText>
          <AppText variant="bodyMedium" numberOfLines={2} maxFontSizeMultiplier={1.3}>
            {title}
          </AppText>
        </View>
        {children === undefined && <Icon icon={ChevronRight} />}
      </Touchable>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 8, paddingRight: 10, gap: 2, flexDirection: 'row', alignItems: 'center' },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10 },
  text: { flex: 1 },
});
