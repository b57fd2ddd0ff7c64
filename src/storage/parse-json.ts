import * as v from 'valibot';

/** Returns null when `json` is malformed or does not match `schema`. */
export function parseJson<Value>(
  schema: v.GenericSchema<unknown, Value>,
  json: string,
): Value | null {
  try {
    return v.parse(schema, JSON.parse(json));
  } catch {
    return null;
  }
}
