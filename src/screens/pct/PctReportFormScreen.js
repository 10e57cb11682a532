// Fills in and reviews a PCT report. Besides the params of useInitialDraft, the route can give a
// new report's `month` and `affiliateId`.
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getPreviousMonth } from '../../../server/contract/dates';
import { DraftFormScreen } from '../../components/drafts/DraftFormScreen';
import { PctEditStep } from '../../components/pct/PctEditStep';
import { PctReviewStep } from '../../components/pct/PctReviewStep';
import { QueryView } from '../../components/query/QueryView';
import { ScreenContainer, SkeletonForm } from '../../components/ui';
import { useProfile } from '../../context/SessionContext';
import { useBackInterceptor } from '../../hooks/useBackInterceptor';
import { useFormatters } from '../../hooks/useFormatters';
import { useInitialDraft } from '../../hooks/useInitialDraft';
import { useRateSchedule } from '../../hooks/useRateSchedule';
import { useSubmissionForm } from '../../hooks/useSubmissionForm';
import {
  convertReportToValues,
  createPctFormRules,
  createPctValues,
  findPctTotals,
} from '../../services/pctReportForm';
import { getCurrentDate } from '../../utils/calendarDate';

const PctReportForm = ({ draft, rates }) => {
  const { t } = useTranslation('pct');
  const [isReviewing, setIsReviewing] = useState(false);
  const rules = useMemo(() => createPctFormRules(rates), [rates]);
  const submissionForm = useSubmissionForm(draft, rules, { isFinalStep: isReviewing });

  const report = rules.buildContent(submissionForm.form.getValues());
  const totals = findPctTotals(report);
  // The totals disappear if a rate is deleted during the review.
  if (isReviewing && totals === null) {
    setIsReviewing(false);
  }
  const returnToEditing = () => setIsReviewing(false);
  useBackInterceptor(isReviewing, returnToEditing);

  return (
    <DraftFormScreen
      title={t(isReviewing ? 'review' : 'submissions:kind.pct_report')}
      submissionForm={submissionForm}
    >
      {isReviewing ? (
        <PctReviewStep
          submissionForm={submissionForm}
          report={report}
          totals={totals}
          onEdit={returnToEditing}
        />
      ) : (
        <PctEditStep
          submissionForm={submissionForm}
          rates={rates}
          onReview={() => setIsReviewing(true)}
        />
      )}
    </DraftFormScreen>
  );
};

export const PctReportFormScreen = ({ route }) => {
  const { t } = useTranslation('submissions');
  const profile = useProfile();
  const formatters = useFormatters();
  const ratesQuery = useRateSchedule();
  const draft = useInitialDraft({
    kind: 'pct_report',
    createEmptyValues: () =>
      createPctValues({
        affiliateId: route.params?.affiliateId ?? profile.affiliateId,
        month: route.params?.month ?? getPreviousMonth(getCurrentDate()),
      }),
    convertToValues: report => convertReportToValues(report, formatters),
  });

  if (!ratesQuery.data) {
    return (
      <ScreenContainer title={t('kind.pct_report')}>
        <QueryView query={ratesQuery} skeleton={<SkeletonForm />} />
      </ScreenContainer>
    );
  }
  return <PctReportForm draft={draft} rates={ratesQuery.data.items} />;
};
