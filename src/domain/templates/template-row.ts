import { SEASON_PRESETS } from '../dates/season';
import type { Category } from '../items/category';
import type { Template } from './template';

/** The table form of a `Template`, used by the files in catalog/. */
type TemplateRow = [
  id: Template['id'],
  defaultName: Template['defaultName'],
  illustrationId: Template['illustrationId'],
  outfitSlot: Template['outfitSlot'],
  warmthLevel: Template['warmthLevel'],
  formalityLevel: Template['formalityLevel'],
  seasonPreset: keyof typeof SEASON_PRESETS,
  displayColor: Template['displayColor'],
  synonyms: Template['synonyms'],
  defaultPattern?: Template['defaultPattern'],
];

/** Matches a name that keeps its capital in a sentence: a letter shape or a proper noun. */
const CAPITALIZED_NAME_PATTERN = /^([A-Z]-|Breton|Chelsea|Hawaiian|Henley|Mary Jane|Oxford)/;

/** Matches "Jeans" and "Sunglasses", but not "Midi dress". */
const PLURAL_NAME_PATTERN = /[^s]s$/;

function formatInlineName(name: string): string {
  return CAPITALIZED_NAME_PATTERN.test(name) ? name : name.charAt(0).toLowerCase() + name.slice(1);
}

function createTemplate(category: Category, row: TemplateRow): Template {
  const [
    id,
    defaultName,
    illustrationId,
    outfitSlot,
    warmthLevel,
    formalityLevel,
    seasonPreset,
    displayColor,
    synonyms,
    defaultPattern = 'solid',
  ] = row;
  return {
    id,
    defaultName,
    inlineName: formatInlineName(defaultName),
    isPlural: PLURAL_NAME_PATTERN.test(defaultName),
    synonyms,
    category,
    defaultSeasons: SEASON_PRESETS[seasonPreset],
    defaultPattern,
    displayColor,
    illustrationId,
    outfitSlot,
    warmthLevel,
    formalityLevel,
  };
}

export function createTemplates(category: Category, rows: readonly TemplateRow[]): Template[] {
  return rows.map((row) => createTemplate(category, row));
}
