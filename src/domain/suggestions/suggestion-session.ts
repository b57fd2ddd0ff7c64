import { countDaysBetween, type LocalDate } from '../dates/local-date';
import type { Item } from '../items/item';
import type { Occasion } from '../outfits/outfit';
import { selectRecords } from '../wardrobe/records';
import { isCompleteOutfit } from './is-complete-outfit';
import { getItemProfile } from './item-profile';
import { proposeConditions } from './propose-conditions';
import { isCompatibleWithOutfit } from './search-outfits';
import { suggestOutfit, type SuggestionRequest } from './suggest-outfit';
import { isAvailableDaywear, type SuggestionContext } from './suggestion-context';

const MAX_SHOWN_OUTFIT_COUNT = 60;
/** Prevents the seeds of one day's shuffles from overlapping those of the next day. */
const SEEDS_PER_DAY = 1000;

/** The state of one SuggestionView or mixer: a request and its current suggestion. */
export interface SuggestionSession extends SuggestionRequest {
  occasion: Occasion;
  /** Empty when the closet has no outfit for the request. */
  itemIds: readonly string[];
  isExactMatch: boolean;
}

type SessionChanges = Partial<Pick<SuggestionSession, 'occasion' | 'climate' | 'pinnedItemIds'>>;

function getItemIds(items: readonly Item[]): string[] {
  return items.map((item) => item.id);
}

function runRequest(
  context: SuggestionContext,
  request: SuggestionRequest & { occasion: Occasion },
  keptItemIds = request.pinnedItemIds,
): SuggestionSession {
  const suggestion = suggestOutfit(context, { ...request, pinnedItemIds: keptItemIds });
  return {
    ...request,
    itemIds: getItemIds(suggestion?.items ?? []),
    isExactMatch: suggestion?.isExactMatch ?? false,
  };
}

/** Returns the first suggestion of `today`. */
export function startSession(
  context: SuggestionContext,
  today: LocalDate,
  pinnedItems: readonly Item[] = [],
  preferredOccasion?: Occasion,
): SuggestionSession {
  return runRequest(context, {
    ...proposeConditions(pinnedItems, context.season, preferredOccasion),
    seed: countDaysBetween('1970-01-01', today) * SEEDS_PER_DAY,
    pinnedItemIds: getItemIds(pinnedItems),
    shownOutfits: [],
  });
}

/** Applies `changes` and returns the next suggestion. */
export function shuffleSession(
  context: SuggestionContext,
  session: SuggestionSession,
  changes: SessionChanges = {},
): SuggestionSession {
  return runRequest(context, {
    ...session,
    ...changes,
    seed: session.seed + 1,
    shownOutfits: [...session.shownOutfits, session.itemIds].slice(-MAX_SHOWN_OUTFIT_COUNT),
  });
}

/** Like `shuffleSession`, but keeps the suggestion when `changes` equal the current conditions. */
export function changeSessionConditions(
  context: SuggestionContext,
  session: SuggestionSession,
  changes: Omit<SessionChanges, 'pinnedItemIds'>,
): SuggestionSession {
  const { occasion, climate } = { ...session, ...changes };
  return occasion === session.occasion && climate === session.climate
    ? session
    : shuffleSession(context, session, changes);
}

/**
 * Replaces `itemId` in `itemIds` and `pinnedItemIds`, or removes it when `replacementId` is null.
 */
export function replaceSessionItem(
  session: SuggestionSession,
  itemId: string,
  replacementId: string | null,
): SuggestionSession {
  const replaceId = (ids: readonly string[]): string[] =>
    ids.flatMap((id) => (id === itemId ? (replacementId ?? []) : id));
  return {
    ...session,
    itemIds: replaceId(session.itemIds),
    pinnedItemIds: replaceId(session.pinnedItemIds),
  };
}

/**
 * Updates `session` after a wardrobe change. Only items that are now deleted, unavailable or in an
 * excluded pair are replaced; of such a pair, a pinned item is kept. An inexact match is replaced
 * once an exact one exists, unless it was worn today.
 */
export function refreshSession(
  context: SuggestionContext,
  session: SuggestionSession,
): SuggestionSession {
  const pinnedItems = selectRecords(context.items, session.pinnedItemIds);
  const availableItems = selectRecords(context.items, session.itemIds).filter(isAvailableDaywear);
  const keptItems: Item[] = [];
  for (const item of new Set([...pinnedItems, ...availableItems])) {
    if (
      isCompatibleWithOutfit(
        getItemProfile(item),
        keptItems.map(getItemProfile),
        context.isAllowedPair,
      )
    ) {
      keptItems.push(item);
    }
  }
  const keptItemIds = getItemIds(keptItems);
  const hasAllItems = keptItemIds.length === session.itemIds.length;
  if (hasAllItems && isCompleteOutfit(keptItems, context, session.climate)) {
    const isWornToday = keptItemIds.every((id) => context.idleDayCounts.get(id) === 0);
    if (session.isExactMatch || isWornToday) return session;
    const newSession = runRequest(context, session);
    return newSession.isExactMatch ? newSession : session;
  }

  const request = {
    ...session,
    pinnedItemIds: session.pinnedItemIds.filter((id) => keptItemIds.includes(id)),
  };
  const repairedSession = runRequest(context, request, keptItemIds);
  return repairedSession.isExactMatch && session.isExactMatch
    ? repairedSession
    : runRequest(context, request);
}

/** For a session without a suggestion, returns a change that gives one, with its button label. */
export function findFallbackRequest(
  context: SuggestionContext,
  session: SuggestionSession,
): { label: string; changes: SessionChanges } | undefined {
  const fallbacks: { label: string; changes: SessionChanges }[] = [
    { label: 'Show ideas for mild weather', changes: { climate: 'mild' } },
    { label: 'Show ideas without pins', changes: { pinnedItemIds: [] } },
  ];
  return fallbacks.find(({ changes }) => suggestOutfit(context, { ...session, ...changes }));
}
