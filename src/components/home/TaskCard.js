// A card on Home: a task, its status and, in `children`, the button that does it.
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { AppText, Card } from '../ui';

export const TaskCard = ({ title, subtitle, status, children }) => (
  <Card isPadded>
    <View accessible style={styles.summary}>
      <View style={styles.texts}>
        <AppText variant="title">{title}</AppText>
        <AppText variant="secondary">{subtitle}</AppText>
      </View>
      {status}
    </View>
    {children}
  </Card>
);

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: '55%' },
});
