import { useEffect, useEffectEvent } from 'react';
import { useNavigation } from '@react-navigation/native';

/** Calls `listener` each time the user comes back to the screen. */
export function useRefocusEffect(listener) {
  const navigation = useNavigation();
  const notifyListener = useEffectEvent(listener);

  useEffect(() => {
    let hasLeftScreen = false;
    const unsubscribeFromBlur = navigation.addListener('blur', () => {
      hasLeftScreen = true;
    });
    const unsubscribeFromFocus = navigation.addListener(
      'focus',
      () => hasLeftScreen && notifyListener(),
    );
    return () => {
      unsubscribeFromBlur();
      unsubscribeFromFocus();
    };
  }, [navigation]);
}
