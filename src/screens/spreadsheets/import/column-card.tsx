import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { joinLabelParts } from '../../../components/accessibility-label';
import { AppText } from '../../../components/app-text';
import { Touchable } from '../../../components/controls/touchable';
import { Icon } from '../../../components/icon';
import { Card } from '../../../components/layout/card';
import { createThemedStyles } from '../../../components/theme/theme';
import { RADII } from '../../../components/theme/tokens';
import { IMPORT_FIELD_LABELS, type ImportField } from '../../../domain/csv/mapping/import-field';
import type { Column } from '../../../domain/csv/table/table';
import { formatColumnTitle, formatExamples } from './column-texts';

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
    <Touchable
      aria-label={joinLabelParts(
        `${formatColumnTitle(column)}: ${IMPORT_FIELD_LABELS[field]}`,
        formatExamples(column),
      )}
      accessibilityHint="Changes where this column goes"
      onPress={onPress}
    >
      <Card style={styles.card}>
        <View style={styles.header}>
          <AppText variant="bodyMedium" numberOfLines={2} style={styles.columnName}>
            {formatColumnTitle(column)}
          </AppText>
          <View style={[styles.field, hasOwnField && styles.ownField]}>
            <AppText variant="smallStrong" color={color} maxFontSizeMultiplier={1.5}>
              {IMPORT_FIELD_LABELS[field]}
            </AppText>
            <Icon icon={ChevronDown} size={16} color={color} />
          </View>
        </View>
        <AppText variant="caption" color="textSecondary" numberOfLines={1}>
          {formatExamples(column)}
        </AppText>
      </Card>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { paddingTop: 10, paddingBottom: 12, paddingRight: 10, gap: 2 },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 4 },
  columnName: { flexGrow: 1, flexShrink: 1, flexBasis: 96 },
  field: {
    paddingVertical: 5,
    paddingLeft: 12,
    paddingRight: 8,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    borderRadius: RADII.pill,
    backgroundColor: colors.controlBackground,
  },
  ownField: { backgroundColor: colors.accentBackground },
}));
