// A phone number or e-mail address that opens the dialer or mail app. A failure is shown in the
// row, because the row can be inside a sheet.
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { sizes, spacing } from '../../theme/tokens';
import { formatPhoneNumber } from '../../utils/contactValues';
import { AppText, Icon, Touchable } from '../ui';
import { ICON_BY_CONTACT_METHOD, openContactApp } from './contactMethods';

// Without an onLongPress handler, the long press that selects the text also fires onPress.
function ignoreLongPress() {}

export const ContactRow = ({ method, value }) => {
  const { t } = useTranslation('directory');
  const openAction = useAsyncAction(() => openContactApp(method, value));
  const valueText = method === 'phone' ? formatPhoneNumber(t, value) : value;
  const failureMessage = openAction.error && t(`contact.${method}.failed`);
  useAnnouncement(failureMessage);

  return (
    <Touchable
      aria-label={t(`contact.${method}.action`, { recipient: valueText })}
      onPress={openAction.run}
      onLongPress={ignoreLongPress}
      style={styles.row}
    >
      <Icon name={ICON_BY_CONTACT_METHOD[method]} />
      <View style={styles.texts}>
        <AppText selectable variant="bodyMedium" color="link">
          {valueText}
        </AppText>
        {failureMessage && (
          <AppText variant="secondary" color="error">
            {failureMessage}
          </AppText>
        )}
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.row,
    paddingHorizontal: spacing.lg,
  },
  texts: { flex: 1, paddingVertical: spacing.md },
});
