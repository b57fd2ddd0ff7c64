import * as v from 'valibot';

import { generateWardrobe, TYPICAL_SIZE } from '../../dev/fixtures/generated-wardrobe';
import { createSampleWardrobe } from '../../dev/fixtures/sample-wardrobe';
import { unlockAchievements } from '../../src/domain/rewards/unlock-achievements';
import { selectRecords } from '../../src/domain/wardrobe/records';
import { COLLECTION_NAMES, COLLECTION_SCHEMAS } from '../../src/domain/wardrobe/wardrobe';
import { buildContext, TEST_TODAY } from '../support/builders';

describe.each([
  ['sample wardrobe in winter', createSampleWardrobe(TEST_TODAY)],
  ['sample wardrobe in summer', createSampleWardrobe('2027-07-10')],
  ['generated wardrobe', generateWardrobe(TEST_TODAY, TYPICAL_SIZE)],
])('%s', (_name, wardrobe) => {
  const { items, outfits, wearEntries, plannedOutfits, capsules, packingLists } = wardrobe;

  it('contains only valid records', () => {
    const invalidRecords = COLLECTION_NAMES.flatMap((name) =>
      wardrobe[name].filter((record) => !v.is(COLLECTION_SCHEMAS[name], record)),
    );

    expect(invalidRecords).toEqual([]);
  });

  it('leaves no achievement for the first save to unlock', () => {
    expect(unlockAchievements(wardrobe, buildContext()).unlockedAchievements).toEqual([]);
  });

  it('has unique record ids', () => {
    const ids = COLLECTION_NAMES.flatMap((name) => wardrobe[name].map((record) => record.id));

    expect(new Set(ids).size).toBe(ids.length);
  });

  it('references only existing items', () => {
    const referencedIds = [
      ...[...outfits, ...wearEntries, ...plannedOutfits, ...capsules].flatMap(
        (record) => record.itemIds,
      ),
      ...packingLists.flatMap((list) => list.rows).flatMap((row) => row.itemId ?? []),
    ];

    expect(selectRecords(items, referencedIds).map((item) => item.id)).toEqual(referencedIds);
  });

  it('references only existing outfits', () => {
    const referencedIds = [...wearEntries, ...plannedOutfits].flatMap(
      (entry) => entry.outfitId ?? [],
    );

    expect(selectRecords(outfits, referencedIds).map((outfit) => outfit.id)).toEqual(referencedIds);
  });
});

describe('createSampleWardrobe', () => {
  it('ends the wear history on the day before today', () => {
    expect(createSampleWardrobe('2027-01-22').wearEntries.at(-1).date).toBe('2027-01-21');
  });
});

describe('generateWardrobe', () => {
  it('creates the requested number of records', () => {
    const { items, outfits, wearEntries } = generateWardrobe(TEST_TODAY, TYPICAL_SIZE);

    expect([items.length, outfits.length, wearEntries.length]).toEqual([300, 100, 365]);
  });

  it('is deterministic', () => {
    expect(generateWardrobe(TEST_TODAY, TYPICAL_SIZE)).toEqual(
      generateWardrobe(TEST_TODAY, TYPICAL_SIZE),
    );
  });
});
