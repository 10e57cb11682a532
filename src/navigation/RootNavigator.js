// One native stack. Screens draw their own header through ScreenContainer.
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTheme } from 'react-native-paper';
import { hasPermission } from '../../server/contract/permissions';
import { useProfile } from '../context/SessionContext';
import { navigationRef } from './navigationRef';
import { SIGNED_IN_SCREENS, SIGNED_OUT_SCREENS } from './screens';

const Stack = createNativeStackNavigator();

function listScreens(profile) {
  if (!profile) {
    return SIGNED_OUT_SCREENS;
  }
  return SIGNED_IN_SCREENS.filter(
    ({ permission }) => !permission || hasPermission(profile, permission),
  );
}

export const RootNavigator = () => {
  const profile = useProfile();
  const { dark, colors } = useTheme();
  const navigationTheme = {
    ...DefaultTheme,
    dark,
    colors: { ...DefaultTheme.colors, background: colors.background },
  };

  return (
    <NavigationContainer ref={navigationRef} theme={navigationTheme}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {listScreens(profile).map(({ name, component }) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
};
