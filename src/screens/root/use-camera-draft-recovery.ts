import { useRouter } from 'expo-router';
import { useStore } from 'jotai';
import { useEffect, useEffectEvent } from 'react';

import { recoverCameraDraft } from '../../state/camera-draft';

/** Reopens the item editor at launch when the app was destroyed during a photo pick. */
export function useCameraDraftRecovery(): void {
  const store = useStore();
  const router = useRouter();
  const openEditor = useEffectEvent((itemId: string | null) => {
    const pathname = itemId === null ? '/items/new' : `/items/${itemId}/edit`;
    router.navigate({ pathname, params: { recovered: 'true' } });
  });
  useEffect(() => {
    void recoverCameraDraft(store).then((draft) => {
      if (draft) openEditor(draft.itemId);
    });
  }, [store]);
}
