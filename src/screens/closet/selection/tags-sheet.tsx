import { valibotResolver } from '@hookform/resolvers/valibot';
import { useState, type ReactNode } from 'react';
import { Controller, useForm, useFormState } from 'react-hook-form';
import * as v from 'valibot';

import { Button } from '../../../components/controls/button';
import { ItemThumbnailRow } from '../../../components/item-thumbnail-row';
import { DiscardSheet } from '../../../components/overlays/discard-sheet';
import { Sheet } from '../../../components/overlays/sheet';
import { listSharedTags } from '../../../domain/items/bulk-edit';
import { tagsFieldSchema } from '../../../domain/items/item-form';
import { useBulkEdit } from '../../shared/use-bulk-edit';
import { TagsField } from '../editor/tags-field';
import type { ItemsSheetProps } from '../items-sheet-props';

const tagsFormSchema = v.object({ tags: tagsFieldSchema });

/** Edits the tags that all of `items` share. A tag that only some of them have is kept. */
export function TagsSheet({ items, onFinish, onClose }: ItemsSheetProps): ReactNode {
  const commitEdit = useBulkEdit(items);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const sharedTags = listSharedTags(items);
  const { control, handleSubmit } = useForm({
    resolver: valibotResolver(tagsFormSchema),
    defaultValues: { tags: { addedTags: sharedTags, pendingText: '' } },
  });
  const { isDirty } = useFormState({ control });

  async function saveTags({ tags }: { tags: string[] }): Promise<void> {
    const addedTags = tags.filter((tag) => !sharedTags.includes(tag));
    const removedTags = sharedTags.filter((tag) => !tags.includes(tag));
    if (await commitEdit({ fieldName: 'tags', addedTags, removedTags })) onFinish();
  }

  if (isConfirmingDiscard) {
    return (
      <DiscardSheet
        message="These tags haven't been saved."
        onDiscard={onClose}
        onClose={() => setIsConfirmingDiscard(false)}
      />
    );
  }
  return (
    <Sheet title="Set tags" onClose={isDirty ? () => setIsConfirmingDiscard(true) : onClose}>
      <ItemThumbnailRow items={items} />
      <Controller
        control={control}
        name="tags"
        render={({ field: { value, onChange }, fieldState }) => (
          <TagsField value={value} onChange={onChange} errorMessage={fieldState.error?.message} />
        )}
      />
      <Button label="Save" onPress={() => handleSubmit(saveTags)()} />
    </Sheet>
  );
}
