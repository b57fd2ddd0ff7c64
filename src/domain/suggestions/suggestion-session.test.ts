import { createDescribedItem, createDescribedItems } from '../../../dev/fixtures/described-items';
import { MENSWEAR_ITEMS } from '../../../dev/fixtures/menswear-items';
import { buildWardrobe, buildWearEntry, TEST_TODAY } from '../../../tests/support/builders';
import { buildSuggestionContext, getSortedIds } from '../../../tests/support/suggestions';
import { addDays } from '../dates/local-date';
import { listAlternatives } from './list-alternatives';
import { proposeConditions } from './propose-conditions';
import { createSuggestionContext } from './suggestion-context';
import {
  changeSessionConditions,
  refreshSession,
  replaceSessionItem,
  shuffleSession,
  startSession,
} from './suggestion-session';

const items = createDescribedItems(
  'white t-shirt, gray sweater, blue jeans, beige chinos, sneakers',
);
const context = buildSuggestionContext(items);
const session = {
  ...startSession(context, TEST_TODAY),
  itemIds: ['white t-shirt', 'blue jeans', 'sneakers'],
};

it('shows every outfit of a small closet before it repeats one', () => {
  const sessions = [session];
  while (sessions.length < 4) sessions.push(shuffleSession(context, sessions.at(-1)));
  expect(new Set(sessions.map(({ itemIds }) => itemIds.join())).size).toBe(4);
});

it('repeats no outfit when the first suggestion is worn on each of 60 days', () => {
  let wearEntries = [];
  for (let dayIndex = 0; dayIndex < 60; dayIndex += 1) {
    const date = addDays('2027-03-01', dayIndex);
    const wardrobe = buildWardrobe({ items: MENSWEAR_ITEMS, wearEntries });
    const { itemIds } = startSession(createSuggestionContext(wardrobe, date, 'spring'), date);
    wearEntries = [...wearEntries, buildWearEntry({ date, itemIds: [...itemIds].sort() })];
  }
  expect(new Set(wearEntries.map(({ itemIds }) => itemIds.join())).size).toBe(60);
});

it.each([
  ['jeans', { occasion: 'casual', climate: 'cold' }],
  ['sandals', { occasion: 'casual', climate: 'hot' }],
  ['cocktail-dress', { occasion: 'evening', climate: 'cold' }],
])(
  'starts in winter with conditions that suit the pinned %s',
  (description, expectedConditions) => {
    expect(proposeConditions([createDescribedItem(description)], 'winter')).toEqual(
      expectedConditions,
    );
  },
);

it('ignores a preferredOccasion that the pinned item does not suit', () => {
  expect(proposeConditions([createDescribedItem('hoodie')], 'winter', 'work').occasion).toBe(
    'casual',
  );
});

it('passes the pin to a replacement', () => {
  const pinnedSession = { ...session, pinnedItemIds: ['blue jeans'] };
  expect(replaceSessionItem(pinnedSession, 'blue jeans', 'beige chinos').pinnedItemIds).toEqual([
    'beige chinos',
  ]);
});

it('offers only alternatives that match the rest of the outfit', () => {
  const closet = createDescribedItems(
    'red t-shirt, blue jeans, green chinos, beige chinos, shorts',
  );
  const alternatives = listAlternatives(
    buildSuggestionContext(closet),
    session,
    closet.slice(0, 2),
    closet[1],
  );
  expect(getSortedIds(alternatives)).toEqual(['beige chinos']);
});

describe('changeSessionConditions', () => {
  it('keeps the suggestion when the selected occasion is selected again', () => {
    expect(changeSessionConditions(context, session, { occasion: 'casual' })).toBe(session);
  });

  it('applies a different climate', () => {
    expect(changeSessionConditions(context, session, { climate: 'hot' }).climate).toBe('hot');
  });
});

describe('refreshSession', () => {
  it('keeps the suggestion after it is worn', () => {
    const wearEntries = [buildWearEntry({ itemIds: session.itemIds })];
    expect(refreshSession(buildSuggestionContext(items, { wearEntries }), session)).toBe(session);
  });

  it('keeps an inexact match after it is worn, although an exact one exists', () => {
    const inexactSession = { ...session, isExactMatch: false };
    const wearEntries = [buildWearEntry({ date: TEST_TODAY, itemIds: session.itemIds })];
    const newContext = buildSuggestionContext(items, { wearEntries });
    expect(refreshSession(newContext, inexactSession)).toBe(inexactSession);
  });

  it('replaces an inexact match once the wardrobe has an exact one', () => {
    const lightItems = createDescribedItems('sweater, jeans, denim-jacket');
    const inexactSession = startSession(
      buildSuggestionContext(lightItems, { season: 'winter' }),
      TEST_TODAY,
    );
    const newContext = buildSuggestionContext([...lightItems, createDescribedItem('parka')], {
      season: 'winter',
    });
    expect(refreshSession(newContext, inexactSession).itemIds).toEqual([
      'sweater',
      'jeans',
      'parka',
    ]);
  });

  it('replaces only a deleted item', () => {
    const { itemIds } = refreshSession(buildSuggestionContext(items.slice(1)), session);
    expect(itemIds).toEqual(['blue jeans', 'sneakers', 'gray sweater']);
  });

  it('replaces an item whose category is no longer daywear', () => {
    const editedItems = [{ ...items[0], category: 'sleepwear' }, ...items.slice(1)];
    const { itemIds } = refreshSession(buildSuggestionContext(editedItems), session);
    expect(itemIds).toEqual(['blue jeans', 'sneakers', 'gray sweater']);
  });

  it('keeps the pinned item of an excluded pair', () => {
    const excludedPairs = [['white t-shirt', 'blue jeans']];
    const pinnedSession = { ...session, pinnedItemIds: ['blue jeans'] };
    const { itemIds } = refreshSession(
      buildSuggestionContext(items, { excludedPairs }),
      pinnedSession,
    );
    expect(itemIds).toEqual(['blue jeans', 'sneakers', 'gray sweater']);
  });
});
