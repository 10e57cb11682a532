// The base of everything tappable: a button role, the minimum target size and pressed feedback.
import { useContext } from 'react';
import { Pressable } from 'react-native';
import { UserActivityContext } from '../../context/UserActivityContext';
import { createStyleHook } from '../../theme/createStyleHook';
import { sizes } from '../../theme/tokens';

/** `feedback` is `highlight` (a gray background) or `dim` (for filled controls and links). */
export const Touchable = ({ feedback = 'highlight', style, onPress, ...pressableProps }) => {
  const styles = useStyles();
  const recordActivity = useContext(UserActivityContext);

  // A screen reader or a hardware keyboard presses without a touch event.
  const handlePress = () => {
    onPress();
    recordActivity();
  };

  return (
    <Pressable
      role="button"
      onPress={handlePress}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles[feedback],
        pressableProps.disabled && !pressableProps['aria-busy'] && styles.dim,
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
