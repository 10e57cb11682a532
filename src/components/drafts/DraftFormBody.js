// The scrolling part of a submission form: why it is being edited, its fields, and its actions.
import { useTranslation } from 'react-i18next';
import { usePermission } from '../../context/SessionContext';
import { getDraftErrorMessage } from '../../utils/errorMessages';
import { AffiliateField } from '../affiliates/AffiliateField';
import { ReviewCommentAlert } from '../submissions/ReviewCommentAlert';
import { InlineAlert, ScrollContent } from '../ui';
import { DraftFormActions } from './DraftFormActions';

export const DraftFormBody = ({
  submissionForm: { draft, autosaver },
  onAffiliateChange,
  children,
}) => {
  const { t } = useTranslation('drafts');
  const hasAffiliateField = usePermission('allAffiliates.access');
  return (
    <ScrollContent>
      {draft.syncState === 'failed' && (
        <InlineAlert tone="error" title={t('notSent')} message={getDraftErrorMessage(t, draft)} />
      )}
      <ReviewCommentAlert comment={draft.reviewComment} />
      {hasAffiliateField && (
        <AffiliateField isReadOnly={draft.serverId !== null} onValueChange={onAffiliateChange} />
      )}
      {children}
      <DraftFormActions draft={draft} autosaver={autosaver} />
    </ScrollContent>
  );
};
