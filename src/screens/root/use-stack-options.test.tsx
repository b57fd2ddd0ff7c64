import { renderHook } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { ThemeContext } from '../../components/theme/theme';
import { useStackOptions } from './use-stack-options';

it.each([
  [0, { ios: 'none', android: 'none' }],
  [150, { ios: 'simple_push', android: 'fade' }],
  [250, { ios: 'simple_push', android: 'ios_from_right' }],
])('selects the animation for animationDuration %d', async (animationDuration, expected) => {
  const { result } = await renderHook(useStackOptions, {
    wrapper: ({ children }) => (
      <ThemeContext value={{ animationDuration }}>{children}</ThemeContext>
    ),
  });
  expect(result.current.animation).toBe(expected[Platform.OS]);
});
