import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { ScrollingEmptyState } from '../../../components/layout/empty-state';
import { ScreenList } from '../../../components/layout/screen-list';
import type { Capsule } from '../../../domain/capsules/capsule';
import { compareByNewest } from '../../../domain/items/sort-items';
import { CapsuleArtwork } from './capsule-artwork';
import { CapsuleCard } from './capsule-card';

interface CapsuleListProps {
  capsules: readonly Capsule[];
  emptyTitle: string;
  onCapsulePress: (capsule: Capsule) => unknown;
}

export function CapsuleList({ capsules, emptyTitle, onCapsulePress }: CapsuleListProps): ReactNode {
  const router = useRouter();
  if (capsules.length === 0) {
    return (
      <ScrollingEmptyState
        artwork={<CapsuleArtwork />}
        title={emptyTitle}
        message="A capsule is a small set of your clothes that all go together."
        action={{ label: 'Create a capsule', onPress: () => router.navigate('/capsules/new') }}
      />
    );
  }
  return (
    <ScreenList
      data={[...capsules].sort(compareByNewest)}
      keyExtractor={({ id }) => id}
      recycleItems={false}
      estimatedItemSize={300}
      renderItem={({ item: capsule }) => (
        <CapsuleCard capsule={capsule} onPress={() => onCapsulePress(capsule)} />
      )}
    />
  );
}
