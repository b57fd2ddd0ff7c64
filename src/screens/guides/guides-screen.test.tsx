import { fireEvent, screen } from '@testing-library/react-native';

import { buildWardrobe, TEST_NOW } from '../../../tests/support/builders';
import { renderApp } from '../../../tests/support/render-app';
import { enterText, pressButtons, pressControl } from '../../../tests/support/user-actions';

const MOTHS_URL = '/guides/moths';
const getReader = () => screen.getByLabelText('Keep moths out');

async function scrollReader(offset) {
  await fireEvent.scroll(getReader(), { nativeEvent: { contentOffset: { x: 0, y: offset } } });
}

async function listReadGuideIds(app) {
  return (await app.readWardrobe()).guideProgress.map((progress) => progress.guideId);
}

describe('guide list', () => {
  it('opens a guide found by a word in its body', async () => {
    const app = await renderApp({ initialUrl: '/guides' });
    await enterText('Search guides', 'cedar');
    await pressButtons(/^Keep moths out/);
    expect(app.getPathname()).toBe('/guides/moths');
  });

  it('offers all topics when the selected topic has no match', async () => {
    await renderApp({ initialUrl: '/guides' });
    await pressControl('radio', 'Color');
    await enterText('Search guides', 'cedar');
    await pressButtons('Search all topics');
    expect(await screen.findByRole('button', { name: /^Keep moths out/ })).toBeOnTheScreen();
  });

  it('shows the read mark after returning from the reader', async () => {
    await renderApp({ initialUrl: '/guides' });
    await pressControl('radio', 'Storage');
    await pressButtons(/^Keep moths out/);
    await scrollReader(1688);
    await pressButtons('Back');
    expect(
      await screen.findByRole('button', { name: /^Keep moths out.*finished$/ }),
    ).toBeOnTheScreen();
  });

  it('counts the read guides of a topic', async () => {
    const guideProgress = [{ id: 'progress', guideId: 'first-capsule', readAt: TEST_NOW }];
    await renderApp({ wardrobe: buildWardrobe({ guideProgress }), initialUrl: '/guides' });
    expect(await screen.findByText('1 of 5 read')).toBeOnTheScreen();
  });
});

describe('guide reader', () => {
  it('leaves a partly scrolled guide unread', async () => {
    const app = await renderApp({ initialUrl: MOTHS_URL });
    await scrollReader(800);
    expect(await listReadGuideIds(app)).toEqual([]);
  });

  it('marks a guide that fits in the viewport read without a scroll event', async () => {
    const app = await renderApp({ initialUrl: MOTHS_URL });
    await fireEvent(getReader(), 'contentSizeChange', 390, 844);
    expect(await listReadGuideIds(app)).toEqual(['moths']);
  });

  it('offers a retry after a failed write', async () => {
    const app = await renderApp({ initialUrl: MOTHS_URL });
    app.services.database.setWriteFailure(true);
    await scrollReader(1688);
    await screen.findByText("Couldn't save, try again");
    app.services.database.setWriteFailure(false);
    await pressButtons('Mark as read');
    expect(await listReadGuideIds(app)).toEqual(['moths']);
  });

  it('opens the next guide unread', async () => {
    const app = await renderApp({ initialUrl: MOTHS_URL });
    await scrollReader(1688);
    await pressButtons(/^More room in a small closet/);
    expect(app.getPathname()).toBe('/guides/small-closets');
    expect(await listReadGuideIds(app)).toEqual(['moths']);
  });
});
