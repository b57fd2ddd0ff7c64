import type { Page } from '@playwright/test';

import { pickBackupFile, pressButtons } from '../../browser/page-actions';
import { createCutoutBackup, type CutoutStatusesById } from '../cutout-backup';
import type { Scenario } from '../scenario';

const COAT_ID = 'item-trench-coat';
const MIXED_STATUSES: CutoutStatusesById = {
  [COAT_ID]: 'needsReview',
  'item-breton-sweater': 'pending',
  'item-straight-jeans': 'pending',
  'item-midi-dress': 'applied',
};
const REVIEW_STATUSES: CutoutStatusesById = {
  [COAT_ID]: 'needsReview',
  'item-midi-dress': 'needsReview',
  'item-wool-blazer': 'none',
};

/** Keeps the first job on screen. */
const SUSPEND_MODEL_SCRIPT =
  'void (previewServices.imageSegmenter.segmentImage = () => new Promise(() => {}))';
const FAIL_MODEL_SCRIPT =
  "void (previewServices.imageSegmenter.segmentImage = async () => ({ status: 'sessionFailed', cause: 'timeout' }))";
const INVALIDATE_PHOTO_URIS_SCRIPT =
  "void (previewServices.photoStore.getPhotoUri = () => 'data:,')";
const RECORD_CRASHES_SCRIPT = `previewServices.database.getConnection().then((connection) =>
  connection.executeScript("INSERT INTO device_state (key, json) VALUES ('segmentationCrashMarker', '2')"))`;

/** Runs `steps` in a Closet whose items have `statuses`. */
function createScenario(
  name: string,
  statuses: CutoutStatusesById,
  steps?: Scenario['steps'],
  setupScript = SUSPEND_MODEL_SCRIPT,
): Scenario {
  return {
    name,
    path: '/restore',
    async steps(page) {
      await page.evaluate(setupScript);
      await pickBackupFile(page, await createCutoutBackup(statuses));
      await pressButtons(page, 'Restore this backup', 'Replace wardrobe', 'Open my closet');
      await steps?.(page);
    },
  };
}

async function openCoatPhoto(page: Page): Promise<void> {
  await pressButtons(page, 'Trench coat', 'View photo');
}

/** Opens the photo screen of an item with `cutoutStatus`, then presses `buttonNames`. */
function createPhotoScenario(
  stateName: string,
  cutoutStatus: CutoutStatusesById[string],
  ...buttonNames: string[]
): Scenario {
  return createScenario(`item-photo-${stateName}`, { [COAT_ID]: cutoutStatus }, async (page) => {
    await openCoatPhoto(page);
    await pressButtons(page, ...buttonNames);
  });
}

export const scenarios: Scenario[] = [
  createScenario('closet-cutout-progress', MIXED_STATUSES, (page) =>
    page.getByRole('img', { name: /^Cutting out/ }).waitFor(),
  ),
  createScenario('closet-cutout-review', REVIEW_STATUSES),
  createScenario(
    'closet-cutout-halted',
    { ...MIXED_STATUSES, [COAT_ID]: 'pending', 'item-midi-dress': 'pending' },
    (page) => page.getByRole('button', { name: 'Try again' }).waitFor(),
    FAIL_MODEL_SCRIPT,
  ),
  createScenario(
    'closet-cutout-crash',
    MIXED_STATUSES,
    (page) => page.getByText(/closed the app twice/).waitFor(),
    RECORD_CRASHES_SCRIPT,
  ),
  createScenario('cutout-review-full', REVIEW_STATUSES, (page) => pressButtons(page, 'Review')),
  createScenario('item-detail-cutout-review', REVIEW_STATUSES, (page) =>
    pressButtons(page, 'Trench coat'),
  ),
  { name: 'cutout-review-empty', path: '/items/cutouts' },
  createPhotoScenario('original', 'none'),
  createPhotoScenario('pending', 'pending'),
  createPhotoScenario('cutout', 'applied'),
  createPhotoScenario('declined', 'declined'),
  createPhotoScenario('cutout-error', 'failed'),
  createScenario(
    'item-photo-missing',
    { [COAT_ID]: 'none' },
    openCoatPhoto,
    INVALIDATE_PHOTO_URIS_SCRIPT,
  ),
  createPhotoScenario('replace', 'none', 'Replace photo'),
  createPhotoScenario('paste-help', 'none', 'Paste cut-out'),
  { ...createPhotoScenario('unsupported', 'pending'), fault: 'unsupported-device' },
  {
    name: 'settings-cutouts-unsupported',
    path: '/settings',
    fault: 'unsupported-device',
    steps: (page) => page.getByText('Currency').scrollIntoViewIfNeeded(),
  },
];
