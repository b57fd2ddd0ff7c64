import { buildContext, buildWardrobe } from '../../../tests/support/builders';
import { markGuideRead } from './mark-guide-read';

describe('markGuideRead', () => {
  const { wardrobe } = markGuideRead(buildWardrobe(), 'moths', buildContext());

  it('records context.now as readAt', () => {
    expect(wardrobe.guideProgress).toMatchObject([
      { guideId: 'moths', readAt: '2027-01-22T12:00:00.000Z' },
    ]);
  });

  it('awards 3 points', () => {
    expect(wardrobe.settings.points).toBe(3);
  });

  it('changes nothing for a guide that is already read', () => {
    expect(markGuideRead(wardrobe, 'moths', buildContext()).wardrobe).toBe(wardrobe);
  });
});
