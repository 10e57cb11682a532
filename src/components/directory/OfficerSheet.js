// An officer's term and contacts and, if `canUpdate`, the actions that start an officer update.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { ROUTES } from '../../navigation/routes';
import { getOfficerTitleLabel } from '../../utils/submissionText';
import { ContactRow } from '../contact/ContactRow';
import { BottomSheet, ListItem, ListSection } from '../ui';

export const OfficerSheet = ({ officer, canUpdate, errorMessage, onClose }) => {
  const { t } = useTranslation('directory');
  const { formatDate } = useFormatters();
  const navigation = useNavigation();

  const buildAction = (changeType, icon) => ({
    label: t(`officers.${changeType}`),
    icon,
    variant: 'secondary',
    onPress() {
      onClose();
      navigation.navigate(ROUTES.officerUpdateForm, {
        affiliateId: officer.affiliateId,
        changeType,
        positionId: officer.id,
      });
    },
  });

  return (
    <BottomSheet
      title={officer.personName}
      actions={canUpdate && [buildAction('replace', 'repeat'), buildAction('remove', 'user-minus')]}
      errorMessage={errorMessage}
      onClose={onClose}
    >
      <ListSection>
        <ListItem
          accessible
          icon="award"
          title={getOfficerTitleLabel(t, officer.title)}
          subtitle={t('officers.since', { date: formatDate(officer.startDate) })}
        />
        {officer.phone && <ContactRow method="phone" value={officer.phone} />}
        {officer.email && <ContactRow method="email" value={officer.email} />}
      </ListSection>
    </BottomSheet>
  );
};
