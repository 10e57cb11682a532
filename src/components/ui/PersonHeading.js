// A person's avatar and name, with `children` under the name.
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { Avatar } from './Avatar';
import { useIsStackedLayout } from './PaneContext';

export const PersonHeading = ({ name, children }) => {
  const isStacked = useIsStackedLayout();
  return (
    <View style={[styles.heading, !isStacked && styles.row]}>
      <Avatar name={name} size={56} />
      <View style={[styles.texts, !isStacked && styles.rowTexts]}>
        <AppText variant="display" role="heading">
          {name}
        </AppText>
        {children}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  heading: { gap: spacing.md, paddingHorizontal: spacing.xs },
  texts: { gap: 2 },
  rowTexts: { flex: 1 },
});
