// The e-mail address, role and affiliate of a user. `children` adds rows.
import { useTranslation } from 'react-i18next';
import { ListSection, ValueRow } from '../ui';
import { getUserAffiliateLabel } from './userText';

export const AccountSection = ({ user, children }) => {
  const { t } = useTranslation('users');
  return (
    <ListSection title={t('account')}>
      <ValueRow label={t('common:email')} value={user.email} />
      <ValueRow label={t('role')} value={t(`common:roles.${user.role}`)} />
      <ValueRow label={t('common:affiliate')} value={getUserAffiliateLabel(t, user)} />
      {children}
    </ListSection>
  );
};
