// Fills a screen or pane that has no content: what happened, and in `children` the next step.
import { ScrollView, StyleSheet, View } from 'react-native';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { IconCircle } from './IconCircle';

export const EmptyView = ({ icon, tone, title, message, onRefresh, children }) => (
  <ScrollView
    keyboardShouldPersistTaps="handled"
    refreshControl={useRefreshControl(onRefresh)}
    contentContainerStyle={styles.container}
  >
    <IconCircle icon={icon} tone={tone} />
    <AppText variant="title" role="heading" align="center" style={styles.text}>
      {title}
    </AppText>
    {Boolean(message) && (
      <AppText variant="secondary" align="center" style={styles.text}>
        {message}
      </AppText>
    )}
    {children && <View style={styles.actions}>{children}</View>}
  </ScrollView>
);

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
    paddingBottom: 64,
  },
  text: { width: '100%', maxWidth: 340 },
  actions: { gap: spacing.sm, maxWidth: '100%', marginTop: spacing.md },
});
