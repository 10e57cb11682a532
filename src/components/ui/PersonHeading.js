// A person's avatar and name, with `children` under the name.
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { Avatar } from './Avatar';

export const PersonHeading = ({ name, children }) => (
  <View style={styles.heading}>
    <Avatar name={name} size={56} />
    <View style={styles.texts}>
      <AppText variant="display" role="heading">
        {name}
      </AppText>
      {children}
    </View>
  </View>
);

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xs,
  },
  texts: { flex: 1, gap: 2 },
});
