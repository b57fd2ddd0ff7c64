import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { ItemThumbnail } from '../../../components/item-thumbnail';
import { ListRow } from '../../../components/layout/list-row';
import { FullScreenSheet } from '../../../components/overlays/full-screen-sheet';
import { BLANK_ITEM_FIELDS } from '../../../domain/items/item';
import { changeTemplate } from '../../../domain/items/item-form-changes';
import { findItemTemplate } from '../../../domain/templates/item-traits';
import type { Template } from '../../../domain/templates/template';
import { TemplateBrowser } from '../../shared/templates/template-browser';
import { TemplateTile } from '../../shared/templates/template-tile';
import type { ItemEditor } from './use-item-editor';

export function GarmentTypeField({ editor }: { editor: ItemEditor }): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [templateId, category, colors, pattern] = useWatch({
    control: editor.control,
    name: ['templateId', 'category', 'colors', 'pattern'],
  });
  const selectedTemplate = findItemTemplate({ templateId, category });

  function handleTemplatePress(template: Template): void {
    editor.updateValues((values) => changeTemplate(values, template));
    setIsSheetOpen(false);
  }

  return (
    <>
      <ListRow
        label="Garment type"
        description={selectedTemplate?.defaultName ?? 'Not chosen'}
        leading={
          <ItemThumbnail
            item={{ ...BLANK_ITEM_FIELDS, templateId, category, colors, pattern }}
            size={48}
          />
        }
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <FullScreenSheet title="Garment type" onClose={() => setIsSheetOpen(false)}>
          <TemplateBrowser
            initialCategory={selectedTemplate?.category}
            renderTile={(template, size) => (
              <TemplateTile
                template={template}
                size={size}
                colorKey={colors[0]}
                isSelected={template === selectedTemplate}
                onPress={() => handleTemplatePress(template)}
              />
            )}
          />
        </FullScreenSheet>
      )}
    </>
  );
}
