import { useStore } from 'jotai';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { FadeInDown, FadeOut } from 'react-native-reanimated';

import { AppText } from '../../components/app-text';
import { TextButton } from '../../components/controls/text-button';
import { Touchable } from '../../components/controls/touchable';
import { Icon } from '../../components/icon';
import { createThemedStyles } from '../../components/theme/theme';
import { MIN_TOUCH_SIZE, RADII, SHADOWS } from '../../components/theme/tokens';
import { useAnnouncement } from '../../components/use-announcement';
import { useLayoutAnimation } from '../../components/use-layout-animation';
import { dismissToast, type Toast } from '../../state/toasts';

const MESSAGE_TIMEOUT_MILLISECONDS = 4000;
const ACTION_TIMEOUT_MILLISECONDS = 8000;

export function ToastCard({ toast: { id, message, tone, action } }: { toast: Toast }): ReactNode {
  const styles = useStyles();
  const entering = useLayoutAnimation(FadeInDown);
  const exiting = useLayoutAnimation(FadeOut);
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
      entering={entering}
      exiting={exiting}
      style={[styles.toast, tone === 'error' && styles.errorToast]}
    >
      {tone === 'error' && <Icon icon={CircleAlert} color="textInverse" />}
      <AppText role="alert" variant="smallMedium" color="textInverse" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <>
          <TextButton label={action.label} color="textInverse" onPress={handleActionPress} />
          <View style={styles.divider} />
          <Touchable
            aria-label="Dismiss message"
            onPress={() => dismissToast(store, id)}
            style={styles.dismissButton}
          >
            <Icon icon={X} size={18} color="textInverse" />
          </Touchable>
        </>
      )}
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    minHeight: 48,
    paddingHorizontal: 16,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    borderRadius: RADII.field,
    backgroundColor: colors.accent,
    boxShadow: SHADOWS.toast,
  },
  errorToast: { backgroundColor: colors.error },
  message: { flex: 1, paddingVertical: 12 },
  dismissButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    marginLeft: -12,
    marginRight: -16,
    alignItems: 'center',
    justifyContent: 'center',
  },
  divider: { width: 1, height: 20, opacity: 0.35, backgroundColor: colors.textInverse },
}));
