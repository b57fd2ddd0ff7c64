import { useLocalSearchParams } from 'expo-router';
import { useAtomValue } from 'jotai';

import type { Capsule } from '../../../domain/capsules/capsule';
import { capsulesAtom } from '../../../state/wardrobe-atoms';

/** Returns the capsule that the route parameter `id` names. */
export function useRouteCapsule(): Capsule | undefined {
  const { id } = useLocalSearchParams<{ id: string }>();
  return useAtomValue(capsulesAtom).find((capsule) => capsule.id === id);
}
