import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/app-text';
import { Chip, ChipGroup } from '../../../components/controls/chip';
import { Touchable } from '../../../components/controls/touchable';
import { Icon } from '../../../components/icon';
import { Card } from '../../../components/layout/card';
import { Sheet } from '../../../components/overlays/sheet';
import { createThemedStyles } from '../../../components/theme/theme';
import { MIN_TOUCH_SIZE, RADII } from '../../../components/theme/tokens';
import {
  assignField,
  IMPORT_FIELD_LABELS,
  IMPORT_FIELDS,
  type ColumnMapping,
  type ImportField,
} from '../../../domain/csv/mapping/import-field';
import { formatColumnName, type Column } from '../../../domain/csv/table/table';
import { truncateText } from '../../../domain/text/truncate-text';
import { CardList } from '../card-list';
import { SegmentHeader } from './segment-header';

const EXAMPLE_COUNT = 4;
const MAX_EXAMPLE_LENGTH = 60;

function formatExamples({ sampleValues }: Column): string {
  return [...new Set(sampleValues)]
    .slice(0, EXAMPLE_COUNT)
    .map((value) => truncateText(value, MAX_EXAMPLE_LENGTH).replace(/\s+/g, ' '))
    .join(' · ');
}

interface ColumnsSegmentProps {
  columns: readonly Column[];
  mapping: ColumnMapping;
  onChange: (mapping: ColumnMapping) => void;
}

export function ColumnsSegment({ columns, mapping, onChange }: ColumnsSegmentProps): ReactNode {
  const [openColumn, setOpenColumn] = useState<Column | null>(null);

  function handleFieldPress(column: Column, field: ImportField): void {
    onChange(assignField(mapping, columns.indexOf(column), field));
    setOpenColumn(null);
  }

  return (
    <>
      <CardList
        entries={columns}
        getKey={(column) => String(column.index)}
        renderCard={(column, position) => (
          <ColumnCard
            column={column}
            field={mapping[position] ?? 'notes'}
            onPress={() => setOpenColumn(column)}
          />
        )}
        header={
          <SegmentHeader
            title="Where each column goes"
            subtitle="Anything that fits nowhere else is kept in the notes."
          />
        }
      />
      {openColumn && (
        <Sheet title={formatColumnName(openColumn)} onClose={() => setOpenColumn(null)}>
          <AppText color="textSecondary" numberOfLines={2}>
            {formatExamples(openColumn)}
          </AppText>
          <View role="radiogroup" aria-label="Import as">
            <ChipGroup>
              {IMPORT_FIELDS.map((field) => (
                <Chip
                  key={field}
                  role="radio"
                  label={IMPORT_FIELD_LABELS[field]}
                  isSelected={field === mapping[columns.indexOf(openColumn)]}
                  onPress={() => handleFieldPress(openColumn, field)}
                />
              ))}
            </ChipGroup>
          </View>
        </Sheet>
      )}
    </>
  );
}

interface ColumnCardProps {
  column: Column;
  field: ImportField;
  onPress: () => void;
}

function ColumnCard({ column, field, onPress }: ColumnCardProps): ReactNode {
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
