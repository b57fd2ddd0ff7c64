import {
  buildContext,
  buildItem,
  buildPackingList,
  buildPackingRow,
} from '../../../tests/support/builders';
import { addDays } from '../dates/local-date';
import { rescaleDailyRows } from './rescale-daily-rows';

const TOPS = [buildItem(), buildItem()];
const LINKED_ROWS = TOPS.map(({ id }) =>
  buildPackingRow({ label: id, itemId: id, origin: 'closet' }),
);

function buildDailyRow(label, qty, checked = false) {
  return buildPackingRow({ label, qty, checked, origin: 'generated' });
}

/** Rescales a list of 4 nights to `nightCount`, and returns its generated rows. */
function rescaleRows(rows, nightCount) {
  const dates = { startDate: '2027-06-01', endDate: addDays('2027-06-01', nightCount) };
  return rescaleDailyRows(buildPackingList({ rows }), dates, TOPS, buildContext()).filter(
    (row) => row.origin === 'generated',
  );
}

it('unchecks a row that grows', () => {
  expect(rescaleRows([buildDailyRow('Socks', 5, true)], 6)).toMatchObject([
    { qty: 7, checked: false },
  ]);
});

it('keeps the check of a row that shrinks', () => {
  expect(rescaleRows([buildDailyRow('Socks', 5, true)], 2)).toMatchObject([
    { qty: 3, checked: true },
  ]);
});

it('keeps a quantity of 1 when no linked item replaces the row', () => {
  expect(rescaleRows([buildDailyRow('Socks', 2)], 1)).toMatchObject([{ qty: 1 }]);
});

it('removes a row that falls to 0 when linked items replace it', () => {
  expect(rescaleRows([...LINKED_ROWS, buildDailyRow('Tops', 3)], 1)).toEqual([]);
});

it('restores a row that linked items had replaced, for the added nights', () => {
  expect(rescaleRows(LINKED_ROWS, 7)).toMatchObject([{ label: 'Tops', qty: 3 }]);
});

it('restores no row when the night count is unchanged', () => {
  expect(rescaleRows(LINKED_ROWS, 4)).toEqual([]);
});

it('does not restore a row that the user deleted', () => {
  expect(rescaleRows([], 7)).toEqual([]);
});
