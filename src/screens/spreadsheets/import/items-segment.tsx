import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/icon';
import { ItemTile } from '../../../components/item-tile';
import { Banner } from '../../../components/layout/banner';
import { NoResultsState } from '../../../components/layout/no-results-state';
import { TileGrid } from '../../../components/layout/tile-grid';
import { createThemedStyles } from '../../../components/theme/theme';
import { RADII } from '../../../components/theme/tokens';
import type { ImportPreview, PreviewItem } from '../../../domain/csv/conversion/convert-table';
import { groupWarningsByRow } from '../../../domain/csv/conversion/group-warnings';
import { hasUnresolvedFormat } from '../../../domain/csv/mapping/value-formats';
import { CATEGORY_LABELS } from '../../../domain/items/category';
import { formatAvailabilityHint } from '../../../domain/items/format-item';
import { formatCount } from '../../../domain/text/format-count';
import { PreviewItemSheet } from './preview-item-sheet';
import { SegmentHeader } from './segment-header';

interface ItemsSegmentProps {
  preview: ImportPreview;
  excludedItemIds: readonly string[];
  onToggleItem: (id: string) => void;
  onShowColumns: () => void;
  onShowWarnings: () => void;
  /** Shown above the grid. */
  children: ReactNode;
}

export function ItemsSegment({
  preview,
  excludedItemIds,
  onToggleItem,
  onShowColumns,
  onShowWarnings,
  children,
}: ItemsSegmentProps): ReactNode {
  const styles = useStyles();
  const [openItem, setOpenItem] = useState<PreviewItem | null>(null);
  const { items } = preview;
  // An unanswered format question causes a warning for each of its values.
  const warnings = hasUnresolvedFormat(preview.formats) ? [] : preview.warnings;
  const messagesByRow = groupWarningsByRow(warnings);

  if (items.length === 0) {
    return (
      <NoResultsState
        title="No items found"
        message="Choose the column that holds the names, or see Warnings for why each row was skipped."
        action={{ label: 'Show columns', onPress: onShowColumns }}
      />
    );
  }

  function renderTile(item: PreviewItem, size: number): ReactNode {
    const { availabilityStatus, category } = item.fields;
    const isExcluded = excludedItemIds.includes(item.id);
    const hasWarning = messagesByRow.has(item.rowNumber);
    return (
      <ItemTile
        item={item.fields}
        size={size}
        caption={
          isExcluded
            ? 'Left out'
            : (formatAvailabilityHint(availabilityStatus) ?? CATEGORY_LABELS[category])
        }
        badgeLabel={hasWarning ? 'has a warning' : undefined}
        onPress={() => setOpenItem(item)}
      >
        {hasWarning && (
          <View style={styles.warningBadge}>
            <Icon icon={CircleAlert} size={16} color="error" />
          </View>
        )}
        {isExcluded && <View style={[StyleSheet.absoluteFill, styles.exclusionOverlay]} />}
      </ItemTile>
    );
  }

  const header = (
    <SegmentHeader
      title={`${formatCount(items.length, 'item')} found`}
      subtitle="Tap one to see its details or leave it out."
    >
      {children}
      {warnings.length > 0 && (
        <Banner
          icon={CircleAlert}
          tone="error"
          message={`${formatCount(warnings.length, 'thing')} to check`}
          action={{
            label: 'Review',
            accessibilityLabel: 'Review warnings',
            onPress: onShowWarnings,
          }}
        />
      )}
    </SegmentHeader>
  );

  return (
    <>
      <TileGrid records={items} columnCount={3} renderTile={renderTile} header={header} />
      {openItem && (
        <PreviewItemSheet
          item={openItem}
          warningMessages={messagesByRow.get(openItem.rowNumber) ?? []}
          isIncluded={!excludedItemIds.includes(openItem.id)}
          onToggle={() => {
            onToggleItem(openItem.id);
            setOpenItem(null);
          }}
          onClose={() => setOpenItem(null)}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  warningBadge: {
    position: 'absolute',
    top: 6,
    right: 6,
    padding: 4,
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
  },
  exclusionOverlay: { opacity: 0.72, backgroundColor: colors.background },
}));
