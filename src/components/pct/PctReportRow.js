// One row of the report list: a `draft` on this device or a `submission` on the server.
import { useTranslation } from 'react-i18next';
import { capitalizeFirstLetter } from '../../../server/contract/formatters';
import { countMembers } from '../../../server/contract/pctTotals';
import { useProfile } from '../../context/SessionContext';
import { useFormatters } from '../../hooks/useFormatters';
import { getAffiliateLabel } from '../../utils/affiliateText';
import { joinTexts } from '../../utils/joinTexts';
import { formatReportTotal } from '../../utils/submissionText';
import { useDraftText } from '../drafts/useDraftText';
import { SubmissionStatusLabel } from '../submissions/SubmissionStatusLabel';
import { AppText, ListItem } from '../ui';

const MonthRow = ({ affiliateLabel, month, amountText, status, ...itemProps }) => {
  const { formatMonthName } = useFormatters();
  return (
    <ListItem
      title={joinTexts(affiliateLabel, capitalizeFirstLetter(formatMonthName(month)))}
      trailing={
        <>
          {amountText && (
            <AppText variant="bodyMedium" isTabular>
              {amountText}
            </AppText>
          )}
          <SubmissionStatusLabel status={status} />
        </>
      }
      {...itemProps}
    />
  );
};

const DraftMonthRow = ({ draft, ...itemProps }) => {
  const { affiliateLabel, amountText, stateText, hasProblem } = useDraftText(draft);
  return (
    <MonthRow
      affiliateLabel={affiliateLabel}
      month={draft.payload.month}
      subtitle={stateText}
      subtitleColor={hasProblem ? 'error' : undefined}
      amountText={amountText}
      status={draft.syncState}
      {...itemProps}
    />
  );
};

export const PctReportRow = ({ draft, submission, ...itemProps }) => {
  const { t, i18n } = useTranslation('pct');
  const profile = useProfile();
  if (draft) {
    return <DraftMonthRow draft={draft} {...itemProps} />;
  }
  const { affiliate, month, lines, authorName, totalCents, status } = submission;
  return (
    <MonthRow
      affiliateLabel={affiliate.id !== profile.affiliateId && getAffiliateLabel(t, affiliate)}
      month={month}
      subtitle={joinTexts(t('memberCount', { count: countMembers(lines) }), authorName)}
      amountText={formatReportTotal(i18n, totalCents)}
      status={status}
      {...itemProps}
    />
  );
};
