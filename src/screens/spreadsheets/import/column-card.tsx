import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/app-text';
import { Touchable } from '../../../components/controls/touchable';
import { Icon } from '../../../components/icon';
import { Card } from '../../../components/layout/card';
import { createThemedStyles } from '../../../components/theme/theme';
import { MIN_TOUCH_SIZE, RADII } from '../../../components/theme/tokens';
import { IMPORT_FIELD_LABELS, type ImportField } from '../../../domain/csv/mapping/import-field';
import { formatColumnName, type Column } from '../../../domain/csv/table/table';
import { truncateText } from '../../../domain/text/truncate-text';

const EXAMPLE_COUNT = 4;
const MAX_EXAMPLE_LENGTH = 60;

export function formatExamples({ sampleValues }: Column): string {
  return [...new Set(sampleValues)]
    .slice(0, EXAMPLE_COUNT)
    .map((value) => truncateText(value, MAX_EXAMPLE_LENGTH).replace(/\s+/g, ' '))
    .join(' · ');
}

interface ColumnCardProps {
  column: Column;
  field: ImportField;
  onPress: () => void;
}

export function ColumnCard({ column, field, onPress }: ColumnCardProps): ReactNode {
  const styles = useStyles();
  const hasOwnField = field !== 'notes' && field !== 'ignored';
  const color = hasOwnField ? 'accent' : 'textPrimary';
  return (
    <Card style={styles.card}>
      <View style={styles.source}>
        <AppText variant="bodyMedium" numberOfLines={2}>
          {formatColumnName(column)}
        </AppText>
        <AppText variant="caption" color="textSecondary" numberOfLines={1}>
          {formatExamples(column)}
        </AppText>
      </View>
      <Touchable
        aria-label={`${formatColumnName(column)}: ${IMPORT_FIELD_LABELS[field]}`}
        accessibilityHint="Changes where this column goes"
        onPress={onPress}
        style={[styles.fieldButton, hasOwnField && styles.ownFieldButton]}
      >
        <AppText variant="smallStrong" color={color} maxFontSizeMultiplier={1.5}>
          {IMPORT_FIELD_LABELS[field]}
        </AppText>
        <Icon icon={ChevronDown} size={16} color={color} />
      </Touchable>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingVertical: 10,
    paddingRight: 10,
    gap: 8,
  },
  source: { flexGrow: 1, flexShrink: 1, flexBasis: 96 },
  fieldButton: {
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: 14,
    paddingRight: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    borderRadius: RADII.pill,
    backgroundColor: colors.controlBackground,
  },
  ownFieldButton: { backgroundColor: colors.accentBackground },
}));
