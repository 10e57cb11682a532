// The status of a server record, or the `syncState` of a draft on the device.
import { useTranslation } from 'react-i18next';
import { StatusLabel } from '../ui';

const TONE_BY_STATUS = {
  editing: 'neutral',
  queued: 'warning',
  sending: 'warning',
  failed: 'error',
  draft: 'neutral',
  submitted: 'info',
  returned: 'warning',
  accepted: 'success',
};

export const SubmissionStatusLabel = ({ status }) => {
  const { t } = useTranslation('submissions');
  return <StatusLabel label={t(`status.${status}`)} tone={TONE_BY_STATUS[status]} />;
};
