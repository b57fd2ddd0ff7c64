import { useState, type ReactNode } from 'react';

import { AppText } from '../../../components/app-text';
import { SingleChoiceField } from '../../../components/forms/choice-fields';
import { Sheet } from '../../../components/overlays/sheet';
import {
  assignField,
  IMPORT_FIELD_LABELS,
  IMPORT_FIELDS,
  type ColumnMapping,
  type ImportField,
} from '../../../domain/csv/mapping/import-field';
import type { Column } from '../../../domain/csv/table/table';
import { CardList } from '../card-list';
import { ColumnCard } from './column-card';
import { formatColumnTitle, formatExamples } from './column-texts';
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
        <Sheet title={formatColumnTitle(openColumn)} onClose={() => setOpenColumn(null)}>
          <AppText variant="small" color="textSecondary" numberOfLines={3}>
            {formatExamples(openColumn)}
          </AppText>
          <SingleChoiceField
            label="Import as"
            options={IMPORT_FIELDS}
            optionLabels={IMPORT_FIELD_LABELS}
            value={mapping[columns.indexOf(openColumn)] ?? null}
            onChange={(field) => handleFieldPress(openColumn, field)}
          />
        </Sheet>
      )}
    </>
  );
}
