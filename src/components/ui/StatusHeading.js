// The large icon, title and explanation at the top of a screen that reports an outcome.
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { IconCircle } from './IconCircle';

export const StatusHeading = ({ title, message, ...iconProps }) => {
  useAnnouncement(`${title} ${message}`);
  return (
    <View style={styles.heading}>
      <IconCircle {...iconProps} />
      <AppText variant="display" role="heading" align="center">
        {title}
      </AppText>
      <AppText color="onSurfaceVariant" align="center">
        {message}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  heading: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingTop: spacing.xxl,
    paddingBottom: spacing.md,
  },
});
