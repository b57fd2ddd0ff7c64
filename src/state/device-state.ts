import {
  readDeviceStateRow,
  writeDeviceStateRow,
  type DeviceStateField,
} from '../storage/device-state';
import { getServices, type AppStore } from './app-store';
import { enqueueDatabaseTask } from './database-queue';

/** Returns null when the value is absent or invalid. */
export function readDeviceState<Value>(
  store: AppStore,
  field: DeviceStateField<Value>,
): Promise<Value | null> {
  return enqueueDatabaseTask(store, async () =>
    readDeviceStateRow(await getServices(store).database.getConnection(), field),
  );
}

/** Deletes the value when `value` is null. Rejects when the write fails. */
export function writeDeviceState<Value>(
  store: AppStore,
  field: DeviceStateField<Value>,
  value: Value | null,
): Promise<void> {
  return enqueueDatabaseTask(store, async () =>
    writeDeviceStateRow(await getServices(store).database.getConnection(), field, value),
  );
}
