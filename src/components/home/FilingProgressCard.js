// How many affiliates have filed a month's report, with the button that lists them.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { ROUTES } from '../../navigation/routes';
import { joinTexts } from '../../utils/joinTexts';
import { FilingProgressBar } from '../filing/FilingProgressBar';
import { describeDueDate, describeFilingProgress } from '../filing/filingText';
import { Button } from '../ui';
import { TaskCard } from './TaskCard';

export const FilingProgressCard = ({ filingStatus }) => {
  const { t, i18n } = useTranslation('home');
  const { formatMonthName } = useFormatters();
  const navigation = useNavigation();
  const { month, dueDate, items } = filingStatus;

  if (items.length === 0) {
    return null;
  }
  return (
    <TaskCard
      title={t('overview.filing.title', { month: formatMonthName(month) })}
      subtitle={joinTexts(describeFilingProgress(t, filingStatus), describeDueDate(i18n, dueDate))}
    >
      <FilingProgressBar filingStatus={filingStatus} />
      <Button
        label={t('overview.filing.action')}
        variant="secondary"
        onPress={() => navigation.navigate(ROUTES.filingStatus, { month })}
      />
    </TaskCard>
  );
};
