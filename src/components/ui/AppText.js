// Text in one of the typography variants. `color` is the name of a color token.
import { StyleSheet, Text } from 'react-native';
import { useTheme } from 'react-native-paper';
import { MAX_FONT_SCALE, MAX_HEADING_FONT_SCALE, typography } from '../../theme/tokens';

const DEFAULT_COLOR_BY_VARIANT = {
  label: 'onSurfaceVariant',
  secondary: 'onSurfaceVariant',
  secondaryMedium: 'onSurfaceVariant',
  caption: 'onSurfaceMuted',
};

const HEADING_VARIANTS = ['hero', 'display', 'metric'];

export const AppText = ({
  variant = 'body',
  color = DEFAULT_COLOR_BY_VARIANT[variant] ?? 'onSurface',
  align,
  isTabular = false,
  style,
  ...textProps
}) => {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={
        HEADING_VARIANTS.includes(variant) ? MAX_HEADING_FONT_SCALE : MAX_FONT_SCALE
      }
      style={[
        styles[variant],
        { color: colors[color], textAlign: align },
        isTabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
};

const styles = StyleSheet.create({
  ...typography,
  tabular: { fontVariant: ['tabular-nums'] },
});
