import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { useRef, type ReactNode } from 'react';
import { StyleSheet, type GestureResponderEvent } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';

import { Touchable } from '../../../components/controls/touchable';
import { Icon } from '../../../components/icon';
import { MIN_TOUCH_SIZE } from '../../../components/theme/tokens';
import { useAppActions } from '../../../state/use-app-actions';

const DRAG_DELAY_MILLISECONDS = 220;
/** Below the touch slop of a scroll view, so the drag starts before the list scrolls. */
const DRAG_DISTANCE = 5;

/** A hold or a vertical movement drags the surrounding row; a tap calls `onPress`. */
export function DragHandle({ label, onPress }: { label: string; onPress: () => void }): ReactNode {
  const dragRow = useReorderableDrag();
  const { playHaptic } = useAppActions();
  const touchStartY = useRef(0);
  const isDragging = useRef(false);

  function startDrag(): void {
    if (isDragging.current) return;
    isDragging.current = true;
    playHaptic('selection');
    dragRow();
  }

  function handlePressIn({ nativeEvent }: GestureResponderEvent): void {
    touchStartY.current = nativeEvent.pageY;
    isDragging.current = false;
  }

  function handlePressMove({ nativeEvent }: GestureResponderEvent): void {
    if (Math.abs(nativeEvent.pageY - touchStartY.current) >= DRAG_DISTANCE) startDrag();
  }

  return (
    <Touchable
      aria-label={label}
      delayLongPress={DRAG_DELAY_MILLISECONDS}
      onPressIn={handlePressIn}
      onPressMove={handlePressMove}
      onLongPress={startDrag}
      onPress={() => {
        if (!isDragging.current) onPress();
      }}
      style={styles.handle}
    >
      <Icon icon={GripVertical} size={18} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  handle: { width: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
});
