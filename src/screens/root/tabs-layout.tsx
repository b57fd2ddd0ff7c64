import { Tabs } from 'expo-router/js-tabs';
import { useAtomValue } from 'jotai';
import { Fragment, type ReactNode } from 'react';

import { loadCountAtom } from '../../state/app-store';
import { TabBar, TABS } from './tab-bar';

export function TabsLayout(): ReactNode {
  const loadCount = useAtomValue(loadCountAtom);
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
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
