import { deleteOutfit, restoreOutfit } from '../../../src/domain/outfits/delete-outfit';
import {
  addItemsToOutfit,
  createOutfit,
  createOutfitFromRecord,
  duplicateOutfit,
  updateOutfit,
} from '../../../src/domain/outfits/outfit-transitions';
import {
  clearExcludedPairs,
  restoreExcludedPairs,
} from '../../../src/domain/settings/clear-excluded-pairs';
import { allowItemPair, excludeItemPair } from '../../../src/domain/suggestions/exclude-pair';
import { revertCalendarChange } from '../../../src/domain/wear/calendar-change';
import {
  removeCalendarRecord,
  updateCalendarRecord,
} from '../../../src/domain/wear/calendar-record';
import { confirmPlannedOutfit, planWear } from '../../../src/domain/wear/plan-transitions';
import { logWear } from '../../../src/domain/wear/wear-transitions';

function pickOutfitFields(input) {
  return { name: input.pickName(), itemIds: input.pickItemIds(16), favorite: input.pickBoolean() };
}

function pickSelection(input) {
  return input.pickValue([
    { outfitId: input.pickId('outfits') },
    { itemIds: input.pickItemIds(3) },
  ]);
}

function pickCalendarRecordId(input) {
  return input.pickId(input.pickValue(['wearEntries', 'plannedOutfits']));
}

export const OUTFIT_ACTIONS = {
  createOutfit: (app, input) => app.commit(createOutfit, [pickOutfitFields(input)]),
  saveSuggestion: (app, input) =>
    app.commit(createOutfit, [{ itemIds: input.pickItemIds() }], (wardrobe, { id }) =>
      deleteOutfit(wardrobe, id),
    ),
  createOutfitFromRecord: (app, input) =>
    app.commit(createOutfitFromRecord, [pickCalendarRecordId(input), pickOutfitFields(input)]),
  duplicateOutfit: (app, input) => app.commit(duplicateOutfit, [input.pickId('outfits')]),
  updateOutfit: (app, input) =>
    app.commit(updateOutfit, [input.pickId('outfits'), pickOutfitFields(input)]),
  addItemsToOutfit: (app, input) =>
    app.commit(addItemsToOutfit, [input.pickId('outfits'), input.pickItemIds()]),
  deleteOutfit: (app, input) => app.commit(deleteOutfit, [input.pickId('outfits')], restoreOutfit),

  logWear: (app, input) =>
    app.commit(logWear, [pickSelection(input), input.pickDate()], revertCalendarChange),
  planWear: (app, input) =>
    app.commit(planWear, [pickSelection(input), input.pickDate()], revertCalendarChange),
  confirmPlannedOutfit: (app, input) =>
    app.commit(confirmPlannedOutfit, [input.pickId('plannedOutfits')], revertCalendarChange),
  updateCalendarRecord(app, input) {
    const edit = { date: input.pickDate(), itemIds: input.pickItemIds() };
    return app.commit(
      updateCalendarRecord,
      [pickCalendarRecordId(input), edit],
      revertCalendarChange,
    );
  },
  removeCalendarRecord: (app, input) =>
    app.commit(removeCalendarRecord, [pickCalendarRecordId(input)], revertCalendarChange),

  excludeItemPair(app, input) {
    const [firstId, secondId = 'other-stale-id'] = input.pickItemIds();
    return app.commit(excludeItemPair, [[firstId, secondId]], allowItemPair);
  },
  clearExcludedPairs: (app) => app.commit(clearExcludedPairs, [], restoreExcludedPairs),
};
