import { fireEvent, screen } from '@testing-library/react-native';

import { buildItems, buildWardrobe, TEST_NOW } from '../../../tests/support/builders';
import { recordAnnouncements } from '../../../tests/support/record-announcements';
import { renderApp } from '../../../tests/support/render-app';
import { pressButtons } from '../../../tests/support/user-actions';

const buildUnlock = (achievementId) => ({ id: achievementId, achievementId, unlockedAt: TEST_NOW });

describe('Achievements screen', () => {
  beforeEach(async () => {
    const wardrobe = buildWardrobe({
      items: buildItems(7),
      unlocks: [buildUnlock('first-item')],
      settings: { points: 120 },
    });
    await renderApp({ wardrobe, initialUrl: '/achievements' });
  });

  it('shows the level and the points to the next level', () => {
    expect(
      screen.getByRole('button', { name: 'Level 2, Organizer, 120 points, 180 more to Stylist' }),
    ).toBeOnTheScreen();
  });

  it('marks the current level in the levels sheet', async () => {
    await pressButtons(/^Level 2/);
    expect((await screen.findByText('Your level')).parent).toHaveTextContent(/^Organizer/);
  });

  it('shows the progress of a locked achievement', () => {
    expect(
      screen.getByRole('button', {
        name: 'Taking stock, Catalog 10 items you own, 7 of 10, locked',
      }),
    ).toBeOnTheScreen();
  });

  it('shows the date in the sheet of an unlocked achievement', async () => {
    await pressButtons(/^First item/);
    expect(await screen.findByText('Unlocked Jan 22, 2027')).toBeOnTheScreen();
  });
});

describe('unlock toast', () => {
  /** Reaches the end of a guide, which commits once and evaluates all achievements. */
  async function renderAndCommit(collections = {}) {
    const app = await renderApp({
      wardrobe: buildWardrobe(collections),
      initialUrl: '/guides/moths',
    });
    await fireEvent(screen.getByLabelText('Keep moths out'), 'contentSizeChange', 390, 844);
    await screen.findByRole('status');
    return app;
  }

  it('combines the unlocks of one commit', async () => {
    await renderAndCommit({ items: buildItems(10) });
    expect(screen.getByText('First item, Taking stock, Page turner')).toBeOnTheScreen();
  });

  it('adds the points of the unlocks of one commit', async () => {
    await renderAndCommit({ items: buildItems(10) });
    expect(screen.getByText('+15')).toBeOnTheScreen();
  });

  it('plays one haptic for the unlocks of one commit', async () => {
    const app = await renderAndCommit({ items: buildItems(10) });
    expect(app.services.haptics.playedEffects).toEqual(['success']);
  });

  it('announces the unlock', async () => {
    const messages = recordAnnouncements();
    await renderAndCommit();
    expect(messages).toEqual(['Achievement unlocked: Page turner. 5 points']);
  });

  it('omits the points of an achievement worth 0', async () => {
    await renderAndCommit({ items: buildItems(1), unlocks: [buildUnlock('first-guide')] });
    expect(screen.getByText('First item')).toBeOnTheScreen();
    expect(screen.queryByText('+0')).not.toBeOnTheScreen();
  });

  it('disappears on a press', async () => {
    await renderAndCommit();
    await pressButtons('Dismiss achievement');
    expect(screen.queryByRole('status')).not.toBeOnTheScreen();
  });

  it('disappears on a tab press', async () => {
    await renderAndCommit();
    await pressButtons('Back');
    expect(screen.getByRole('status')).toBeOnTheScreen();

    await fireEvent.press(screen.getByRole('tab', { name: 'Insights' }));

    expect(screen.queryByRole('status')).not.toBeOnTheScreen();
  });

  it('disappears after 4 seconds', async () => {
    const app = await renderAndCommit();
    await app.advanceTime(4000);
    expect(screen.queryByRole('status')).not.toBeOnTheScreen();
  });
});
