import {
  addItemsToCapsule,
  createCapsule,
  deleteCapsule,
  removeCapsuleItem,
  restoreCapsule,
  restoreCapsuleItem,
  updateCapsule,
} from '../../../src/domain/capsules/capsule-transitions';

function pickCapsuleFields(input) {
  return {
    name: input.pickName(),
    season: input.pickValue([null, 'summer']),
    targetCount: input.pickValue([5, 6, 60]),
    categoryTargets: { tops: 60, bottoms: 40 },
  };
}

export const CAPSULE_ACTIONS = {
  createCapsule: (app, input) => app.commit(createCapsule, [pickCapsuleFields(input)]),
  updateCapsule(app, input) {
    const changes = input.pickValue([pickCapsuleFields(input), { itemIds: input.pickItemIds() }]);
    return app.commit(updateCapsule, [input.pickId('capsules'), changes]);
  },
  addItemsToCapsule: (app, input) =>
    app.commit(addItemsToCapsule, [input.pickId('capsules'), input.pickItemIds()]),
  removeCapsuleItem(app, input) {
    const capsules = app.getWardrobe().capsules.filter(({ itemIds }) => itemIds.length > 0);
    if (capsules.length === 0) return { status: 'unavailable' };
    const { id, itemIds } = input.pickValue(capsules);
    const itemId = input.pickValue(itemIds);
    return app.commit(removeCapsuleItem, [id, itemId], (wardrobe) =>
      restoreCapsuleItem(wardrobe, id, itemId),
    );
  },
  deleteCapsule: (app, input) =>
    app.commit(deleteCapsule, [input.pickId('capsules')], restoreCapsule),
};
