import { useAtomValue, useStore } from 'jotai';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/app-text';
import { TextButton } from '../../components/controls/text-button';
import { Icon } from '../../components/icon';
import { useHasOpenSheet } from '../../components/overlays/sheet-host';
import { createThemedStyles, useTheme } from '../../components/theme/theme';
import { RADII, SCREEN_MARGIN } from '../../components/theme/tokens';
import { useAnnouncement } from '../../components/use-announcement';
import { dismissToast, toastClearanceAtom, toastsAtom, type Toast } from '../../state/toasts';

const MESSAGE_TIMEOUT_MILLISECONDS = 4000;
const ACTION_TIMEOUT_MILLISECONDS = 8000;
/** Keeps toasts above the tab bar and a screen's primary button. */
const BOTTOM_OFFSET = 76;
/** Keeps toasts below the header of a full-screen sheet. */
const TOP_OFFSET = 60;

export function ToastHost(): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toasts = useAtomValue(toastsAtom);
  const clearance = useAtomValue(toastClearanceAtom);
  // A sheet's buttons occupy the bottom of the screen, so toasts move to the top.
  const hasOpenSheet = useHasOpenSheet();
  const position = hasOpenSheet
    ? { top: insets.top + TOP_OFFSET }
    : { bottom: insets.bottom + BOTTOM_OFFSET + clearance };
  return (
    <KeyboardStickyView
      enabled={!hasOpenSheet}
      pointerEvents="box-none"
      offset={{ opened: insets.bottom }}
      style={[styles.host, position]}
    >
      {toasts.map((toast) => (
        <ToastCard key={toast.id} toast={toast} />
      ))}
    </KeyboardStickyView>
  );
}

function ToastCard({ toast: { id, message, tone, action } }: { toast: Toast }): ReactNode {
  const styles = useStyles();
  const { animationDuration } = useTheme();
  const store = useStore();
  const timeout = action ? ACTION_TIMEOUT_MILLISECONDS : MESSAGE_TIMEOUT_MILLISECONDS;
  useAnnouncement(message);

  useEffect(() => {
    const timer = setTimeout(() => dismissToast(store, id), timeout);
    return () => clearTimeout(timer);
  }, [store, id, timeout]);

  function handleActionPress(): unknown {
    dismissToast(store, id);
    return action?.onPress();
  }

  return (
    <Animated.View
      pointerEvents={action ? 'auto' : 'none'}
      entering={animationDuration > 0 ? FadeInDown.duration(animationDuration) : undefined}
      exiting={animationDuration > 0 ? FadeOut.duration(animationDuration) : undefined}
      style={[styles.toast, tone === 'error' && styles.errorToast]}
    >
      {tone === 'error' && <Icon icon={CircleAlert} color="textInverse" />}
      <AppText role="alert" variant="smallMedium" color="textInverse" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <>
          <View style={styles.divider} />
          <TextButton label={action.label} color="textInverse" onPress={handleActionPress} />
        </>
      )}
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  host: { position: 'absolute', left: SCREEN_MARGIN, right: SCREEN_MARGIN, gap: 8 },
  toast: {
    minHeight: 48,
    paddingHorizontal: 16,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    borderRadius: RADII.field,
    backgroundColor: colors.accent,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.2)',
  },
  errorToast: { backgroundColor: colors.error },
  message: { flex: 1, paddingVertical: 12 },
  divider: { width: 1, height: 20, opacity: 0.35, backgroundColor: colors.textInverse },
}));
