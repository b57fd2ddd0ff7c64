import assert from 'node:assert/strict';

import { sumValues } from '../../../src/domain/collections/sum-values';
import { GUIDE_IDS } from '../../../src/domain/guides/guide-topics';
import { markGuideRead } from '../../../src/domain/guides/mark-guide-read';
import { updateSettings } from '../../../src/domain/settings/update-settings';
import { refreshToday } from '../../../src/state/app-store';
import { dismissBackupPrompt } from '../../../src/state/backup-status';
import { insightsAtom } from '../../../src/state/insights-atom';
import { synchronizeReminder } from '../../../src/state/reminder';
import { assertEqualWardrobes } from '../invariants';
import { CAPSULE_ACTIONS } from './capsule-actions';
import { ITEM_ACTIONS } from './item-actions';
import { OUTFIT_ACTIONS } from './outfit-actions';
import { PACKING_ACTIONS } from './packing-actions';

const MILLISECONDS_PER_HOUR = 3_600_000;
const CLOCK_OFFSET_HOURS = [-24 * 400, -25, -1, 1, 13, 25, 24 * 100, 24 * 400];
const LINKING_ACTIONS = Object.values({
  ...OUTFIT_ACTIONS,
  ...CAPSULE_ACTIONS,
  ...PACKING_ACTIONS,
});

export const APP_ACTIONS = {
  markGuideRead: (app, input) => app.commit(markGuideRead, [input.pickValue(GUIDE_IDS)]),
  updateSettings(app, input) {
    const changes = {
      displayName: input.pickValue(['', ' Tëst user ']),
      hemisphere: input.pickValue(['northern', 'southern']),
      notificationsOn: input.pickBoolean(),
      tutorialDone: true,
    };
    return app.commit(updateSettings, [changes]);
  },
  async changeNotificationPermission({ store, services }, input) {
    services.reminderScheduler.setPermissionStatus(input.pickValue(['granted', 'denied']));
    await synchronizeReminder(store);
    // With the permission granted, a restore keeps the backup's `notificationsOn`.
    services.reminderScheduler.setPermissionStatus('granted');
    return { status: 'completed' };
  },
  async dismissBackupPrompt({ store }) {
    await dismissBackupPrompt(store);
    return { status: 'completed' };
  },
  openInsights({ store }) {
    const { items, categoryCounts } = store.get(insightsAtom);
    const chartedItemCount = sumValues(categoryCounts.map(({ itemCount }) => itemCount));
    assert.equal(chartedItemCount, items.length);
    return { status: 'completed' };
  },

  /** The second action picks its ids before the deletion is committed, and runs after it. */
  async deleteItemsConcurrently(app, input) {
    const actions = [ITEM_ACTIONS.deleteItems, input.pickValue(LINKING_ACTIONS)];
    const results = await Promise.all(actions.map((runAction) => runAction(app, input)));
    const failure = results.find(({ status }) => status === 'failed');
    return failure ? { ...failure, status: 'incomplete' } : { status: 'completed' };
  },
  changeClock({ store, services: { clock } }, input) {
    const offset = input.pickValue(CLOCK_OFFSET_HOURS) * MILLISECONDS_PER_HOUR;
    clock.setCurrentTime(new Date(clock.getCurrentTime().getTime() + offset));
    refreshToday(store);
    return { status: 'completed' };
  },
  async restartApp(app) {
    const expectedWardrobe = app.getWardrobe();
    await app.restart();
    assertEqualWardrobes(app.getWardrobe(), expectedWardrobe);
    return { status: 'completed' };
  },
};
