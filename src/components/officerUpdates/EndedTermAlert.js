// Warns that an update cannot be accepted because `position` ends before `effectiveDate`.
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { hasTermEnded } from '../../services/officerUpdateForm';
import { InlineAlert } from '../ui';

export const EndedTermAlert = ({ position, effectiveDate }) => {
  const { t } = useTranslation('officerUpdates');
  const { formatDate } = useFormatters();
  if (!position || !hasTermEnded(position, effectiveDate)) {
    return null;
  }
  return (
    <InlineAlert
      tone="warning"
      message={t('term.endsEarlier', {
        name: position.personName,
        date: formatDate(position.endDate),
      })}
    />
  );
};
