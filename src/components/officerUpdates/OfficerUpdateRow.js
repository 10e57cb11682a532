// One row of the update list: a `draft` on this device or a `submission` on the server.
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../context/SessionContext';
import { useFormatters } from '../../hooks/useFormatters';
import { getAffiliateLabel } from '../../utils/affiliateText';
import { joinTexts } from '../../utils/joinTexts';
import { getSubmissionTitle } from '../../utils/submissionText';
import { useDraftText } from '../drafts/useDraftText';
import { SubmissionStatusLabel } from '../submissions/SubmissionStatusLabel';
import { ListItem } from '../ui';

function describeChange({ formatShortDate }, { personName, effectiveDate }) {
  return joinTexts(personName.trim(), formatShortDate(effectiveDate));
}

const DraftUpdateRow = ({ draft, ...itemProps }) => {
  const formatters = useFormatters();
  const { title, affiliateLabel, stateText, hasProblem } = useDraftText(draft);
  return (
    <ListItem
      title={title}
      subtitle={`${describeChange(formatters, draft.payload)}\n${joinTexts(affiliateLabel, stateText)}`}
      subtitleColor={hasProblem ? 'error' : undefined}
      trailing={<SubmissionStatusLabel status={draft.syncState} />}
      {...itemProps}
    />
  );
};

export const OfficerUpdateRow = ({ draft, submission, ...itemProps }) => {
  const { t, i18n } = useTranslation('submissions');
  const formatters = useFormatters();
  const profile = useProfile();
  if (draft) {
    return <DraftUpdateRow draft={draft} {...itemProps} />;
  }
  const { affiliate, authorName, status } = submission;
  const byline = joinTexts(
    affiliate.id !== profile.affiliateId && getAffiliateLabel(t, affiliate),
    t('byAuthor', { name: authorName }),
  );
  return (
    <ListItem
      title={getSubmissionTitle(i18n, submission)}
      subtitle={`${describeChange(formatters, submission)}\n${byline}`}
      trailing={<SubmissionStatusLabel status={status} />}
      {...itemProps}
    />
  );
};
