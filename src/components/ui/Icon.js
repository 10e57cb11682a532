// A decorative Feather icon. `color` is the name of a color token.
import { Feather } from '@react-native-vector-icons/feather/static';
import { useTheme } from 'react-native-paper';

export const Icon = ({ name, size = 20, color = 'onSurfaceVariant' }) => {
  const { colors } = useTheme();
  return <Feather name={name} size={size} color={colors[color]} aria-hidden />;
};
