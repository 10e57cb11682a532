// A button that shows only an icon. `label` is its accessible name.
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { radii } from '../../theme/tokens';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export const IconButton = ({ icon, label, size, color, isLoading = false, ...touchableProps }) => {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isLoading}
      style={styles.button}
      {...touchableProps}
    >
      {isLoading ? (
        <ActivityIndicator color={colors.link} aria-hidden />
      ) : (
        <Icon name={icon} size={size} color={color} />
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
