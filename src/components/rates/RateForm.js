// Schedules the rates of one or more categories from one month. That month starts as the first
// one that affiliates cannot file, or else as next month.
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { addMonths } from '../../../server/contract/dates';
import { PCT_CATEGORIES } from '../../../server/contract/enums';
import { useFormatters } from '../../hooks/useFormatters';
import { useRateActions } from '../../hooks/useRateSchedule';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import {
  convertValuesToRates,
  createRateFormSchema,
  createRateFormValues,
} from '../../services/rateForm';
import { getCurrentDate } from '../../utils/calendarDate';
import { showToast } from '../../utils/showToast';
import { DiscardChangesGuard, MonthField } from '../forms';
import { AppText, AsyncActionFooter, ScrollContent } from '../ui';
import { RateAmountField } from './RateAmountField';

export const RateForm = ({ rates, monthWithoutRates, onSaved }) => {
  const { t } = useTranslation('rates');
  const { formatMonth } = useFormatters();
  const { scheduleRates } = useRateActions();
  const { form, submitAction } = useSchemaForm({
    schema: createRateFormSchema(rates),
    defaultValues: createRateFormValues(monthWithoutRates ?? addMonths(getCurrentDate(), 1)),
    async onSubmit(values) {
      const newRates = convertValuesToRates(values);
      await scheduleRates(newRates);
      showToast(t('form.saved', { count: newRates.length }));
      onSaved();
    },
  });
  const errorMessage = submitAction.error?.isPartialSave
    ? t('form.partialSave', { reason: submitAction.errorMessage })
    : submitAction.errorMessage;

  return (
    <FormProvider {...form}>
      <ScrollContent>
        <AppText color="onSurfaceVariant">{t('form.introduction')}</AppText>
        <MonthField
          name="effectiveFrom"
          dependentFields={PCT_CATEGORIES}
          label={t('form.month')}
          hint={monthWithoutRates && t('form.monthHint', { month: formatMonth(monthWithoutRates) })}
        />
        {PCT_CATEGORIES.map((category, index) => (
          <RateAmountField
            key={category}
            category={category}
            rates={rates}
            nextFieldName={PCT_CATEGORIES[index + 1]}
          />
        ))}
      </ScrollContent>
      <AsyncActionFooter
        label={t('common:save')}
        action={submitAction}
        errorMessage={errorMessage}
      />
      <DiscardChangesGuard form={form} />
    </FormProvider>
  );
};
