import { truncateText } from '../../text/truncate-text';
import { IMPORT_FIELD_LABELS, type ImportField } from '../mapping/import-field';
import { quoteExcerpt } from '../table/cell-text';

/** The text of one row by field. The cells of a field with several columns are joined. */
export type FieldTexts = Partial<Record<ImportField, string>>;

/** Reads the fields of one row, and collects its warnings and the text that belongs in its notes. */
export class RowReader {
  readonly warningMessages: string[] = [];
  readonly noteLines: string[] = [];
  private readonly texts: FieldTexts;

  constructor(texts: FieldTexts) {
    this.texts = texts;
  }

  getText(field: ImportField): string {
    return this.texts[field] ?? '';
  }

  addWarning(message: string): void {
    this.warningMessages.push(message);
  }

  copyToNotes(field: ImportField, text = this.getText(field)): void {
    if (text !== '') this.noteLines.push(`${IMPORT_FIELD_LABELS[field]}: ${text}`);
  }

  /** Returns null for an empty cell. Text for which `parseText` returns null is reported and kept. */
  readValue<Value>(field: ImportField, parseText: (text: string) => Value | null): Value | null {
    const text = this.getText(field);
    if (text === '') return null;
    const value = parseText(text);
    if (value === null) {
      this.copyToNotes(field);
      this.addWarning(
        `Couldn't read ${quoteExcerpt(text)} as ${IMPORT_FIELD_LABELS[field].toLowerCase()}, so it's kept in the notes.`,
      );
    }
    return value;
  }

  /** Returns null for empty text. Text over `maxLength` is reported and kept whole in the notes. */
  readText(field: ImportField, maxLength: number, text = this.getText(field)): string | null {
    if (text.length > maxLength) {
      this.copyToNotes(field, text);
      this.addWarning(
        `The ${IMPORT_FIELD_LABELS[field].toLowerCase()} was cut to ${maxLength} characters. The full text goes in the notes.`,
      );
    }
    return text === '' ? null : truncateText(text, maxLength);
  }
}
