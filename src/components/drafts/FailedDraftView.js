// The status screen of a rejected draft: the reason, and every way to continue.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { getDetailParams, useSubmissionNavigation } from '../../hooks/useSubmissionNavigation';
import { useSubmission } from '../../hooks/useSubmissions';
import { ROUTES } from '../../navigation/routes';
import { getDraftResolution } from '../../services/draftResolution';
import { getDraftErrorMessage } from '../../utils/errorMessages';
import { RetryAlert } from '../query/RetryAlert';
import { SubmissionSummaryRow } from '../submissions/SubmissionSummaryRow';
import {
  Button,
  InlineAlert,
  ListItem,
  ListSection,
  ScrollContent,
  SkeletonRows,
  StatusHeading,
  StickyFooter,
} from '../ui';
import { DraftSummary } from './DraftSummary';
import { VersionChoiceFooter } from './VersionChoiceFooter';

export const FailedDraftView = ({ draft }) => {
  const { t } = useTranslation('drafts');
  const navigation = useNavigation();
  const { draftsService } = useServices();
  const { editDraft } = useSubmissionNavigation('replace');
  const {
    kind,
    localId,
    lastErrorDetails: { existingId },
  } = draft;

  const existingQuery = useSubmission(kind, existingId, { enabled: Boolean(existingId) });
  const hasExistingRecord = Boolean(existingId) && existingQuery.error?.code !== 'not_found';
  const existingRecord = hasExistingRecord ? existingQuery.data : undefined;
  const isExistingRecordUnknown = hasExistingRecord && !existingRecord;
  const { canChooseVersion, needsNewRecord } = getDraftResolution(draft, existingRecord);

  const moveValuesAction = useAsyncAction(async serverRecord =>
    editDraft(await draftsService.replaceDraft(localId, serverRecord)),
  );
  const openExistingRecord = () =>
    navigation.navigate(ROUTES.submissionDetail, {
      ...getDetailParams(existingRecord),
      isReadOnly: true,
    });
  const editOption = needsNewRecord
    ? { label: t(`sendAsNew.${kind}`), onPress: () => moveValuesAction.run(null) }
    : { label: t('editAndRetry'), onPress: () => editDraft(draft) };
  // A new record is offered only after the user has seen that the existing one is final.
  const hasEditRow =
    hasExistingRecord && !(needsNewRecord && (canChooseVersion || !existingRecord));

  return (
    <>
      <ScrollContent>
        <StatusHeading
          icon="alert-circle"
          tone="error"
          title={t('notSent')}
          message={getDraftErrorMessage(t, draft)}
        />
        {moveValuesAction.error && (
          <InlineAlert tone="error" message={moveValuesAction.errorMessage} />
        )}
        <DraftSummary draft={draft} sectionTitle={hasExistingRecord && t('conflict.myVersion')}>
          {hasEditRow && (
            <ListItem icon="edit-3" title={editOption.label} onPress={editOption.onPress} />
          )}
        </DraftSummary>
        <ListSection title={t('conflict.savedVersion')}>
          {existingRecord && (
            <SubmissionSummaryRow submission={existingRecord} onPress={openExistingRecord} />
          )}
        </ListSection>
        {isExistingRecordUnknown && existingQuery.error && (
          <RetryAlert
            title={t('conflict.loadFailed')}
            error={existingQuery.error}
            onRetry={existingQuery.refetch}
          />
        )}
        {isExistingRecordUnknown && !existingQuery.error && <SkeletonRows rowCount={1} />}
      </ScrollContent>
      {canChooseVersion && (
        <VersionChoiceFooter
          draft={draft}
          existingRecord={existingRecord}
          onKeepMine={() => moveValuesAction.run(existingRecord)}
        />
      )}
      {!canChooseVersion && !isExistingRecordUnknown && (
        <StickyFooter>
          {existingRecord ? (
            <Button label={t(`openExisting.${kind}`)} onPress={openExistingRecord} />
          ) : (
            <Button {...editOption} />
          )}
        </StickyFooter>
      )}
    </>
  );
};
