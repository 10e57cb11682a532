// The logo and the app's name in Home's header.
import { StyleSheet, View } from 'react-native';
import { displayName } from '../../../app.json';
import { fontFamilies, spacing } from '../../theme/tokens';
import { AppText, Logo } from '../ui';

export const BrandTitle = () => (
  <View style={styles.row}>
    <Logo size={28} />
    <AppText variant="title" style={styles.name}>
      {displayName}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingLeft: spacing.md },
  name: { fontFamily: fontFamilies.bold },
});
