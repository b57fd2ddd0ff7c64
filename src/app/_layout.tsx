export { ErrorScreen as ErrorBoundary } from '../screens/root/error-screen';
export { RootLayout as default } from '../screens/root/root-layout';
