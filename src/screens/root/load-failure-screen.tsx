import { useRouter } from 'expo-router';
import { useAtomValue, useStore } from 'jotai';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { IconArtwork } from '../../components/icon-artwork';
import { ScrollingEmptyState } from '../../components/layout/empty-state';
import { Screen } from '../../components/layout/screen';
import { loadStateAtom } from '../../state/app-store';
import { loadWardrobe } from '../../state/load-wardrobe';
import { showToast } from '../../state/toasts';

const FAILURE_CONTENTS = {
  unreadable: {
    artwork: <IconArtwork icon={TriangleAlert} tone="error" />,
    title: "Couldn't open your wardrobe",
    message:
      'Nothing has been deleted. Check that your phone has free space and try again, or restore a backup.',
  },
  newerSchemaVersion: {
    artwork: <IconArtwork icon={CircleArrowUp} />,
    title: 'Update the app to open your wardrobe',
    message: 'It was saved by a newer version of this app. Nothing has been changed or deleted.',
  },
};

export function LoadFailureScreen(): ReactNode {
  const router = useRouter();
  const store = useStore();
  const loadState = useAtomValue(loadStateAtom);

  async function handleRetryPress(): Promise<void> {
    await loadWardrobe(store);
    if (store.get(loadStateAtom).status === 'failed') {
      showToast(store, { message: "Your wardrobe still won't open", tone: 'error' });
    }
  }

  if (loadState.status !== 'failed') return null;
  return (
    <Screen>
      <ScrollingEmptyState
        {...FAILURE_CONTENTS[loadState.cause]}
        action={{ label: 'Try again', onPress: handleRetryPress }}
        secondaryAction={{
          label: 'Restore a backup',
          onPress: () => router.navigate('/restore'),
        }}
      />
    </Screen>
  );
}
