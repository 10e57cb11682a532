// A dot and a word. `tone` is neutral, info, success, warning or error.
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { radii } from '../../theme/tokens';
import { AppText } from './AppText';

export const StatusLabel = ({ label, tone }) => {
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      <View style={[styles.dot, { backgroundColor: colors[tone] }]} />
      <AppText variant="secondaryMedium" color={tone} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
  dot: { width: 7, height: 7, borderRadius: radii.pill },
  label: { flexShrink: 1 },
});
