import { useAtomValue } from 'jotai';
import { useState } from 'react';

import type { Item } from '../../../domain/items/item';
import type { Occasion } from '../../../domain/outfits/outfit';
import type { SuggestionContext } from '../../../domain/suggestions/suggestion-context';
import {
  refreshSession,
  startSession,
  type SuggestionSession,
} from '../../../domain/suggestions/suggestion-session';
import { todayAtom } from '../../../state/app-store';
import { suggestionContextAtom } from '../../../state/suggestion-context-atom';

interface SessionState {
  context: SuggestionContext;
  session: SuggestionSession;
}

/** Holds a session that starts with `initialPinnedItems`, and refreshes it when the wardrobe changes. */
export function useSuggestionSession(
  initialPinnedItems: readonly Item[],
  preferredOccasion?: Occasion,
): SessionState & { setSession: (session: SuggestionSession) => void } {
  const context = useAtomValue(suggestionContextAtom);
  const today = useAtomValue(todayAtom);
  const [state, setState] = useState<SessionState>(() => ({
    context,
    session: startSession(context, today, initialPinnedItems, preferredOccasion),
  }));
  if (state.context !== context)
    setState({ context, session: refreshSession(context, state.session) });
  return { ...state, setSession: (session) => setState({ context, session }) };
}
