import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/app-text';
import { Chip, ChipGroup } from '../../../components/controls/chip';
import { Sheet } from '../../../components/overlays/sheet';
import {
  assignField,
  IMPORT_FIELD_LABELS,
  IMPORT_FIELDS,
  type ColumnMapping,
  type ImportField,
} from '../../../domain/csv/mapping/import-field';
import { formatColumnName, type Column } from '../../../domain/csv/table/table';
import { CardList } from '../card-list';
import { ColumnCard, formatExamples } from './column-card';
import { SegmentHeader } from './segment-header';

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
        renderCard={(column, columnIndex) => (
          <ColumnCard
            column={column}
            field={mapping[columnIndex] ?? 'notes'}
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
