import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { useCutoutQueue } from './use-cutout-queue';
import { useLaunchDestination } from './use-launch-destination';
import { useReminderSchedule, useReminderTaps } from './use-reminder';
import { useStackOptions } from './use-stack-options';

/** The stack of every screen that requires a loaded wardrobe and a finished tutorial. */
export function WardrobeLayout(): ReactNode {
  useLaunchDestination();
  useReminderSchedule();
  useReminderTaps();
  useCutoutQueue();
  return <Stack screenOptions={useStackOptions()} />;
}
