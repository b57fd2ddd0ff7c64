import type { Category } from '../items/category';
import type { Template } from './template';

/** An empty `categories` matches every template. */
export function filterTemplatesByCategory(
  templates: readonly Template[],
  categories: readonly Category[],
): Template[] {
  return templates.filter(
    ({ category }) => categories.length === 0 || categories.includes(category),
  );
}
