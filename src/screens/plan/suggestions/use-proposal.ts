import { useAtomValue } from 'jotai';
import { useState } from 'react';

import type { Item } from '../../../domain/items/item';
import { haveSameIds } from '../../../domain/wardrobe/have-same-ids';
import { selectRecords } from '../../../domain/wardrobe/records';
import { suggestionContextAtom } from '../../../state/suggestion-context-atom';
import { useAppActions } from '../../../state/use-app-actions';

const MAX_SHUFFLE_ATTEMPT_COUNT = 3;

interface ProposalState {
  items: Item[];
  setItemIds: (itemIds: string[]) => void;
  shuffleProposal: () => void;
}

/** Holds the result of `proposeItems`, which is called again when the number of candidates changes. */
export function useProposal(proposeItems: (seed: number) => Item[]): ProposalState {
  const { playHaptic, showToast } = useAppActions();
  const context = useAtomValue(suggestionContextAtom);
  const candidateCount = context.candidates.length;
  const createState = (seed: number) => ({
    candidateCount,
    seed,
    itemIds: proposeItems(seed).map((item) => item.id),
  });
  const [state, setState] = useState(() => createState(0));
  if (state.candidateCount !== candidateCount) setState(createState(state.seed));

  function shuffleProposal(): void {
    playHaptic('selection');
    for (let attempt = 1; attempt <= MAX_SHUFFLE_ATTEMPT_COUNT; attempt += 1) {
      const nextState = createState(state.seed + attempt);
      setState(nextState);
      if (!haveSameIds(nextState.itemIds, state.itemIds)) return;
    }
    showToast({ message: 'These are still the best pieces for it' });
  }

  return {
    items: selectRecords(context.items, state.itemIds),
    setItemIds: (itemIds) => setState({ ...state, itemIds }),
    shuffleProposal,
  };
}
