// Active, Invited or Inactive.
import { useTranslation } from 'react-i18next';
import { StatusLabel } from '../ui';

const TONE_BY_STATUS = { active: 'success', invited: 'warning', inactive: 'neutral' };

export const UserStatusLabel = ({ status }) => {
  const { t } = useTranslation('users');
  return <StatusLabel label={t(`status.${status}`)} tone={TONE_BY_STATUS[status]} />;
};
