// The PCT form of `draft`, which switches between its editing step and its Review step.
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useBackInterceptor } from '../../hooks/useBackInterceptor';
import { useSubmissionForm } from '../../hooks/useSubmissionForm';
import { createPctFormRules, findPctTotals } from '../../services/pctReportForm';
import { DraftFormScreen } from '../drafts/DraftFormScreen';
import { PctEditStep } from './PctEditStep';
import { PctReviewStep } from './PctReviewStep';

export const PctReportForm = ({ draft, rates }) => {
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
