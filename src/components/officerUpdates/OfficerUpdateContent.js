// The part of a submission's detail that is particular to an officer update.
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { getSubmissionTitle } from '../../utils/submissionText';
import { ContactRow } from '../contact/ContactRow';
import { SubmissionHeading } from '../submissions/SubmissionHeading';
import { AppText, Card, ListSection, Section, ValueRow } from '../ui';
import { EndedTermAlert } from './EndedTermAlert';
import { PositionChange } from './PositionChange';

export const OfficerUpdateContent = ({ submission }) => {
  const { t, i18n } = useTranslation('officerUpdates');
  const { formatDate } = useFormatters();
  const { status, position, effectiveDate, contactPhone, contactEmail, reason } = submission;
  return (
    <>
      <SubmissionHeading submission={submission} title={getSubmissionTitle(i18n, submission)} />
      {status !== 'accepted' && (
        <EndedTermAlert position={position} effectiveDate={effectiveDate} />
      )}
      <PositionChange update={submission} />
      <ListSection>
        <ValueRow label={t('effectiveDate')} value={formatDate(effectiveDate)} />
      </ListSection>
      <ListSection title={t('contacts')}>
        {contactPhone && <ContactRow method="phone" value={contactPhone} />}
        {contactEmail && <ContactRow method="email" value={contactEmail} />}
      </ListSection>
      <Section title={t('reason')}>
        <Card isPadded>
          <AppText selectable>{reason}</AppText>
        </Card>
      </Section>
    </>
  );
};
