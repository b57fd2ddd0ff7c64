import { BLANK_ITEM_FIELDS } from '../../src/domain/items/item';
import { createDefaultSettings } from '../../src/domain/settings/settings';
import { createEmptyWardrobe } from '../../src/domain/wardrobe/wardrobe';

export const TEST_TODAY = '2027-01-22';
export const TEST_NOW = '2027-01-22T12:00:00.000Z';

let recordCount = 0;

function generateRecordId(prefix) {
  recordCount += 1;
  return `${prefix}-${recordCount}`;
}

export function buildItem(overrides = {}) {
  return {
    ...BLANK_ITEM_FIELDS,
    id: generateRecordId('item'),
    name: 'Linen shirt',
    createdAt: TEST_NOW,
    updatedAt: TEST_NOW,
    ...overrides,
  };
}

export function buildItems(itemCount, overrides = {}) {
  return Array.from({ length: itemCount }, () => buildItem(overrides));
}

export function buildOutfit(overrides = {}) {
  return {
    id: generateRecordId('outfit'),
    name: 'Easy Friday',
    itemIds: [],
    occasions: [],
    season: null,
    favorite: false,
    notes: '',
    createdAt: TEST_NOW,
    ...overrides,
  };
}

export function buildWearEntry(overrides = {}) {
  return {
    id: generateRecordId('wear-entry'),
    date: TEST_TODAY,
    itemIds: [],
    outfitId: null,
    createdAt: TEST_NOW,
    ...overrides,
  };
}

export function buildPlannedOutfit(overrides = {}) {
  return buildWearEntry({
    id: generateRecordId('planned-outfit'),
    packingListId: null,
    ...overrides,
  });
}

export function buildCapsule(overrides = {}) {
  return {
    id: generateRecordId('capsule'),
    name: 'Spring capsule',
    season: null,
    targetCount: 10,
    categoryTargets: { tops: 50, bottoms: 30, shoes: 20 },
    itemIds: [],
    completedAt: null,
    createdAt: TEST_NOW,
    ...overrides,
  };
}

export function buildPackingRow(overrides = {}) {
  return {
    id: generateRecordId('packing-row'),
    label: 'Socks',
    qty: 1,
    checked: false,
    itemId: null,
    order: 0,
    section: 'clothes',
    origin: 'user',
    category: null,
    ...overrides,
  };
}

export function buildPackingList(overrides = {}) {
  return {
    id: generateRecordId('packing-list'),
    name: 'Lisbon',
    tripType: 'city',
    startDate: '2027-06-01',
    endDate: '2027-06-05',
    climate: 'hot',
    rows: [],
    completedAt: null,
    createdAt: TEST_NOW,
    ...overrides,
  };
}

/** Builds a wardrobe whose tutorial is done. `settings` is merged into the defaults. */
export function buildWardrobe({ settings = {}, ...collections } = {}) {
  const defaultSettings = createDefaultSettings('settings', {
    regionCode: 'US',
    currencyCode: 'USD',
  });
  return {
    ...createEmptyWardrobe({ ...defaultSettings, tutorialDone: true, ...settings }),
    ...collections,
  };
}

export function buildContext(overrides = {}) {
  return {
    now: TEST_NOW,
    today: TEST_TODAY,
    generateId: () => generateRecordId('generated'),
    ...overrides,
  };
}
