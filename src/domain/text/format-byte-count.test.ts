import { formatByteCount } from './format-byte-count';

it.each([
  [1, '1 KB'],
  [84_000, '84 KB'],
  [12_460_000, '12.5 MB'],
  [16_000_000_000, '16 GB'],
])('formats %d as %s', (byteCount, expectedText) => {
  expect(formatByteCount(byteCount)).toBe(expectedText);
});
