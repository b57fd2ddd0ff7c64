import { Provider as StoreProvider } from 'jotai';
import { useEffect, useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { DoubleTapGuard } from '../../components/controls/double-tap-guard';
import { FooterHeightProvider } from '../../components/layout/footer-height';
import { SheetHost } from '../../components/overlays/sheet-host';
import { useServices } from '../../services/services';
import { createAppStore } from '../../state/app-store';
import { loadWardrobe } from '../../state/load-wardrobe';
import { preloadViewPreferences } from '../../state/view-preferences';
import { AppThemeProvider } from './app-theme-provider';
import { RootNavigator } from './root-navigator';
import { ToastHost } from './toast-host';
import { useTodayRefresh } from './use-today-refresh';

export function RootLayout(): ReactNode {
  const services = useServices();
  const [store] = useState(() => createAppStore(services));
  useTodayRefresh(store);
  useEffect(() => preloadViewPreferences(store), [store]);
  useEffect(() => {
    void loadWardrobe(store);
  }, [store]);

  return (
    <StoreProvider store={store}>
      <SafeAreaProvider>
        <GestureHandlerRootView>
          <KeyboardProvider>
            <AppThemeProvider>
              <DoubleTapGuard>
                <FooterHeightProvider>
                  <SheetHost overlay={<ToastHost />}>
                    <RootNavigator />
                  </SheetHost>
                </FooterHeightProvider>
              </DoubleTapGuard>
            </AppThemeProvider>
          </KeyboardProvider>
        </GestureHandlerRootView>
      </SafeAreaProvider>
    </StoreProvider>
  );
}
