import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useFooterHeight } from '../../components/layout/footer-height';
import { useIsBottomSheetOpen } from '../../components/overlays/sheet-host';
import { SCREEN_MARGIN } from '../../components/theme/tokens';
import { toastClearanceAtom, toastEdgeAtom, toastsAtom } from '../../state/toasts';
import { ToastCard } from './toast-card';
import { UnlockToast } from './unlock-toast';

/** Keeps toasts above the tab bar. */
const BOTTOM_OFFSET = 76;
const TOAST_GAP = 8;

export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  const toasts = useAtomValue(toastsAtom);
  const clearance = useAtomValue(toastClearanceAtom);
  const edge = useAtomValue(toastEdgeAtom);
  const footerHeight = useFooterHeight();
  const bottom = Math.max(insets.bottom + BOTTOM_OFFSET + clearance, footerHeight + TOAST_GAP);
  // A bottom sheet occupies the usual position, so toasts move to the top.
  const isAtTop = useIsBottomSheetOpen() || edge === 'top';
  return (
    <KeyboardStickyView
      enabled={!isAtTop}
      pointerEvents="box-none"
      offset={{ opened: insets.bottom }}
      style={[
        styles.host,
        isAtTop ? styles.topHost : styles.bottomHost,
        { top: insets.top, bottom },
      ]}
    >
      <UnlockToast />
      {toasts.map((toast) => (
        <ToastCard key={toast.id} toast={toast} />
      ))}
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', left: 0, right: 0, gap: TOAST_GAP },
  // Wider than the content, so that a toast covers the top bar's buttons completely.
  topHost: { justifyContent: 'flex-start', paddingTop: 4, paddingHorizontal: 12 },
  bottomHost: { justifyContent: 'flex-end', paddingHorizontal: SCREEN_MARGIN },
});
