import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionHeader } from '../../../components/layout/section-header';
import { TileGrid } from '../../../components/layout/tile-grid';
import { useColumnWidth } from '../../../components/layout/use-column-width';
import { GRID_GAP } from '../../../components/theme/tokens';
import { groupValues } from '../../../domain/collections/group-values';
import { splitIntoChunks } from '../../../domain/collections/split-into-chunks';
import { CATEGORY_LABELS } from '../../../domain/items/category';
import type { Template } from '../../../domain/templates/template';

const COLUMN_COUNT = 3;
const ESTIMATED_LABEL_HEIGHT = 40;

interface TemplateRow {
  id: string;
  /** Set on the first row of a category. */
  heading: string | null;
  templates: readonly Template[];
}

/** Groups by category in order of first appearance, so the best search match stays first. */
function createTemplateRows(templates: readonly Template[]): TemplateRow[] {
  const groups = groupValues(templates, (template) => template.category);
  return [...groups].flatMap(([category, group]) =>
    splitIntoChunks(group, COLUMN_COUNT).map((rowTemplates, rowIndex) => ({
      id: `${category}-${rowIndex}`,
      heading: rowIndex === 0 ? CATEGORY_LABELS[category] : null,
      templates: rowTemplates,
    })),
  );
}

interface TemplateGridProps {
  templates: readonly Template[];
  /** Its row is centered on mount. */
  initialTemplate?: Template;
  renderTile: (template: Template, size: number) => ReactNode;
}

/** A virtualized grid of templates under category headings. */
export function TemplateGrid({
  templates,
  initialTemplate,
  renderTile,
}: TemplateGridProps): ReactNode {
  const size = useColumnWidth(COLUMN_COUNT);
  const rows = createTemplateRows(templates);
  const initialRowIndex =
    initialTemplate && rows.findIndex((row) => row.templates.includes(initialTemplate));
  // Each cell is a whole row, so that a heading can span the columns.
  return (
    <TileGrid
      records={rows}
      initialIndex={initialRowIndex}
      columnCount={1}
      estimatedRowHeight={size + ESTIMATED_LABEL_HEIGHT}
      scrollResetKey={templates}
      renderTile={(row) => (
        <>
          {row.heading !== null && <SectionHeader title={row.heading} />}
          <View style={styles.row}>
            {row.templates.map((template, columnIndex) => (
              <View key={columnIndex}>{renderTile(template, size)}</View>
            ))}
          </View>
        </>
      )}
    />
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: GRID_GAP } });
