// The base of every text input: the theme's font and colors, and typing counts as activity.
import { useContext, useMemo } from 'react';
import { TextInput } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useTheme } from 'react-native-paper';
import { UserActivityContext } from '../../context/UserActivityContext';
import { createStyleHook } from '../../theme/createStyleHook';
import { fontFamilies, MAX_FONT_SCALE, sizes, typography } from '../../theme/tokens';

export const AppTextInput = ({ onChangeText, style, ...inputProps }) => {
  const styles = useStyles();
  const { t } = useTranslation('ui');
  const { colors } = useTheme();
  const recordActivity = useContext(UserActivityContext);
  const hasNextKey = inputProps.returnKeyType === 'next';
  // Memoized because an input renders on every keystroke.
  const returnKeyLabel = useMemo(() => t(hasNextKey ? 'next' : 'done'), [hasNextKey, t]);

  const handleChangeText = text => {
    onChangeText(text);
    recordActivity();
  };

  return (
    <TextInput
      onChangeText={handleChangeText}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.onSurfaceMuted}
      cursorColor={colors.link}
      disableFullscreenUI
      // iOS number pads have no return key. This labels the button that is added above them.
      inputAccessoryViewButtonLabel={returnKeyLabel}
      style={[styles.input, style]}
      {...inputProps}
    />
  );
};

const useStyles = createStyleHook(colors => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    padding: 0,
    color: colors.onSurface,
    fontFamily: fontFamilies.regular,
    fontSize: typography.body.fontSize,
  },
}));
