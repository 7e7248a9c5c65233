import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Gives Android's Back button to `onBack`, ahead of the navigator, while there is one. */
export function useBackButton(onBack: (() => void) | undefined) {
  const isWanted = Platform.OS === 'android' && onBack !== undefined;
  const goBack = useEffectEvent(() => onBack?.());
  useEffect(() => {
    if (!isWanted) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      goBack();
      return true;
    });
    return () => subscription.remove();
  }, [isWanted]);
}
