import { createNavigationContainerRef } from '@react-navigation/native';

/** Lets code outside a screen read the current route. */
export const navigationRef = createNavigationContainerRef();
