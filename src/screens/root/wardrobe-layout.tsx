import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { useCutoutQueue } from './use-cutout-queue';
import { useLaunchDestination } from './use-launch-destination';
import { useReminderSchedule } from './use-reminder-schedule';
import { useReminderTaps } from './use-reminder-taps';
import { useStackOptions } from './use-stack-options';

/** The stack of every screen that requires a loaded wardrobe and a finished tutorial. */
export function WardrobeLayout(): ReactNode {
  useLaunchDestination();
  useReminderSchedule();
  useReminderTaps();
  useCutoutQueue();
  return <Stack screenOptions={useStackOptions()} />;
}
