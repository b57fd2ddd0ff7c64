import { createTaskQueue } from './task-queue';

/** Serializes database access. A task must not await another queued task. */
export const enqueueDatabaseTask = createTaskQueue();
