import { formatColumnName, type Column } from '../../../domain/csv/table/table';
import { truncateText } from '../../../domain/text/truncate-text';

const EXAMPLE_COUNT = 4;
const MAX_EXCERPT_LENGTH = 60;

function formatExcerpt(text: string): string {
  const excerpt = truncateText(text, MAX_EXCERPT_LENGTH).replace(/\s+/g, ' ');
  return text.length > MAX_EXCERPT_LENGTH ? `${excerpt}…` : excerpt;
}

export function formatColumnTitle(column: Column): string {
  return formatExcerpt(formatColumnName(column));
}

export function formatExamples({ sampleValues }: Column): string {
  return [...new Set(sampleValues)].slice(0, EXAMPLE_COUNT).map(formatExcerpt).join(' · ');
}
