// The days left until `dueDate`, or the days since it passed.
import { useTranslation } from 'react-i18next';
import { countDaysBetween } from '../../../server/contract/dates';
import { getCurrentDate } from '../../utils/calendarDate';
import { StatusLabel } from '../ui';

export const DeadlineLabel = ({ dueDate }) => {
  const { t } = useTranslation('home');
  const dayCount = countDaysBetween(getCurrentDate(), dueDate);
  if (dayCount < 0) {
    return <StatusLabel tone="error" label={t('common:daysLate', { count: -dayCount })} />;
  }
  return (
    <StatusLabel
      tone="warning"
      label={dayCount === 0 ? t('due.today') : t('due.daysLeft', { count: dayCount })}
    />
  );
};
