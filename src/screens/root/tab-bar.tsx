import type { BottomTabBarProps } from 'expo-router/js-tabs';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Layers from 'lucide-react-native/icons/layers';
import Luggage from 'lucide-react-native/icons/luggage';
import Shirt from 'lucide-react-native/icons/shirt';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/app-text';
import { Touchable } from '../../components/controls/touchable';
import { Icon } from '../../components/icon';
import { createThemedStyles } from '../../components/theme/theme';

export const TABS = [
  { name: 'index', label: 'Closet', icon: Shirt },
  { name: 'outfits', label: 'Outfits', icon: Layers },
  { name: 'plan', label: 'Plan', icon: Luggage },
  { name: 'insights', label: 'Insights', icon: ChartPie },
  { name: 'more', label: 'More', icon: Ellipsis },
];

export function TabBar({
  state,
  descriptors,
  emitter,
  navigateToTab,
  insets,
}: BottomTabBarProps): ReactNode {
  const styles = useStyles();

  function handleTabPress(name: string): void {
    const target = state.routes.find((route) => route.name === name)?.key;
    if (target === undefined) return;
    // `useScrollToTop` listens for this event.
    emitter.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigateToTab(target);
  }

  // A screen hides the tab bar with the standard option `tabBarStyle: { display: 'none' }`.
  const tabBarStyle = descriptors[state.routes[state.index]?.key ?? '']?.options.tabBarStyle;
  if (tabBarStyle && 'display' in tabBarStyle && tabBarStyle.display === 'none') return null;

  return (
    <View role="tablist" style={[styles.tabBar, { paddingBottom: Math.max(insets.bottom, 4) }]}>
      {TABS.map(({ name, label, icon }) => {
        const isSelected = state.routes[state.index]?.name === name;
        const color = isSelected ? 'accent' : 'textSecondary';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            onPress={() => handleTabPress(name)}
            style={styles.tab}
          >
            <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
              <Icon icon={icon} size={22} color={color} />
            </View>
            <AppText
              variant="captionMedium"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
            >
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tabBar: {
    flexDirection: 'row',
    paddingHorizontal: 4,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
  tab: { flex: 1, alignItems: 'center', paddingTop: 6 },
  indicator: {
    paddingHorizontal: 16,
    paddingVertical: 4,
    borderRadius: 15,
    backgroundColor: colors.background,
  },
  selectedIndicator: { backgroundColor: colors.accentBackground },
}));
