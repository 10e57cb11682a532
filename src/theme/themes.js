// The light and dark Paper themes.
import { DefaultTheme } from 'react-native-paper';
import { darkAvatarColors, darkColors, lightAvatarColors, lightColors } from './tokens';

export const lightTheme = {
  ...DefaultTheme,
  dark: false,
  colors: lightColors,
  avatarColors: lightAvatarColors,
};

export const darkTheme = {
  ...DefaultTheme,
  dark: true,
  colors: darkColors,
  avatarColors: darkAvatarColors,
};
