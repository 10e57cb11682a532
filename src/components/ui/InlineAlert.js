// A tinted message. `tone` is info, success, warning or error; errors are announced.
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { radii, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { TextButton } from './TextButton';

const ICON_BY_TONE = {
  info: 'info',
  success: 'check-circle',
  warning: 'alert-triangle',
  error: 'alert-circle',
};
const BORDER_ALPHA_HEX = '33';

export const InlineAlert = ({ tone, icon = ICON_BY_TONE[tone], title, message, action }) => {
  const { colors } = useTheme();
  const isError = tone === 'error';
  useAnnouncement(isError && [title, message].filter(Boolean).join('. '));

  return (
    <View
      role={isError ? 'alert' : undefined}
      style={[
        styles.container,
        {
          backgroundColor: colors[`${tone}Container`],
          borderColor: colors[tone] + BORDER_ALPHA_HEX,
        },
      ]}
    >
      <Icon name={icon} size={18} color={tone} />
      <View style={styles.body}>
        {Boolean(title) && (
          <AppText variant="label" color={tone}>
            {title}
          </AppText>
        )}
        {Boolean(message) && (
          <AppText variant="secondary" color={tone}>
            {message}
          </AppText>
        )}
        {action && <TextButton variant="label" style={styles.action} {...action} />}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  container: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 10,
    padding: spacing.md,
    borderWidth: 1,
    borderRadius: radii.control,
  },
  body: { flex: 1, gap: 2 },
  action: { alignSelf: 'flex-start', marginTop: -spacing.sm, marginBottom: -spacing.md },
});
