import { useAtomValue } from 'jotai';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Button } from '../../../components/controls/button';
import { IconButton } from '../../../components/controls/icon-button';
import { SearchField } from '../../../components/controls/search-field';
import { TextButton } from '../../../components/controls/text-button';
import { BottomPanel } from '../../../components/layout/bottom-panel';
import { MeasuredFooter } from '../../../components/layout/footer-height';
import { HeadingGroup } from '../../../components/layout/heading-group';
import { NavigationHeader } from '../../../components/layout/navigation-header';
import { Screen } from '../../../components/layout/screen';
import { TileGrid } from '../../../components/layout/tile-grid';
import { SCREEN_MARGIN } from '../../../components/theme/tokens';
import { useBackButton } from '../../../components/use-back-button';
import { useHasCompactHeight } from '../../../components/use-has-compact-height';
import { countValues } from '../../../domain/collections/count-values';
import { listEntryColors, listOwnedColors } from '../../../domain/intake/quick-add';
import { CATEGORIES, type Category } from '../../../domain/items/category';
import { filterTemplatesByCategory } from '../../../domain/templates/filter-templates';
import { searchTemplates } from '../../../domain/templates/search-templates';
import type { Template } from '../../../domain/templates/template';
import { BASIC_TEMPLATE_IDS, TEMPLATES } from '../../../domain/templates/templates';
import { formatCount } from '../../../domain/text/format-count';
import { selectRecords } from '../../../domain/wardrobe/records';
import { itemsAtom } from '../../../state/wardrobe-atoms';
import { CategoryChips } from '../../shared/item-filter/category-chips';
import { NoMatchingTemplates } from '../../shared/templates/no-matching-templates';
import { TemplateTile } from '../../shared/templates/template-tile';
import { ColorCounter } from './color-counter';
import { useQuickAdd } from './use-quick-add';

const BASIC_TEMPLATES = selectRecords(TEMPLATES, BASIC_TEMPLATE_IDS);

function listTemplates(query: string | null, categories: readonly Category[]): readonly Template[] {
  if (query !== null) return searchTemplates(query);
  if (categories.length === 0) return BASIC_TEMPLATES;
  return filterTemplatesByCategory(TEMPLATES, categories);
}

export function QuickAddScreen(): ReactNode {
  const { entries, addEntry, removeEntry, saveEntries, canSave, discardSheet } = useQuickAdd();
  const items = useAtomValue(itemsAtom);
  const hasCompactHeight = useHasCompactHeight();
  // Null while the search field is closed.
  const [query, setQuery] = useState<string | null>(null);
  const [categories, setCategories] = useState<Category[]>([]);
  const [pressedTemplate, setPressedTemplate] = useState<Template>();
  const templates = listTemplates(query, categories);
  const selectedTemplate =
    templates.find((template) => template === pressedTemplate) ?? templates[0];
  useBackButton(query !== null, () => setQuery(null));

  function renderTile(template: Template, size: number): ReactNode {
    const colorKeys = listEntryColors(entries, template);
    return (
      <TemplateTile
        template={template}
        size={size}
        colorKey={colorKeys.at(-1) ?? 'white'}
        badgeCount={colorKeys.length}
        isSelected={template === selectedTemplate}
        onPress={() => {
          Keyboard.dismiss();
          setPressedTemplate(template);
        }}
      />
    );
  }

  return (
    <Screen>
      <NavigationHeader title="Quick add" backButton="close">
        {query === null && (
          <IconButton icon={Search} label="Search garments" onPress={() => setQuery('')} />
        )}
      </NavigationHeader>
      {query === null ? (
        <View style={styles.controls}>
          {!hasCompactHeight && (
            <View style={styles.introduction}>
              <HeadingGroup
                title="Tap what you own"
                titleVariant="title"
                subtitle="Pick the colors. Add photos whenever you like."
              />
            </View>
          )}
          <CategoryChips
            defaultLabel="Basics"
            options={CATEGORIES}
            values={categories}
            onChange={setCategories}
          />
        </View>
      ) : (
        <View style={[styles.controls, styles.searchRow]}>
          <SearchField
            label="Search garments"
            value={query}
            onChange={setQuery}
            autoFocus
            style={styles.searchField}
          />
          <TextButton label="Cancel" onPress={() => setQuery(null)} />
        </View>
      )}
      {templates.length > 0 ? (
        <TileGrid
          // LegendList sizes its cell pool for its initial data, so a longer list needs a remount.
          key={query === null ? categories.join() : 'search'}
          records={templates}
          columnCount={3}
          scrollResetKey={query}
          renderTile={renderTile}
        />
      ) : (
        <NoMatchingTemplates onClearSearch={() => setQuery('')} />
      )}
      <MeasuredFooter>
        <BottomPanel>
          {selectedTemplate && (
            <ColorCounter
              key={selectedTemplate.id}
              template={selectedTemplate}
              counts={countValues(listEntryColors(entries, selectedTemplate))}
              ownedColors={listOwnedColors(items, selectedTemplate)}
              onAdd={(colorKey) => addEntry({ template: selectedTemplate, colorKey })}
              onRemove={(colorKey) => removeEntry({ template: selectedTemplate, colorKey })}
            />
          )}
          <Button
            label={
              entries.length === 0 ? 'Add items' : `Add ${formatCount(entries.length, 'item')}`
            }
            isDisabled={!canSave}
            onPress={saveEntries}
            style={styles.saveButton}
          />
        </BottomPanel>
      </MeasuredFooter>
      {discardSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: 10, paddingTop: 4, paddingBottom: 10 },
  introduction: { paddingHorizontal: SCREEN_MARGIN },
  searchRow: { flexDirection: 'row', paddingHorizontal: SCREEN_MARGIN },
  searchField: { flex: 1 },
  saveButton: { marginTop: 10, marginHorizontal: SCREEN_MARGIN },
});
