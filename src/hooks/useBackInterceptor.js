import { useNavigation, usePreventRemove } from '@react-navigation/native';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** While `isActive`, the back button and back gesture call `onBack` and stay on the screen. */
export function useBackInterceptor(isActive, onBack) {
  const navigation = useNavigation();
  usePreventRemove(isActive, ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type)) {
      onBack(action);
    } else {
      navigation.dispatch(action);
    }
  });
}
