export { ErrorScreen as ErrorBoundary } from '../../screens/root/error-screen';
export { WardrobeLayout as default } from '../../screens/root/wardrobe-layout';

// Puts the tabs below a screen that a link opens directly.
export const unstable_settings = { anchor: '(tabs)' };
