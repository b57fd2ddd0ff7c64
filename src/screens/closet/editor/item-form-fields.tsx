import { useAtomValue } from 'jotai';
import Heart from 'lucide-react-native/icons/heart';
import { useRef, type ReactNode } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import {
  ControlledMultipleChoiceField,
  ControlledSingleChoiceField,
  ControlledSwitchRow,
} from '../../../components/forms/controlled-choice-fields';
import { ControlledTextField } from '../../../components/forms/text-field';
import { ListCard } from '../../../components/layout/card';
import { ScreenScrollView } from '../../../components/layout/screen';
import { useTheme } from '../../../components/theme/theme';
import { SEASON_LABELS, SEASONS } from '../../../domain/dates/season';
import { CATEGORIES, CATEGORY_LABELS } from '../../../domain/items/category';
import type { Item } from '../../../domain/items/item';
import { listBrands, listMaterialSuggestions } from '../../../domain/items/item-values';
import { itemsAtom } from '../../../state/wardrobe-atoms';
import { GarmentTypeField } from './garment-type-field';
import { ItemColorsField } from './item-colors-field';
import { MoreDetailsSection } from './more-details-section';
import { NameField } from './name-field';
import { PhotoField } from './photo-field';
import { SuggestedTextField } from './suggested-text-field';
import type { ItemEditor } from './use-item-editor';

interface ItemFormFieldsProps {
  editor: ItemEditor;
  /** Absent for a new item. */
  savedItem?: Item;
  /** Content below the last field. */
  children?: ReactNode;
}

/** The scrolling body of the item editor. */
export function ItemFormFields({ editor, savedItem, children }: ItemFormFieldsProps): ReactNode {
  const items = useAtomValue(itemsAtom);
  const { animationDuration } = useTheme();
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const { control } = editor;

  function scrollToOffset(offsetY: number): void {
    scrollViewRef.current?.scrollTo({ y: offsetY, animated: animationDuration > 0 });
  }

  return (
    <ScreenScrollView ref={scrollViewRef}>
      <PhotoField editor={editor} />
      <NameField control={control} />
      <ItemColorsField editor={editor} savedItem={savedItem} />
      <ListCard>
        <GarmentTypeField editor={editor} />
      </ListCard>
      <ControlledSingleChoiceField
        control={control}
        name="category"
        label="Category"
        options={CATEGORIES}
        optionLabels={CATEGORY_LABELS}
      />
      <ControlledMultipleChoiceField
        control={control}
        name="seasons"
        label="Seasons"
        hint="Choose none for all year"
        options={SEASONS}
        optionLabels={SEASON_LABELS}
      />
      <SuggestedTextField
        control={control}
        name="material"
        label="Material"
        usedValues={listMaterialSuggestions(items)}
      />
      <SuggestedTextField
        control={control}
        name="brand"
        label="Brand"
        usedValues={listBrands(items)}
      />
      <ControlledTextField
        control={control}
        name="notes"
        label="Notes"
        placeholder="Fit, care, what it goes with"
        multiline
      />
      <ListCard>
        <ControlledSwitchRow control={control} name="favorite" icon={Heart} label="Favorite" />
      </ListCard>
      <MoreDetailsSection control={control} onExpand={scrollToOffset} />
      {children}
      {editor.discardSheet}
    </ScreenScrollView>
  );
}
