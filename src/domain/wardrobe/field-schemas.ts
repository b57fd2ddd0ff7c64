import * as v from 'valibot';

export const MAX_NAME_LENGTH = 60;
export const MAX_NOTES_LENGTH = 500;

export const idSchema = v.pipe(v.string(), v.nonEmpty());

/** A UTC timestamp from `Date.prototype.toISOString`, so string order is time order. */
export const timestampSchema = v.pipe(v.string(), v.isoTimestamp());

export function createTextSchema(maxLength: number): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.trim(),
    v.maxLength(maxLength, `Use ${maxLength} characters or fewer`),
  );
}

export const nameSchema = v.pipe(createTextSchema(MAX_NAME_LENGTH), v.nonEmpty('Enter a name'));
export const notesSchema = createTextSchema(MAX_NOTES_LENGTH);
