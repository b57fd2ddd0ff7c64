import { GUIDES } from './guides';
import { searchGuides } from './search-guides';

function buildGuide(title, text) {
  return { title, summary: '', topic: 'care', blocks: [{ type: 'paragraph', text }] };
}

const TEST_GUIDES = [
  buildGuide('Jackets', "Don't iron tailored wool."),
  buildGuide('Sweaters', 'Wash red wool and gray wool at 85°F (30°C).'),
  buildGuide('Wool', 'Wear it over a T-shirt.'),
];

function searchTitles(query) {
  return searchGuides(TEST_GUIDES, query).map((guide) => guide.title);
}

describe('searchGuides', () => {
  it('ranks a title match first, then body matches by frequency', () => {
    expect(searchTitles('wool')).toEqual(['Wool', 'Sweaters', 'Jackets']);
  });

  it('requires every word, in any order', () => {
    expect(searchTitles('wool jacket')).toEqual(['Jackets']);
  });

  it('matches only the start of a word', () => {
    expect(searchTitles('red')).toEqual(['Sweaters']);
  });

  it('matches the topic label', () => {
    expect(searchTitles('care')).toHaveLength(3);
  });

  it.each([
    [' SWÉATER ', 'Sweaters'],
    ['don’t', 'Jackets'],
    ['t shirt', 'Wool'],
    ['(30°C', 'Sweaters'],
  ])('ignores case, accents and punctuation in "%s"', (query, expectedTitle) => {
    expect(searchTitles(query)).toEqual([expectedTitle]);
  });

  it('ranks each bundled guide first for its own title', () => {
    expect(GUIDES.map(({ title }) => searchGuides(GUIDES, title)[0].id)).toEqual(
      GUIDES.map(({ id }) => id),
    );
  });
});
