// One report or update, with its signature, history and the actions that its status allows.
// `summary` is the list's copy, which is shown while the full record loads or cannot be loaded.
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { canReturn, isEditable, isFiled } from '../../../server/contract/submissions';
import { usePermission } from '../../context/SessionContext';
import { useRefresh } from '../../hooks/useRefresh';
import { useListedSubmission } from '../../hooks/useSubmissions';
import { OfficerUpdateContent } from '../officerUpdates/OfficerUpdateContent';
import { PctReportContent } from '../pct/PctReportContent';
import { QueryView } from '../query/QueryView';
import { RetryAlert } from '../query/RetryAlert';
import { NewVersionAlert } from '../review/NewVersionAlert';
import { ReviewFooter } from '../review/ReviewFooter';
import { ScrollContent, SkeletonRows } from '../ui';
import { EditFooter } from './EditFooter';
import { SharePdfButton } from './SharePdfButton';
import { SignatureAndHistory } from './SignatureAndHistory';

const CONTENT_BY_KIND = { pct_report: PctReportContent, officer_update: OfficerUpdateContent };

/** `onClose` is called after the record is accepted, returned or deleted. */
export const SubmissionDetail = ({ kind, id, summary, isReadOnly = false, onClose }) => {
  const { t } = useTranslation('submissions');
  const isReviewer = usePermission('submissions.review');
  const query = useListedSubmission(kind, id, summary);
  const refreshSubmission = useRefresh(query);
  const { data: fullRecord, error, refetch } = query;
  const Content = CONTENT_BY_KIND[kind];

  const loadedVersion = (fullRecord ?? summary)?.version;
  const [initialVersion, setInitialVersion] = useState(loadedVersion);
  if (!initialVersion && loadedVersion) {
    setInitialVersion(loadedVersion);
  }

  // A slow request can finish after the user has selected another record.
  const isMountedRef = useRef(false);
  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);
  const closeDetail = () => isMountedRef.current && onClose();

  const renderFooter = submission => {
    if (isEditable(submission)) {
      return <EditFooter submission={submission} onDeleted={closeDetail} />;
    }
    // A reviewer decides only after seeing the signature.
    return (
      isReviewer &&
      fullRecord &&
      canReturn(fullRecord) && <ReviewFooter submission={fullRecord} onDecided={closeDetail} />
    );
  };

  return (
    <QueryView query={{ data: fullRecord ?? summary, error, refetch }}>
      {submission => (
        <>
          {/* The key scrolls a new version back to the top, where its alert is. */}
          <ScrollContent key={submission.version} onRefresh={refreshSubmission}>
            {isReviewer && fullRecord?.version > initialVersion && (
              <NewVersionAlert auditEvent={fullRecord.auditEvents.at(-1)} />
            )}
            <Content submission={submission} />
            {fullRecord && <SignatureAndHistory submission={fullRecord} />}
            {fullRecord && isFiled(fullRecord) && <SharePdfButton submission={fullRecord} />}
            {!fullRecord && error && (
              <RetryAlert title={t('history.unavailable')} error={error} onRetry={refetch} />
            )}
            {!fullRecord && !error && <SkeletonRows rowCount={2} />}
          </ScrollContent>
          {!isReadOnly && renderFooter(submission)}
        </>
      )}
    </QueryView>
  );
};
