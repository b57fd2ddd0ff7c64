import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { useCameraDraftRecovery } from './use-camera-draft-recovery';
import { useStackOptions } from './use-stack-options';

/** The stack of every screen that requires a loaded wardrobe and a finished tutorial. */
export function WardrobeLayout(): ReactNode {
  useCameraDraftRecovery();
  return <Stack screenOptions={useStackOptions()} />;
}
