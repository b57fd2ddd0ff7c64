import { useAtomValue } from 'jotai';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import ReorderableList, {
  type ReorderableListCellAnimations,
  type ReorderableListReorderEvent,
} from 'react-native-reorderable-list';

import { EmptyState } from '../../../components/layout/empty-state';
import { SectionHeader } from '../../../components/layout/section-header';
import { useTheme } from '../../../components/theme/theme';
import { SCREEN_MARGIN } from '../../../components/theme/tokens';
import { useHasCompactHeight } from '../../../components/use-has-compact-height';
import { useHasLargeText } from '../../../components/use-has-large-text';
import { useListAnimations } from '../../../components/use-list-animations';
import { formatAvailabilityHint } from '../../../domain/items/format-item';
import type { Item } from '../../../domain/items/item';
import {
  createChecklistEntries,
  getDropPosition,
  isSectionEntry,
  type ChecklistEntry,
} from '../../../domain/packing/checklist-entries';
import { PACKING_SECTION_LABELS, type PackingRow } from '../../../domain/packing/packing-list';
import { itemsByIdAtom } from '../../../state/wardrobe-atoms';
import { PackingArtwork } from '../packing/packing-artwork';
import { ChecklistRow } from './checklist-row';
import type { RowActions } from './use-row-actions';

const DRAG_AREA_WIDTH = 80;

// Disables the library's scale and opacity animations, which ignore the speed setting.
const DRAGGED_CELL_STYLE: ReorderableListCellAnimations = {
  opacity: 1,
  transform: [],
};

interface ChecklistProps {
  rows: readonly PackingRow[];
  plannedDaysByItemId: ReadonlyMap<string, string>;
  /** True omits each item's current `availabilityStatus` from its caption. */
  isPast: boolean;
  header: ReactElement;
  isEditing: boolean;
  actions: RowActions;
  onEditingChange: (isEditing: boolean) => void;
  onMenuPress: (row: PackingRow) => void;
  onHeaderVisibilityChange: (isVisible: boolean) => void;
}

/** The pan covers only the drag handles, so it does not block the iOS back swipe. */
function createPanGesture(): PanGesture {
  // ReorderableList calls builder methods, but Gesture Handler 3 uses the name `PanGesture` for the
  // result of its hook API.
  return Gesture.Pan().hitSlop({ right: 0, width: DRAG_AREA_WIDTH }) as unknown as PanGesture;
}

function getEntryKey(entry: ChecklistEntry): string {
  return isSectionEntry(entry) ? entry : entry.id;
}

export function Checklist({
  rows,
  plannedDaysByItemId,
  isPast,
  header,
  isEditing,
  actions,
  onEditingChange,
  onMenuPress,
  onHeaderVisibilityChange,
}: ChecklistProps): ReactNode {
  const { animationDuration } = useTheme();
  const { layout } = useListAnimations();
  const hasLargeText = useHasLargeText();
  const itemsById = useAtomValue(itemsByIdAtom);
  const entries = createChecklistEntries(rows);
  // A drop re-renders every cell, which resets the translation of a heading that kept its index.
  const [dropCount, setDropCount] = useState(0);
  const [panGesture] = useState(createPanGesture);

  function handleReorder({ from, to }: ReorderableListReorderEvent): void {
    setDropCount(dropCount + 1);
    const entry = entries[from];
    if (entry && !isSectionEntry(entry)) actions.moveRow(entry, getDropPosition(entries, from, to));
  }

  function formatItemCaption(row: PackingRow, { id, name, availabilityStatus }: Item): string {
    return [
      name === row.label ? undefined : name,
      isPast ? undefined : formatAvailabilityHint(availabilityStatus),
      plannedDaysByItemId.get(id),
    ]
      .filter((part) => part !== undefined)
      .join(' · ');
  }

  function renderEntry({ item: entry }: { item: ChecklistEntry }): ReactElement {
    if (isSectionEntry(entry)) {
      const action = {
        label: 'Edit',
        accessibilityLabel: `Edit ${entry}`,
        onPress: () => onEditingChange(true),
      };
      return (
        <View style={[styles.sectionHeader, !hasLargeText && styles.narrowActionInset]}>
          <SectionHeader
            title={PACKING_SECTION_LABELS[entry]}
            action={isEditing ? undefined : action}
          />
        </View>
      );
    }
    const item = entry.itemId === null ? undefined : itemsById.get(entry.itemId);
    return (
      <ChecklistRow
        row={entry}
        item={item}
        caption={item ? formatItemCaption(entry, item) : ''}
        isEditing={isEditing}
        actions={actions}
        onMenuPress={onMenuPress}
      />
    );
  }

  return (
    <ReorderableList
      data={entries}
      extraData={dropCount}
      strictMode
      shouldUpdateActiveItem
      keyExtractor={getEntryKey}
      renderItem={renderEntry}
      onReorder={handleReorder}
      panGesture={panGesture}
      animationDuration={animationDuration}
      cellAnimations={DRAGGED_CELL_STYLE}
      itemLayoutAnimation={layout}
      onViewableItemsChanged={({ viewableItems }) =>
        onHeaderVisibilityChange((viewableItems[0]?.index ?? 0) === 0)
      }
      ListHeaderComponent={header}
      ListEmptyComponent={EmptyChecklist}
      contentContainerStyle={styles.content}
    />
  );
}

function EmptyChecklist(): ReactNode {
  const hasCompactHeight = useHasCompactHeight();
  return (
    <View style={styles.emptyState}>
      <EmptyState
        artwork={<PackingArtwork size={hasCompactHeight ? 96 : 160} />}
        title="Nothing to pack yet"
        message="Add clothes from your closet, or type a row of your own."
      />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: 64 },
  sectionHeader: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 12 },
  // Aligns a label that is narrower than its touch target with the screen margin.
  narrowActionInset: { paddingRight: 12 },
  emptyState: { flexGrow: 1, padding: SCREEN_MARGIN },
});
