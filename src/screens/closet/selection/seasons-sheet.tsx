import { useState, type ReactNode } from 'react';

import { Button } from '../../../components/controls/button';
import { MultipleChoiceField } from '../../../components/forms/choice-fields';
import { ItemThumbnailRow } from '../../../components/item-thumbnail-row';
import { Sheet } from '../../../components/overlays/sheet';
import { SEASON_LABELS, SEASONS } from '../../../domain/dates/season';
import { useBulkEdit } from '../../shared/use-bulk-edit';
import type { ItemsSheetProps } from '../items-sheet-props';

export function SeasonsSheet({ items, onFinish, onClose }: ItemsSheetProps): ReactNode {
  const commitEdit = useBulkEdit(items);
  const [seasons, setSeasons] = useState(() =>
    SEASONS.filter((season) => items.every((item) => item.seasons.includes(season))),
  );

  async function handleSavePress(): Promise<void> {
    if (await commitEdit({ fieldName: 'seasons', value: seasons })) onFinish();
  }

  return (
    <Sheet title="Set seasons" onClose={onClose}>
      <ItemThumbnailRow items={items} />
      <MultipleChoiceField
        label="Seasons"
        hint="Replaces the current seasons. Choose none for all year."
        options={SEASONS}
        optionLabels={SEASON_LABELS}
        values={seasons}
        onChange={setSeasons}
      />
      <Button label="Save" onPress={handleSavePress} />
    </Sheet>
  );
}
