import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SearchField } from '../../../components/controls/search-field';
import { SCREEN_MARGIN } from '../../../components/theme/tokens';
import { CATEGORIES } from '../../../domain/items/category';
import { filterTemplatesByCategory } from '../../../domain/templates/filter-templates';
import { searchTemplates } from '../../../domain/templates/search-templates';
import type { Template } from '../../../domain/templates/template';
import { CategoryChips } from '../item-filter/category-chips';
import { NoMatchingTemplates } from './no-matching-templates';
import { TemplateGrid } from './template-grid';

interface TemplateBrowserProps {
  /** The browser opens in its category, with its row in view. */
  initialTemplate?: Template;
  /** Focuses the search field on mount. */
  autoFocus?: boolean;
  onQueryChange?: (query: string) => void;
  renderTile: (template: Template, size: number) => ReactNode;
}

/** Search and category chips above the template grid. It fills a parent that has no side padding. */
export function TemplateBrowser({
  initialTemplate,
  autoFocus,
  onQueryChange,
  renderTile,
}: TemplateBrowserProps): ReactNode {
  const [query, setQuery] = useState('');
  const [categories, setCategories] = useState(initialTemplate ? [initialTemplate.category] : []);
  const templates = filterTemplatesByCategory(searchTemplates(query), categories);

  function handleQueryChange(newQuery: string): void {
    setQuery(newQuery);
    setCategories([]);
    onQueryChange?.(newQuery);
  }

  return (
    <>
      <View style={styles.controls}>
        <SearchField
          label="Search garments"
          value={query}
          onChange={handleQueryChange}
          autoFocus={autoFocus}
          style={styles.searchField}
        />
        <CategoryChips options={CATEGORIES} values={categories} onChange={setCategories} />
      </View>
      {templates.length > 0 ? (
        <TemplateGrid
          templates={templates}
          initialTemplate={initialTemplate}
          renderTile={renderTile}
        />
      ) : (
        <NoMatchingTemplates onClearSearch={() => handleQueryChange('')} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  controls: { gap: 10, paddingBottom: 8 },
  searchField: { marginHorizontal: SCREEN_MARGIN },
});
