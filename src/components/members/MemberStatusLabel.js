// A member's status, in its color.
import { useTranslation } from 'react-i18next';
import { StatusLabel } from '../ui';

const TONE_BY_STATUS = {
  active: 'success',
  suspended: 'error',
  retired: 'info',
  withdrawn: 'neutral',
};

export const MemberStatusLabel = ({ status }) => {
  const { t } = useTranslation('members');
  return <StatusLabel label={t(`status.${status}`)} tone={TONE_BY_STATUS[status]} />;
};
