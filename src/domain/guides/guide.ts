import type { ColorKey } from '../colors/palette';
import type { IllustrationId } from '../illustrations/illustrations';
import type { Pattern } from '../items/item-attributes';
import type { GuideId, GuideTopic } from './guide-topics';

export type GuideGarment = readonly [
  illustrationId: IllustrationId,
  colorKey: ColorKey,
  pattern?: Pattern,
  patternColorKey?: ColorKey,
];

export type GuideDefinition = readonly [term: string, definition: string];

export type GuideBlock =
  | { type: 'heading' | 'paragraph' | 'tip'; text: string }
  | { type: 'steps' | 'checklist'; entries: readonly string[] }
  | { type: 'definitions'; entries: readonly GuideDefinition[] }
  | { type: 'swatches'; caption: string; colors: readonly ColorKey[] }
  | { type: 'garments'; caption: string; garments: readonly GuideGarment[] }
  | { type: 'careSymbols'; caption: string };

export interface GuideContent {
  title: string;
  summary: string;
  coverGarment: GuideGarment;
  blocks: readonly GuideBlock[];
}

export interface Guide extends GuideContent {
  id: GuideId;
  topic: GuideTopic;
}
