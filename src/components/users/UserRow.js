// A user's name, role and status in one row. An administrator also sees the affiliate.
import { useTranslation } from 'react-i18next';
import { usePermission, useProfile } from '../../context/SessionContext';
import { joinTexts } from '../../utils/joinTexts';
import { Avatar, ListItem } from '../ui';
import { UserStatusLabel } from './UserStatusLabel';
import { getUserAffiliateLabel } from './userText';

export const UserRow = ({ user, ...itemProps }) => {
  const { t } = useTranslation('users');
  const isOwnAccount = useProfile().id === user.id;
  const hasAllAffiliates = usePermission('allAffiliates.access');
  return (
    <ListItem
      leading={<Avatar name={user.fullName} />}
      title={isOwnAccount ? t('ownName', { name: user.fullName }) : user.fullName}
      subtitle={joinTexts(
        t(`common:roles.${user.role}`),
        hasAllAffiliates && user.affiliate && getUserAffiliateLabel(t, user),
      )}
      trailing={<UserStatusLabel status={user.status} />}
      {...itemProps}
    />
  );
};
