import {
  LegendList,
  type LegendListProps,
  type LegendListRenderItemProps,
} from '@legendapp/list/react-native';
import { useIsFocused } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { css } from 'react-native-reanimated';

import { useTheme } from '../theme/theme';
import { SCREEN_MARGIN } from '../theme/tokens';
import { useScrollEndPadding } from './screen';
import { useInsertedKeys } from './use-inserted-keys';
import { useListScrollReset } from './use-list-scroll-reset';

// A recycled row does not mount, so an insertion uses keyframes, not an `entering` animation.
const INSERTION_KEYFRAMES = css.keyframes({
  from: { opacity: 0, transform: [{ scale: 0.92 }] },
  to: { opacity: 1, transform: [{ scale: 1 }] },
});

interface ScreenListProps<Entry> extends Omit<LegendListProps<Entry>, 'children'> {
  data: readonly Entry[];
  keyExtractor: (entry: Entry, index: number) => string;
  renderItem: (row: LegendListRenderItemProps<Entry>) => ReactNode;
  /** The list scrolls to its start whenever this value changes. */
  scrollResetKey?: unknown;
  horizontalPadding?: number;
}

/** Keeps its previous `children` while `isFrozen`. */
const Freeze = memo(
  function Freeze({ children }: { isFrozen: boolean; children: ReactNode }): ReactNode {
    return children;
  },
  (_previousProps, { isFrozen }) => isFrozen,
);

/** A recycling list that fills the screen. A row re-renders when its data or `renderItem` changes. */
export function ScreenList<Entry>({
  data,
  keyExtractor,
  renderItem,
  scrollResetKey,
  horizontalPadding = SCREEN_MARGIN,
  ...listProps
}: ScreenListProps<Entry>): ReactNode {
  const listRef = useListScrollReset(scrollResetKey);
  const paddingBottom = useScrollEndPadding();
  // LegendList measures every row that re-renders. A row under `display: none` has height 0, and
  // the list would then render all of `data` to fill its viewport.
  const isCovered = !useIsFocused();
  const { animationDuration } = useTheme();
  const insertedKeys = useInsertedKeys(data, keyExtractor, scrollResetKey);
  const insertionStyle = { animationName: INSERTION_KEYFRAMES, animationDuration };

  const renderRow = (row: LegendListRenderItemProps<Entry>): ReactNode => (
    <Animated.View style={insertedKeys.has(keyExtractor(row.item, row.index)) && insertionStyle}>
      {renderItem(row)}
    </Animated.View>
  );
  return (
    <Freeze isFrozen={isCovered}>
      <LegendList
        ref={listRef}
        data={data}
        keyExtractor={keyExtractor}
        renderItem={renderRow}
        extraData={renderRow}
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
    </Freeze>
  );
}

const styles = StyleSheet.create({ list: { flex: 1 } });
