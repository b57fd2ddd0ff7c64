import { countGuideWords, formatReadingTime, listBodyTexts } from './guide-text';
import { GUIDE_IDS, GUIDE_TOPICS } from './guide-topics';
import { findNextGuide, GUIDES } from './guides';

const listAllTexts = (guide) => [guide.title, guide.summary, ...listBodyTexts(guide)];
const listTopicGuides = (topic) => GUIDES.filter((guide) => guide.topic === topic);
const findMatchingTexts = (pattern) =>
  GUIDES.flatMap(listAllTexts).filter((text) => pattern.test(text));

describe('GUIDES', () => {
  it('has five guides for each of eight topics', () => {
    expect(GUIDE_TOPICS.map((topic) => listTopicGuides(topic).length)).toEqual([
      5, 5, 5, 5, 5, 5, 5, 5,
    ]);
  });

  it('has 40 distinct ids', () => {
    expect(new Set(GUIDE_IDS).size).toBe(40);
  });

  it.each(GUIDES)('has 250 to 450 words in $id', (guide) => {
    expect(countGuideWords(guide)).toBeGreaterThanOrEqual(250);
    expect(countGuideWords(guide)).toBeLessThanOrEqual(450);
  });

  it('repeats no sentence of three or more words', () => {
    const sentences = GUIDES.flatMap(listAllTexts)
      .flatMap((text) => text.toLowerCase().split(/[.?!](?: |$)/))
      .filter((sentence) => sentence.split(' ').length >= 3)
      .sort();

    expect(sentences.length).toBeGreaterThan(1000);
    expect(sentences.filter((sentence, index) => sentence === sentences[index - 1])).toEqual([]);
  });

  it.each([
    ['colors', 'swatches'],
    ['capsules', 'garments'],
    ['packing', 'garments'],
  ])('gives every guide on %s a %s block', (topic, blockType) => {
    expect(
      listTopicGuides(topic).filter(({ blocks }) => blocks.some(({ type }) => type === blockType)),
    ).toHaveLength(5);
  });

  it('never mentions buying', () => {
    expect(findMatchingTexts(/\b(buy|bought|shop|purchas|invest|splurg)/i)).toEqual([]);
  });

  it('has no gendered words', () => {
    expect(
      findMatchingTexts(/\b((wo)?m[ae]n(swear)?|s?he|his|her|ladies|feminine|masculine)\b/i),
    ).toEqual([]);
  });
});

describe('formatReadingTime', () => {
  it.each([
    [400, '2 min read'],
    [401, '3 min read'],
  ])('formats %i words as "%s"', (wordCount, expectedText) => {
    const text = Array(wordCount).fill('wool').join(' ');
    expect(formatReadingTime({ blocks: [{ type: 'paragraph', text }] })).toBe(expectedText);
  });
});

describe('findNextGuide', () => {
  it('skips read guides', () => {
    expect(findNextGuide('first-capsule', new Set(['outfit-math'])).id).toBe('work-capsule');
  });

  it('wraps around after the last guide', () => {
    expect(findNextGuide('mountain-trip', new Set()).id).toBe('first-capsule');
  });

  it('returns the following guide when all are read', () => {
    expect(findNextGuide('neutrals', new Set(GUIDE_IDS)).id).toBe('color-wheel');
  });
});
