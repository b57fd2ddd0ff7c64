import { isKnownHeader } from '../mapping/headers';
import { DELIMITERS, parseRows, type Delimiter } from './parse-rows';

const SAMPLE_LENGTH = 20_000;
const SAMPLE_ROW_COUNT = 30;

function measureDelimiter(sample: string, delimiter: Delimiter) {
  const rows = parseRows(sample, delimiter, SAMPLE_ROW_COUNT).filter((row) => row.cells.length > 1);
  const knownHeaderCounts = rows.map((row) => row.cells.filter(isKnownHeader).length);
  const widths = rows.map((row) => row.cells.length);
  const widthFrequencies = widths.map((width) => widths.filter((other) => other === width).length);
  return {
    delimiter,
    // One known header can be a coincidence, so it scores the same as none.
    knownHeaderCount: Math.max(1, ...knownHeaderCounts),
    consistency: rows.length + Math.max(0, ...widthFrequencies),
    maxWidth: Math.max(0, ...widths),
  };
}

/**
 * Prefers the delimiter that reveals a header row, then the one that splits the most rows equally.
 * papaparse's own guess fails on title rows, ragged rows and decimal commas.
 */
export function detectDelimiter(text: string): Delimiter {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const [bestCandidate] = DELIMITERS.map((delimiter) => measureDelimiter(sample, delimiter)).sort(
    (first, second) =>
      second.knownHeaderCount - first.knownHeaderCount ||
      second.consistency - first.consistency ||
      second.maxWidth - first.maxWidth,
  );
  return bestCandidate?.delimiter ?? ',';
}
