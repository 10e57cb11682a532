// A phone number or e-mail address that opens the dialer or mail app. A failure is shown in the
// row, because the row can be inside a sheet.
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { formatPhoneNumber } from '../../utils/contactValues';
import { ListItem } from '../ui';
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
    <ListItem
      aria-label={t(`contact.${method}.action`, { recipient: valueText })}
      icon={ICON_BY_CONTACT_METHOD[method]}
      title={valueText}
      titleColor="link"
      isTitleSelectable
      subtitle={failureMessage}
      subtitleColor="error"
      hasChevron={false}
      onPress={openAction.run}
      onLongPress={ignoreLongPress}
    />
  );
};
