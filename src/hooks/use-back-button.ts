import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `active` on the screen in front, Android's back button does this instead of leaving. */
export function useBackButton(onBack: () => void, active = true): void {
  const focused = useIsFocused();
  const goBack = useEffectEvent(onBack);
  useEffect(() => {
    if (!active || !focused || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      goBack();
      return true;
    });
    return () => subscription.remove();
  }, [active, focused]);
}
