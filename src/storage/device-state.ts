import type * as v from 'valibot';

import type { DatabaseConnection } from '../services/database';
import { parseJson } from './parse-json';

/** Declares one value of the `device_state` table, which is in no backup. */
export interface DeviceStateField<Value> {
  key: string;
  schema: v.GenericSchema<unknown, Value>;
}

/** Returns null when the value is absent or invalid. */
export async function readDeviceStateRow<Value>(
  connection: DatabaseConnection,
  field: DeviceStateField<Value>,
): Promise<Value | null> {
  const [row] = await connection.queryRows<{ json: string }>(
    'SELECT json FROM device_state WHERE key = ?',
    [field.key],
  );
  return row ? parseJson(field.schema, row.json) : null;
}

/** Deletes the row when `value` is null. */
export function writeDeviceStateRow<Value>(
  connection: DatabaseConnection,
  field: DeviceStateField<Value>,
  value: Value | null,
): Promise<void> {
  return value === null
    ? connection.runStatement('DELETE FROM device_state WHERE key = ?', [field.key])
    : connection.runStatement('INSERT OR REPLACE INTO device_state (key, json) VALUES (?, ?)', [
        field.key,
        JSON.stringify(value),
      ]);
}
