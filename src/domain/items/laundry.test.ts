import { buildContext, buildItem, buildWardrobe } from '../../../tests/support/builders';
import { updateItems } from './item-transitions';
import { finishLaundry, isLaundryCandidate, revertFinishLaundry } from './laundry';

const context = buildContext();
const wardrobe = buildWardrobe({
  items: ['laundry', 'laundry', 'storage', 'available'].map((availabilityStatus, index) =>
    buildItem({ id: `item-${index}`, availabilityStatus }),
  ),
});

function getStatuses(result) {
  return result.wardrobe.items.map((item) => item.availabilityStatus);
}

it('makes only the items in the laundry available', () => {
  expect(getStatuses(finishLaundry(wardrobe, context))).toEqual([
    'available',
    'available',
    'storage',
    'available',
  ]);
});

it.each([
  ['tops', 'available', true],
  ['tops', 'archived', false],
  ['outerwear', 'available', false],
])(
  'isLaundryCandidate for category %s and status %s returns %s',
  (category, availabilityStatus, expectedResult) => {
    expect(isLaundryCandidate(buildItem({ category, availabilityStatus }))).toBe(expectedResult);
  },
);

it('rejects when no item is in the laundry', () => {
  expect(finishLaundry(buildWardrobe(), context).reason).toBe('laundryEmpty');
});

it('reverts only the items whose status has not changed since', () => {
  const finished = finishLaundry(wardrobe, context);
  const archived = updateItems(
    finished.wardrobe,
    ['item-1'],
    () => ({ availabilityStatus: 'archived' }),
    context,
  );
  const reverted = revertFinishLaundry(archived.wardrobe, finished.value, context);
  expect(getStatuses(reverted)).toEqual(['laundry', 'archived', 'storage', 'available']);
});
