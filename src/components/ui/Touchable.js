// The base of everything tappable: a button role, the minimum target size and pressed feedback.
import { Pressable } from 'react-native';
import { createStyleHook } from '../../theme/createStyleHook';
import { sizes } from '../../theme/tokens';

/** `feedback` is `highlight` (a gray background) or `dim` (for filled controls and links). */
export const Touchable = ({ feedback = 'highlight', style, ...pressableProps }) => {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles[feedback],
        pressableProps.disabled && styles.dim,
      ]}
      {...pressableProps}
    />
  );
};

const useStyles = createStyleHook(colors => ({
  target: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget },
  highlight: { backgroundColor: colors.surfaceVariant },
  dim: { opacity: 0.6 },
}));
