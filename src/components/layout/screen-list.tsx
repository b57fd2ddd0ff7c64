import { LegendList, type LegendListProps } from '@legendapp/list/react-native';
import { useIsFocused } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SCREEN_MARGIN } from '../theme/tokens';
import { useScrollEndPadding } from './screen';
import { useListScrollReset } from './use-list-scroll-reset';

type ScreenListProps<Entry> = LegendListProps<Entry> & {
  /** The list scrolls to its start whenever this value changes. */
  scrollResetKey?: unknown;
  horizontalPadding?: number;
};

/** Keeps its previous `children` while `isFrozen`. */
const Freeze = memo(
  function Freeze({ children }: { isFrozen: boolean; children: ReactNode }): ReactNode {
    return children;
  },
  (_previousProps, { isFrozen }) => isFrozen,
);

/** A recycling list that fills the screen. A row re-renders when its data or `renderItem` changes. */
export function ScreenList<Entry>({
  scrollResetKey,
  horizontalPadding = SCREEN_MARGIN,
  ...listProps
}: ScreenListProps<Entry>): ReactNode {
  const listRef = useListScrollReset(scrollResetKey);
  const paddingBottom = useScrollEndPadding();
  // LegendList measures every row that re-renders. A row under `display: none` has height 0, and
  // the list would then render all of `data` to fill its viewport.
  const isCovered = !useIsFocused();
  return (
    <Freeze isFrozen={isCovered}>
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
    </Freeze>
  );
}

const styles = StyleSheet.create({ list: { flex: 1 } });
