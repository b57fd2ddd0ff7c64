import { formatByteCount } from './format-byte-count';

it.each([
  [1, '1 KB'],
  [84_000, '84 KB'],
  [999_001, '1 MB'],
  [12_460_000, '12.5 MB'],
  [999_950_000, '1 GB'],
  [16_000_000_000, '16 GB'],
])('formats %d as %s', (byteCount, expectedText) => {
  expect(formatByteCount(byteCount)).toBe(expectedText);
});
