import { formatColumnTitle, formatExamples } from './column-texts';

it('truncates a long header with an ellipsis', () => {
  expect(formatColumnTitle({ header: 'a'.repeat(500), index: 0 })).toBe(`${'a'.repeat(60)}…`);
});

it('lists distinct examples on one line', () => {
  expect(formatExamples({ sampleValues: ['Navy', 'Navy', 'Light\nblue'] })).toBe(
    'Navy · Light blue',
  );
});
