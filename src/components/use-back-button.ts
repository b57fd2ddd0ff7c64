import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `isEnabled`, the Android back button calls `onBackPress` instead of leaving the screen. */
export function useBackButton(isEnabled: boolean, onBackPress: () => void): void {
  const handleBackPress = useEffectEvent(onBackPress);
  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBackPress();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled]);
}
