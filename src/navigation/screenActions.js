// Navigation after an async operation, during which the user may have left the screen.

export function goBackIfFocused(navigation) {
  if (navigation.isFocused()) {
    navigation.goBack();
  }
}

export function replaceIfFocused(navigation, routeName, params) {
  if (navigation.isFocused()) {
    navigation.replace(routeName, params);
  }
}
