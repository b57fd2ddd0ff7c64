import fc from 'fast-check';
import { searchTemplates } from './search-templates';
import { TEMPLATES } from './templates';

function searchIds(query) {
  return searchTemplates(query).map((template) => template.id);
}

describe('searchTemplates', () => {
  it('returns every template for a blank query', () => {
    expect(searchTemplates('  ')).toBe(TEMPLATES);
  });

  it('returns no template for an unknown word', () => {
    expect(searchIds('spaceship')).toEqual([]);
  });

  it.each([
    ['jumper', 'sweater'],
    ['trainers', 'sneakers'],
    ['dungarees', 'overalls'],
    ['pyjamas', 'pajamas'],
  ])('resolves the UK term %s to %s', (query, expectedId) => {
    expect(searchIds(query)[0]).toBe(expectedId);
  });

  it.each(['T-SHIRT', 't shirt', 'tshirt', 'T-shirts', 'tée'])(
    'ranks t-shirt first for the spelling %s',
    (query) => {
      expect(searchIds(query)[0]).toBe('t-shirt');
    },
  );

  it('ranks a name that ends with the query above a name that starts with it', () => {
    const ids = searchIds('dress');

    expect(ids.filter((id) => ['dress-shirt', 'wrap-dress'].includes(id))).toEqual([
      'wrap-dress',
      'dress-shirt',
    ]);
  });

  it('matches the end of a compound name', () => {
    expect(searchIds('breaker')).toEqual(['windbreaker']);
  });

  it('matches words in any order', () => {
    expect(searchIds('boots chelsea')).toEqual(['chelsea-boots']);
  });

  it('matches the category label', () => {
    expect(searchIds('swimwear')).toContain('bikini');
  });

  it.each(['light blue jeans', 'grey jeans'])('ignores the color words in "%s"', (query) => {
    expect(searchIds(query)[0]).toBe('jeans');
  });

  it('does not match "shorts" to the adjective "short"', () => {
    expect(searchIds('shorts')).not.toContain('mini-skirt');
  });

  it('treats a color word on its own as a prefix', () => {
    expect(searchIds('tan')[0]).toBe('tank-top');
  });

  it('ranks each template first for its name and for each of its synonyms', () => {
    const misrankedTerms = TEMPLATES.flatMap((template) =>
      [template.defaultName, ...template.synonyms].filter(
        (term) => searchIds(term)[0] !== template.id,
      ),
    );

    expect(misrankedTerms).toEqual([]);
  });

  it('includes a template for every prefix of its name', () => {
    fc.assert(
      fc.property(fc.constantFrom(...TEMPLATES), fc.nat(20), (template, prefixLength) => {
        expect(searchIds(template.defaultName.slice(0, prefixLength))).toContain(template.id);
      }),
      { seed: 1 },
    );
  });
});
