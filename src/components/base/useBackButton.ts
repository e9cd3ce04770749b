import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** Takes Android's back button from the navigator while `isEnabled`. The last to enable wins. */
export function useBackButton(isEnabled: boolean, onPress: () => void): void {
  // Subscribing again for each new `onPress` would move this handler ahead of later ones.
  const handlePress = useEffectEvent(() => {
    onPress();
    return true;
  });
  useEffect(() => {
    if (!isEnabled) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handlePress());
    return () => subscription.remove();
  }, [isEnabled]);
}
