import {
  buildCapsule,
  buildContext,
  buildItem,
  buildWardrobe,
  TEST_NOW,
} from '../../../tests/support/builders';
import {
  addItemsToCapsule,
  createCapsule,
  deleteCapsule,
  removeCapsuleItem,
  restoreCapsule,
  restoreCapsuleItem,
  updateCapsule,
} from './capsule-transitions';

const ITEM_IDS = ['a', 'b', 'c', 'd', 'e'];
const context = buildContext();

function buildCapsuleWardrobe(overrides = {}) {
  return buildWardrobe({
    items: ITEM_IDS.map((id) => buildItem({ id })),
    capsules: [buildCapsule({ id: 'capsule', targetCount: 5, ...overrides })],
  });
}

describe('createCapsule', () => {
  const fields = { name: 'Basics', season: null, targetCount: 5, categoryTargets: { tops: 100 } };

  it('skips repeated and unknown itemIds', () => {
    const itemIds = ['a', 'a', 'unknown'];

    const { wardrobe } = createCapsule(buildCapsuleWardrobe(), { ...fields, itemIds }, context);

    expect(wardrobe.capsules[1].itemIds).toEqual(['a']);
  });

  it('sets completedAt when itemIds reach targetCount', () => {
    const { wardrobe } = createCapsule(
      buildCapsuleWardrobe(),
      { ...fields, itemIds: ITEM_IDS },
      context,
    );

    expect(wardrobe.capsules[1].completedAt).toBe(TEST_NOW);
  });
});

describe('addItemsToCapsule', () => {
  it('skips repeated, present and unknown ids', () => {
    const result = addItemsToCapsule(
      buildCapsuleWardrobe({ itemIds: ['a'] }),
      'capsule',
      ['a', 'b', 'b', 'unknown'],
      context,
    );

    expect(result).toMatchObject({ value: 1, wardrobe: { capsules: [{ itemIds: ['a', 'b'] }] } });
  });

  it.each([
    ['capsuleNotFound', 'unknown', ['b']],
    ['itemNotFound', 'capsule', ['unknown']],
    ['alreadyInCapsule', 'capsule', ['a']],
  ])('rejects with %s', (expectedReason, capsuleId, itemIds) => {
    const wardrobe = buildCapsuleWardrobe({ itemIds: ['a'] });

    expect(addItemsToCapsule(wardrobe, capsuleId, itemIds, context).reason).toBe(expectedReason);
  });
});

describe('capsule completion', () => {
  it('awards no points below targetCount', () => {
    const { wardrobe } = addItemsToCapsule(
      buildCapsuleWardrobe(),
      'capsule',
      ITEM_IDS.slice(1),
      context,
    );

    expect(wardrobe).toMatchObject({ settings: { points: 0 }, capsules: [{ completedAt: null }] });
  });

  it('awards 10 points when the item count reaches targetCount', () => {
    const { wardrobe } = addItemsToCapsule(buildCapsuleWardrobe(), 'capsule', ITEM_IDS, context);

    expect(wardrobe).toMatchObject({
      settings: { points: 10 },
      capsules: [{ completedAt: TEST_NOW }],
    });
  });

  it('awards 10 points when targetCount is lowered to the item count', () => {
    const initialWardrobe = buildCapsuleWardrobe({ targetCount: 6, itemIds: ITEM_IDS });

    const { wardrobe } = updateCapsule(initialWardrobe, 'capsule', { targetCount: 5 }, context);

    expect(wardrobe.settings.points).toBe(10);
  });

  it('awards no points when a capsule is filled a second time', () => {
    let { wardrobe } = addItemsToCapsule(buildCapsuleWardrobe(), 'capsule', ITEM_IDS, context);
    ({ wardrobe } = removeCapsuleItem(wardrobe, 'capsule', 'a'));
    ({ wardrobe } = addItemsToCapsule(wardrobe, 'capsule', ['a'], context));

    expect(wardrobe.settings.points).toBe(10);
  });
});

describe('undo', () => {
  it('restores a deleted capsule', () => {
    const initialWardrobe = buildCapsuleWardrobe({ itemIds: ['a'] });
    const { wardrobe, value } = deleteCapsule(initialWardrobe, 'capsule');

    expect(restoreCapsule(wardrobe, value).wardrobe).toEqual(initialWardrobe);
  });

  it('restores a capsule without the items that no longer exist', () => {
    const capsule = buildCapsule({ itemIds: ['a', 'deleted'] });

    expect(restoreCapsule(buildCapsuleWardrobe(), capsule).wardrobe.capsules[1].itemIds).toEqual([
      'a',
    ]);
  });

  it('does not restore a removed item that no longer exists', () => {
    const { wardrobe } = restoreCapsuleItem(buildCapsuleWardrobe(), 'capsule', 'deleted');

    expect(wardrobe.capsules[0].itemIds).toEqual([]);
  });
});
