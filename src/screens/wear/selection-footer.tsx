import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { AppText } from '../../components/app-text';
import { Button } from '../../components/controls/button';
import { ItemButtonRow } from '../../components/item-button-row';
import { FOOTER_PADDING } from '../../components/layout/screen';
import { createThemedStyles } from '../../components/theme/theme';
import { SCREEN_MARGIN } from '../../components/theme/tokens';
import { useHasCompactHeight } from '../../components/use-has-compact-height';
import { selectRecords } from '../../domain/wardrobe/records';
import { rankItemsWornTogether } from '../../domain/wear/wear-ranking';
import { wardrobeAtom } from '../../state/wardrobe-atoms';
import type { ItemSelectionProps } from './recent-item-picker';

const MAX_RELATED_ITEM_COUNT = 8;

interface SelectionFooterProps extends ItemSelectionProps {
  saveLabel: string;
  onSave: () => unknown;
}

/**
 * The selected items and the save button, under the items usually worn with them. Those have their
 * own row so that the grid never reorders between two taps.
 */
export function SelectionFooter({
  selectedItemIds,
  onItemToggle,
  saveLabel,
  onSave,
}: SelectionFooterProps): ReactNode {
  const styles = useStyles();
  const hasCompactHeight = useHasCompactHeight();
  const wardrobe = useAtomValue(wardrobeAtom);
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const selectedItems = selectRecords(wardrobe.items, selectedItemIds).reverse();
  const relatedItems = rankItemsWornTogether(wardrobe, selectedItems).slice(
    0,
    MAX_RELATED_ITEM_COUNT,
  );

  return (
    <>
      <View style={styles.divider} />
      {relatedItems.length > 0 && !isKeyboardVisible && (
        <View style={[styles.relatedItems, hasCompactHeight && styles.row]}>
          <AppText
            variant="captionMedium"
            color="accent"
            maxFontSizeMultiplier={1.2}
            style={styles.relatedLabel}
          >
            {hasCompactHeight ? 'Often\nworn with' : 'Often worn with'}
          </AppText>
          <ItemButtonRow
            items={relatedItems}
            action="add"
            thumbnailSize={hasCompactHeight ? 44 : 56}
            onItemPress={onItemToggle}
          />
        </View>
      )}
      <View style={styles.row}>
        {selectedItems.length === 0 ? (
          <AppText
            variant="small"
            color="textSecondary"
            maxFontSizeMultiplier={1.4}
            style={styles.hint}
          >
            Nothing picked yet
          </AppText>
        ) : (
          <ItemButtonRow
            items={selectedItems}
            action="remove"
            thumbnailSize={48}
            onItemPress={onItemToggle}
          />
        )}
        <Button
          label={saveLabel}
          isDisabled={selectedItems.length === 0}
          onPress={onSave}
          style={styles.saveButton}
        />
      </View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  divider: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: 1,
    backgroundColor: colors.border,
  },
  // The negative margins extend the background across the footer's padding.
  relatedItems: {
    marginTop: -FOOTER_PADDING,
    marginHorizontal: -SCREEN_MARGIN,
    marginBottom: 4,
    paddingLeft: SCREEN_MARGIN,
    paddingVertical: 8,
    gap: 4,
    backgroundColor: colors.accentBackground,
  },
  relatedLabel: { flexShrink: 0 },
  hint: { flexShrink: 1 },
  saveButton: { flexGrow: 1, minWidth: 140, maxWidth: '80%', marginLeft: 'auto' },
}));
