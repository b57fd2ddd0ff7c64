import { Tabs } from 'expo-router/js-tabs';
import { useAtomValue, useSetAtom } from 'jotai';
import { Fragment, type ReactNode } from 'react';

import { loadCountAtom } from '../../state/app-store';
import { unlockToastAtom } from '../../state/toasts';
import { TabBar, TABS } from './tab-bar';

export function TabsLayout(): ReactNode {
  const loadCount = useAtomValue(loadCountAtom);
  const setUnlockToast = useSetAtom(unlockToastAtom);
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      // The unlock toast would cover the primary action of the next tab's empty state.
      screenListeners={{ tabPress: () => setUnlockToast([]) }}
      // The key discards each tab's search, filters and selection when the wardrobe is replaced.
      screenLayout={({ children }) => <Fragment key={loadCount}>{children}</Fragment>}
      tabBar={(props) => <TabBar {...props} />}
    >
      {TABS.map(({ name, label }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{ title: label }}
          // React Activity cleans up the effects of an unfocused tab, which ends its atom
          // subscriptions. A Skia canvas throws after that cleanup, so `useInsights` ends its own.
          activityEnabled={name !== 'insights'}
        />
      ))}
    </Tabs>
  );
}
