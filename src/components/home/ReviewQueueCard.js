// How many reports and updates wait for review, with the button that opens the queue.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ROUTES } from '../../navigation/routes';
import { joinTexts } from '../../utils/joinTexts';
import { Button, Icon } from '../ui';
import { TaskCard } from './TaskCard';

export const ReviewQueueCard = ({ countByKind }) => {
  const { t } = useTranslation('home', { keyPrefix: 'overview.review' });
  const navigation = useNavigation();
  const { pct_report: reportCount, officer_update: updateCount } = countByKind;

  if (reportCount + updateCount === 0) {
    return (
      <TaskCard
        title={t('emptyTitle')}
        subtitle={t('emptyMessage')}
        status={<Icon name="check-circle" size={22} color="success" />}
      />
    );
  }
  return (
    <TaskCard
      title={t('title', { waitingCount: reportCount + updateCount })}
      subtitle={joinTexts(
        reportCount > 0 && t('reportCount', { count: reportCount }),
        updateCount > 0 && t('updateCount', { count: updateCount }),
      )}
    >
      <Button label={t('action')} onPress={() => navigation.navigate(ROUTES.reviewQueue)} />
    </TaskCard>
  );
};
