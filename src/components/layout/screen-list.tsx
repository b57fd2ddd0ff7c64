import { LegendList, type LegendListProps } from '@legendapp/list/react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SCREEN_MARGIN } from '../theme/tokens';
import { useScrollEndPadding } from './screen';
import { useListScrollReset } from './use-list-scroll-reset';

type ScreenListProps<Entry> = LegendListProps<Entry> & {
  /** The list scrolls to its start whenever this value changes. */
  scrollResetKey?: unknown;
  horizontalPadding?: number;
};

/** A recycling list that fills the screen. A row re-renders when its data or `renderItem` changes. */
export function ScreenList<Entry>({
  scrollResetKey,
  horizontalPadding = SCREEN_MARGIN,
  ...listProps
}: ScreenListProps<Entry>): ReactNode {
  const listRef = useListScrollReset(scrollResetKey);
  const paddingBottom = useScrollEndPadding();
  return (
    <LegendList
      ref={listRef}
      extraData={listProps.renderItem}
      recycleItems
      maintainVisibleContentPosition={false}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      style={styles.list}
      contentContainerStyle={{
        paddingLeft: horizontalPadding,
        paddingRight: horizontalPadding,
        paddingBottom,
      }}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({ list: { flex: 1 } });
