import { useNavigation, useRouter } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { useServices } from '../../services/services';

/** Opens today's wear log when the reminder is tapped while the app runs. */
export function useReminderTaps(): void {
  const { reminderScheduler } = useServices();
  const router = useRouter();
  const navigation = useNavigation();
  const handleTap = useEffectEvent(() => {
    // The restore screen covers this stack, and must stay in front while it replaces the wardrobe.
    if (navigation.isFocused()) router.navigate('/wear/log');
  });
  useEffect(() => reminderScheduler.subscribeToTaps(() => handleTap()), [reminderScheduler]);
}
