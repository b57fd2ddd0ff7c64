import { buildContext, buildItem, buildWardrobe } from '../../../tests/support/builders';
import { setItemPhoto } from '../items/item-photo';
import {
  cancelCutouts,
  findNextCutoutJob,
  queueCutouts,
  setAutomaticRemoval,
  setCutoutApplied,
} from './cutout-transitions';

const PENDING = { photoFileName: 'a.jpg', cutoutStatus: 'pending' };
const APPLIED = { photoFileName: 'a.jpg', cutoutFileName: 'a.png', cutoutStatus: 'applied' };

/** The items get the ids `item-0`, `item-1` and so on. */
function buildItemWardrobe(...fieldSets) {
  const items = fieldSets.map((fields, index) => buildItem({ id: `item-${index}`, ...fields }));
  return buildWardrobe({ items });
}

function getStatuses({ wardrobe }) {
  return wardrobe.items.map((item) => item.cutoutStatus);
}

describe('setItemPhoto', () => {
  const setPhoto = (wardrobe, fileName) =>
    setItemPhoto(wardrobe, 'item-0', fileName, buildContext());

  it('queues a photo with a background', () => {
    expect(getStatuses(setPhoto(buildItemWardrobe(APPLIED), 'b.jpg'))).toEqual(['pending']);
  });

  it('queues nothing while automatic removal is off', () => {
    const { wardrobe } = setAutomaticRemoval(buildItemWardrobe({}), false);
    expect(getStatuses(setPhoto(wardrobe, 'b.jpg'))).toEqual(['none']);
  });

  it('stores a transparent image beside the original', () => {
    expect(setPhoto(buildItemWardrobe(PENDING), 'a.png').wardrobe.items).toMatchObject([APPLIED]);
  });

  it.each([null, 'old.png'])('replaces the photo %s with a transparent image', (photoFileName) => {
    const { wardrobe } = setPhoto(buildItemWardrobe({ photoFileName }), 'b.png');
    expect(wardrobe.items).toMatchObject([{ photoFileName: 'b.png', cutoutStatus: 'none' }]);
  });
});

describe('queueCutouts', () => {
  it('queues only the selected items that show a background', () => {
    const photo = { photoFileName: 'a.jpg' };
    const wardrobe = buildItemWardrobe(photo, {}, { photoFileName: 'a.png' }, APPLIED, photo);
    const result = queueCutouts(wardrobe, ['item-0', 'item-1', 'item-2', 'item-3', 'deleted']);
    expect(getStatuses(result)).toEqual(['pending', 'none', 'none', 'applied', 'none']);
  });

  it('applies a declined cut-out instead of replacing it', () => {
    const wardrobe = buildItemWardrobe({ ...APPLIED, cutoutStatus: 'declined' });
    expect(queueCutouts(wardrobe, ['item-0']).wardrobe.items).toMatchObject([APPLIED]);
  });

  it('rejects a selection without a background', () => {
    expect(queueCutouts(buildItemWardrobe(APPLIED), ['item-0']).reason).toBe(
      'noBackgroundToRemove',
    );
  });
});

it('selects the most recently saved pending item as the next job', () => {
  const { items } = buildItemWardrobe(PENDING, {
    ...PENDING,
    updatedAt: '2030-01-01T00:00:00.000Z',
  });
  expect(findNextCutoutJob(items)).toEqual({ itemId: 'item-1', photoFileName: 'a.jpg' });
});

it('cancels the job of one item', () => {
  const result = cancelCutouts(buildItemWardrobe(PENDING, PENDING), 'item-1');
  expect(getStatuses(result)).toEqual(['pending', 'none']);
});

it('empties the queue and keeps finished cut-outs when automatic removal is turned off', () => {
  const result = setAutomaticRemoval(buildItemWardrobe(PENDING, APPLIED), false);
  expect(getStatuses(result)).toEqual(['none', 'applied']);
});

it('keeps both files when the cut-out is declined', () => {
  const { wardrobe } = setCutoutApplied(buildItemWardrobe(APPLIED), 'item-0', false);
  expect(wardrobe.items).toMatchObject([{ ...APPLIED, cutoutStatus: 'declined' }]);
});
