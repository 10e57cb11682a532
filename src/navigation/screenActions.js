// Navigation after an async operation, during which the user may have left the screen.
import { StackActions } from '@react-navigation/native';

export function goBackIfFocused(navigation) {
  if (navigation.isFocused()) {
    navigation.goBack();
  }
}

/**
 * Replaces the screen that owns `navigation`, if it is still in the stack. Without `target`, the
 * action would replace whichever screen is on top.
 */
export function replaceScreen(navigation, routeName, params) {
  navigation.dispatch({
    ...StackActions.replace(routeName, params),
    target: navigation.getState().key,
  });
}
