import type { Item } from '../../domain/items/item';

/** The props of a sheet that acts on one item or on a selection. */
export interface ItemsSheetProps {
  items: readonly Item[];
  /** Called after the action is committed. Must unmount the sheet. */
  onFinish: () => void;
  onClose: () => void;
}
