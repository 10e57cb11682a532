// The first step of the PCT form: its fields and the running total.
import { useTranslation } from 'react-i18next';
import { getMonthStart } from '../../../server/contract/dates';
import { getCurrentDate } from '../../utils/calendarDate';
import { DraftFormBody } from '../drafts/DraftFormBody';
import { MonthField, TextField } from '../forms';
import { Button, StickyFooter } from '../ui';
import { AdjustmentField } from './AdjustmentField';
import { DuplicateMonthAlert } from './DuplicateMonthAlert';
import { MemberCountsSection } from './MemberCountsSection';
import { PctSignatureField } from './PctSignatureField';
import { RunningTotal } from './RunningTotal';

export const PctEditStep = ({ submissionForm, rates, onReview }) => {
  const { t } = useTranslation('pct');
  const { draft, rules, form, canSign } = submissionForm;
  return (
    <>
      <DraftFormBody submissionForm={submissionForm}>
        <MonthField
          name="month"
          label={t('month')}
          maximumMonth={getMonthStart(getCurrentDate())}
        />
        <DuplicateMonthAlert draft={draft} />
        <MemberCountsSection rates={rates} />
        <AdjustmentField />
        <TextField name="adjustmentNote" type="prose" label={t('adjustmentNote')} />
        {canSign && <PctSignatureField rules={rules} />}
      </DraftFormBody>
      <StickyFooter>
        <RunningTotal rules={rules} />
        <Button label={t('review')} onPress={() => form.handleSubmit(onReview)()} />
      </StickyFooter>
    </>
  );
};
