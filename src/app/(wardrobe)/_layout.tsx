import { ScreenErrorFallback } from '../../screens/root/error-screen';

export { ErrorScreen as ErrorBoundary } from '../../screens/root/error-screen';
export { WardrobeLayout as default } from '../../screens/root/wardrobe-layout';

export const unstable_settings = {
  // Puts the tabs below a screen that a link opens directly.
  anchor: '(tabs)',
  screenErrorBoundary: ScreenErrorFallback,
};
