import {useEffect, useEffectEvent} from 'react';
import {BackHandler} from 'react-native';

/** Takes over Android's back button. The latest to do so is asked. */
export function useBackPress(active: boolean, onBack: () => void) {
  const goBack = useEffectEvent(onBack);
  useEffect(() => {
    if (!active) return;
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        goBack();
        return true;
      },
    );
    return () => subscription.remove();
  }, [active]);
}
