import { createFakeImageUri, createPixels } from '../../dev/fakes/fake-image';
import { createRandomPicker } from '../../dev/fixtures/random-picker';
import { addDays, toLocalDate } from '../../src/domain/dates/local-date';
import { MAX_NAME_LENGTH } from '../../src/domain/wardrobe/field-schemas';

const NAMES = [
  'Socks',
  'socks',
  'Crème blouse',
  '着物',
  'photo.jpg',
  `Levi's "501"; DROP TABLE records`,
  'n'.repeat(MAX_NAME_LENGTH),
  '👗'.repeat(MAX_NAME_LENGTH / 2),
];
const DAY_OFFSETS = [-400, -2, -1, 0, 0, 0, 1, 2, 40];
/** One id in this many is the id of no record, as on a screen whose record has been deleted. */
const STALE_ID_INTERVAL = 12;

/** Returns the source of one step's input. Equal values of `seed` and `app` give equal input. */
export function createRandomInput(seed, app) {
  const pickValue = createRandomPicker(seed);

  function pickInteger(min, max) {
    return pickValue(Array.from({ length: max - min + 1 }, (_value, index) => min + index));
  }

  function pickList(maxLength, pickElement) {
    return [...new Set(Array.from({ length: pickInteger(1, maxLength) }, pickElement))];
  }

  /** Prefers the last `values`, so that consecutive steps often concern the same records. */
  function pickRecent(values) {
    return pickValue(values.slice(-pickValue([1, 1, 4, values.length])));
  }

  function pickRecordId(records) {
    const isStale = records.length === 0 || pickInteger(1, STALE_ID_INTERVAL) === 1;
    return isStale ? 'stale-id' : pickRecent(records).id;
  }

  function pickId(collectionName) {
    return pickRecordId(app.getWardrobe()[collectionName]);
  }

  return {
    pickValue,
    pickInteger,
    pickList,
    pickRecent,
    pickRecordId,
    pickId,
    pickItemIds: (maxLength = 6) => pickList(maxLength, () => pickId('items')),
    pickBoolean: () => pickValue([false, true]),
    pickName: () => pickValue(NAMES),
    pickDate: () =>
      addDays(toLocalDate(app.services.clock.getCurrentTime()), pickValue(DAY_OFFSETS)),
    pickImageUri() {
      const rgba = [pickInteger(0, 255), 47, 79, pickValue([255, 255, 255, 200])];
      return createFakeImageUri(createPixels(4, 4, () => rgba));
    },
  };
}
