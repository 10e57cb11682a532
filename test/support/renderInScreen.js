// Renders a component in a navigator screen with the app's theme and translations, and no server.
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { ThemeProvider } from 'react-native-paper';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { i18n } from '../../src/config/i18n';
import { lightTheme } from '../../src/theme/themes';

export const SAFE_AREA_INSETS = { top: 47, right: 21, bottom: 34, left: 22 };

const Stack = createNativeStackNavigator();

const ScreenWrapper = ({ children }) => (
  <ThemeProvider theme={lightTheme}>
    <I18nextProvider i18n={i18n}>
      <NavigationContainer>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Test">
            {() => (
              <SafeAreaInsetsContext value={SAFE_AREA_INSETS}>{children}</SafeAreaInsetsContext>
            )}
          </Stack.Screen>
        </Stack.Navigator>
      </NavigationContainer>
    </I18nextProvider>
  </ThemeProvider>
);

export function renderInScreen(element) {
  i18n.changeLanguage('en');
  return render(element, { wrapper: ScreenWrapper });
}
