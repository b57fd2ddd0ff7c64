import * as v from 'valibot';

import { readDeviceStateRow, writeDeviceStateRow } from '../../storage/device-state';
import { getServices, type AppStore } from '../app-store';
import { enqueueDatabaseTask } from '../database-queue';
import { writeDeviceState } from '../device-state';

/** The number of consecutive segmentation sessions that were opened and never released. */
const CRASH_MARKER_FIELD = { key: 'segmentationCrashMarker', schema: v.number() };

/** Marks a session as open, and returns the number of consecutive crashes before it. */
export function setCrashMarker(store: AppStore): Promise<number> {
  // One task, so that a `clearCrashMarker` call cannot run between the read and the write.
  return enqueueDatabaseTask(store, async () => {
    const connection = await getServices(store).database.getConnection();
    const crashCount = (await readDeviceStateRow(connection, CRASH_MARKER_FIELD)) ?? 0;
    await writeDeviceStateRow(connection, CRASH_MARKER_FIELD, crashCount + 1);
    return crashCount;
  });
}

/** It never rejects: the release of the next session clears a marker that remains. */
export function clearCrashMarker(store: AppStore): Promise<void> {
  return writeDeviceState(store, CRASH_MARKER_FIELD, null).catch(() => undefined);
}
