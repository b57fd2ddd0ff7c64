import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsActive } from 'react-native-reorderable-list';

import { joinLabelParts } from '../../../components/accessibility-label';
import { AppText } from '../../../components/app-text';
import { CheckMark } from '../../../components/check-mark';
import { Touchable } from '../../../components/controls/touchable';
import { Icon } from '../../../components/icon';
import { ItemThumbnail } from '../../../components/item-thumbnail';
import { createThemedStyles } from '../../../components/theme/theme';
import { MIN_TOUCH_SIZE, SCREEN_MARGIN, SHADOWS } from '../../../components/theme/tokens';
import type { Item } from '../../../domain/items/item';
import type { PackingRow } from '../../../domain/packing/packing-list';
import { DragHandle } from './drag-handle';
import type { RowActions } from './use-row-actions';

interface ChecklistRowProps {
  row: PackingRow;
  item: Item | undefined;
  caption: string;
  /** While true, a press edits the row instead of checking it. */
  isEditing: boolean;
  actions: RowActions;
  onMenuPress: (row: PackingRow) => void;
}

export function ChecklistRow({
  row,
  item,
  caption,
  isEditing,
  actions,
  onMenuPress,
}: ChecklistRowProps): ReactNode {
  const styles = useStyles();
  const isDragged = useIsActive();
  const quantityText = row.qty > 1 ? `×${row.qty}` : '';
  const label = joinLabelParts(row.label, caption, quantityText);
  return (
    <View style={[styles.row, isDragged && styles.draggedRow]}>
      {!isDragged && <View style={styles.divider} />}
      {isEditing && (
        <Touchable
          aria-label={`Delete ${row.label}`}
          onPress={() => actions.deleteRow(row)}
          style={styles.deleteButton}
        >
          <Icon icon={CircleMinus} size={24} color="error" />
        </Touchable>
      )}
      <Touchable
        role={isEditing ? 'button' : 'checkbox'}
        aria-label={isEditing ? `Edit ${label}` : label}
        aria-checked={isEditing ? undefined : row.checked}
        onPress={() => (isEditing ? actions.editRow(row) : actions.toggleRow(row))}
        onLongPress={() => onMenuPress(row)}
        isRepeatable={!isEditing}
        style={[styles.content, !isEditing && styles.checkboxContent]}
      >
        {!isEditing && <CheckMark isChecked={row.checked} />}
        {item && <ItemThumbnail item={item} size={44} />}
        <View style={styles.text}>
          <AppText variant="bodyMedium" color={row.checked ? 'textSecondary' : 'textPrimary'}>
            {row.label}
          </AppText>
          {caption !== '' && (
            <AppText variant="caption" color="textSecondary">
              {caption}
            </AppText>
          )}
        </View>
        {quantityText !== '' && (
          <AppText variant="small" color="textSecondary">
            {quantityText}
          </AppText>
        )}
        {isEditing && <Icon icon={Pencil} size={16} color="textSecondary" />}
      </Touchable>
      <DragHandle label={`Options for ${row.label}`} onPress={() => onMenuPress(row)} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', paddingRight: 7, backgroundColor: colors.background },
  draggedRow: { backgroundColor: colors.surface, boxShadow: SHADOWS.draggedRow },
  divider: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    bottom: 0,
    height: 1,
    backgroundColor: colors.border,
  },
  deleteButton: { justifyContent: 'center', paddingLeft: SCREEN_MARGIN, paddingRight: 12 },
  content: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE + 10,
    paddingVertical: 8,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  checkboxContent: { paddingLeft: SCREEN_MARGIN },
  text: { flex: 1 },
}));
