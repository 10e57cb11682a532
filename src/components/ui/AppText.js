// Text in one of the typography variants. `color` is the name of a color token, and `align` is
// `center` or `right`.
import { StyleSheet, Text } from 'react-native';
import { createStyleHook } from '../../theme/createStyleHook';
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
  const colorStyles = useColorStyles();
  return (
    <Text
      maxFontSizeMultiplier={
        HEADING_VARIANTS.includes(variant) ? MAX_HEADING_FONT_SCALE : MAX_FONT_SCALE
      }
      style={[
        styles[variant],
        colorStyles[color],
        alignmentStyles[align],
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

const alignmentStyles = StyleSheet.create({
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});

const useColorStyles = createStyleHook(colors =>
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);
