import { useState, type ReactNode } from 'react';

import { ItemThumbnail } from '../../../components/item-thumbnail';
import { ListRow } from '../../../components/layout/list-row';
import { FullScreenSheet } from '../../../components/overlays/full-screen-sheet';
import { changeTemplate } from '../../../domain/items/item-form-changes';
import { findItemTemplate } from '../../../domain/templates/item-traits';
import type { Template } from '../../../domain/templates/template';
import { TemplateBrowser } from '../../shared/templates/template-browser';
import { TemplateTile } from '../../shared/templates/template-tile';
import { useIllustrationFields } from './use-illustration-fields';
import type { ItemEditor } from './use-item-editor';

export function GarmentTypeField({ editor }: { editor: ItemEditor }): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const item = useIllustrationFields(editor.control);
  const selectedTemplate = findItemTemplate(item);

  function handleTemplatePress(template: Template): void {
    editor.updateValues((values) => changeTemplate(values, template));
    setIsSheetOpen(false);
  }

  return (
    <>
      <ListRow
        label="Garment type"
        description={selectedTemplate?.defaultName ?? 'Not chosen'}
        leading={<ItemThumbnail item={item} size={48} />}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <FullScreenSheet title="Garment type" onClose={() => setIsSheetOpen(false)}>
          <TemplateBrowser
            initialTemplate={selectedTemplate}
            renderTile={(template, size) => (
              <TemplateTile
                template={template}
                size={size}
                colorKey={item.colors[0]}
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
