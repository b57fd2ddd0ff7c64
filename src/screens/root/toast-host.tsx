import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useFooterHeight } from '../../components/layout/footer-height';
import { useIsBottomSheetOpen } from '../../components/overlays/sheet-host';
import { SCREEN_MARGIN } from '../../components/theme/tokens';
import { toastClearanceAtom, toastsAtom } from '../../state/toasts';
import { ToastCard } from './toast-card';
import { UnlockToast } from './unlock-toast';

/** Keeps toasts above the tab bar. */
const BOTTOM_OFFSET = 76;
const TOAST_GAP = 8;

export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  const toasts = useAtomValue(toastsAtom);
  const clearance = useAtomValue(toastClearanceAtom);
  const footerHeight = useFooterHeight();
  const bottom = Math.max(insets.bottom + BOTTOM_OFFSET + clearance, footerHeight + TOAST_GAP);
  // A bottom sheet occupies the usual position, so toasts move to the top.
  const isBottomSheetOpen = useIsBottomSheetOpen();
  const justifyContent = isBottomSheetOpen ? 'flex-start' : 'flex-end';
  return (
    <KeyboardStickyView
      enabled={!isBottomSheetOpen}
      pointerEvents="box-none"
      offset={{ opened: insets.bottom }}
      style={[styles.host, { top: insets.top + TOAST_GAP, bottom, justifyContent }]}
    >
      <UnlockToast />
      {toasts.map((toast) => (
        <ToastCard key={toast.id} toast={toast} />
      ))}
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', left: SCREEN_MARGIN, right: SCREEN_MARGIN, gap: TOAST_GAP },
});
