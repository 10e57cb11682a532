// Fills in an officer update. Besides the params of useInitialDraft, the route can give a new
// update's `affiliateId`, `changeType` and `positionId`.
import { useTranslation } from 'react-i18next';
import { DraftFormBody } from '../../components/drafts/DraftFormBody';
import { DraftFormScreen } from '../../components/drafts/DraftFormScreen';
import { SubmitButton } from '../../components/drafts/SubmitButton';
import { OfficerUpdateFields } from '../../components/officerUpdates/OfficerUpdateFields';
import { OfficerUpdateSignatureField } from '../../components/officerUpdates/OfficerUpdateSignatureField';
import { setOutgoingPosition } from '../../components/officerUpdates/setOutgoingPosition';
import { useOfficerPositions } from '../../components/officerUpdates/useOfficerPositions';
import { InlineAlert, StickyFooter } from '../../components/ui';
import { useProfile } from '../../context/SessionContext';
import { useInitialDraft } from '../../hooks/useInitialDraft';
import { useSubmissionForm } from '../../hooks/useSubmissionForm';
import {
  convertUpdateToValues,
  createOfficerUpdateValues,
  officerUpdateFormRules,
} from '../../services/officerUpdateForm';
import { getCurrentDate } from '../../utils/calendarDate';

export const OfficerUpdateFormScreen = ({ route }) => {
  const { t } = useTranslation('submissions');
  const profile = useProfile();
  const { affiliateId = profile.affiliateId, changeType, positionId } = route.params ?? {};
  const positions = useOfficerPositions(affiliateId);
  const draft = useInitialDraft({
    kind: 'officer_update',
    createEmptyValues: () =>
      createOfficerUpdateValues({
        affiliateId,
        changeType,
        position: positions.find(position => position.id === positionId),
        effectiveDate: getCurrentDate(),
      }),
    convertToValues: convertUpdateToValues,
  });
  const submissionForm = useSubmissionForm(draft, officerUpdateFormRules);

  return (
    <DraftFormScreen title={t('kind.officer_update')} submissionForm={submissionForm}>
      <DraftFormBody
        submissionForm={submissionForm}
        onAffiliateChange={() => setOutgoingPosition(submissionForm.form, null)}
      >
        <OfficerUpdateFields />
        {submissionForm.canSign ? (
          <OfficerUpdateSignatureField rules={submissionForm.rules} />
        ) : (
          <InlineAlert tone="info" message={t('drafts:officerSignsHint')} />
        )}
      </DraftFormBody>
      <StickyFooter>
        <SubmitButton submissionForm={submissionForm} />
      </StickyFooter>
    </DraftFormScreen>
  );
};
