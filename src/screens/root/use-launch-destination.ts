import { useRouter, type Href } from 'expo-router';
import { useStore } from 'jotai';
import { useEffect, useEffectEvent } from 'react';

import { getServices, type AppStore } from '../../state/app-store';
import { recoverCameraDraft } from '../../state/camera-draft';
import { recoverBatchPick } from '../../state/photo-batch';

/** An interrupted pick takes precedence over a reminder tap, because it holds unsaved work. */
async function resolveLaunchDestination(store: AppStore): Promise<Href | null> {
  const wasReminderTapped = await getServices(store)
    .reminderScheduler.consumeLaunchTap()
    .catch(() => false);
  if (await recoverBatchPick(store)) return '/items/photo-batch';
  const draft = await recoverCameraDraft(store);
  if (draft) {
    const pathname = draft.itemId === null ? '/items/new' : `/items/${draft.itemId}/edit`;
    return { pathname, params: { recovered: 'true' } };
  }
  return wasReminderTapped ? '/wear/log' : null;
}

/**
 * At launch, reopens the photo batch or the item editor when the app was destroyed during a photo
 * pick, or opens today's wear log when a tap on the reminder started the app.
 */
export function useLaunchDestination(): void {
  const store = useStore();
  const router = useRouter();
  const openDestination = useEffectEvent((href: Href) => router.navigate(href));
  useEffect(() => {
    void resolveLaunchDestination(store).then((href) => {
      if (href !== null) openDestination(href);
    });
  }, [store]);
}
