import { render } from '@testing-library/react-native';
import { Activity } from 'react';

import { recordAnnouncements } from '../../tests/support/record-announcements';
import { useAnnouncement, useChangeAnnouncement } from './use-announcement';

function Message({ text }) {
  useAnnouncement(text);
  return null;
}

function Value({ text }) {
  useChangeAnnouncement(text);
  return null;
}

it('announces a message once when its tab loses and regains focus', async () => {
  const messages = recordAnnouncements();
  const createTab = (mode) => (
    <Activity mode={mode}>
      <Message text="Cut-outs are paused" />
    </Activity>
  );

  const { rerender } = await render(createTab('visible'));
  await rerender(createTab('hidden'));
  await rerender(createTab('visible'));

  expect(messages).toEqual(['Cut-outs are paused']);
});

it('announces a changed value, but not the initial one', async () => {
  const messages = recordAnnouncements();

  const { rerender } = await render(<Value text="20" />);
  await rerender(<Value text="21" />);

  expect(messages).toEqual(['21']);
});
