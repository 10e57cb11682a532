// Edits `affiliate`, or adds one if it is undefined.
import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { affiliateInputSchema, getDefaultFirstPctMonth } from '../../../server/contract/affiliates';
import { AFFILIATE_TYPES } from '../../../server/contract/enums';
import { useSaveAffiliate } from '../../hooks/useDirectory';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { buildAffiliateFormValues } from '../../services/affiliateForm';
import { getAffiliateLabel } from '../../utils/affiliateText';
import { getCurrentDate } from '../../utils/calendarDate';
import { showToast } from '../../utils/showToast';
import { AffiliateField } from '../affiliates/AffiliateField';
import { DiscardChangesGuard, SelectField, TextField } from '../forms';
import { AsyncActionFooter, ScrollContent } from '../ui';
import { FirstPctMonthField } from './FirstPctMonthField';

export const AffiliateForm = ({ affiliate, onSaved }) => {
  const { t } = useTranslation('directory');
  const saveAffiliate = useSaveAffiliate(affiliate?.id);
  const { form, submitAction } = useSchemaForm({
    schema: affiliateInputSchema,
    defaultValues: buildAffiliateFormValues(affiliate, getCurrentDate()),
    fieldNameByErrorCode: { duplicate_affiliate: 'number' },
    async onSubmit(values) {
      const label = getAffiliateLabel(t, await saveAffiliate(values));
      showToast(t(affiliate ? 'form.saved' : 'form.added', { label }));
      onSaved();
    },
  });
  const isLocal = useWatch({ control: form.control, name: 'type' }) === 'local';

  const applyTypeDefaults = type => {
    form.setValue(
      'parentCouncilId',
      type === 'local' ? (affiliate?.parentCouncilId ?? null) : null,
    );
    if (!affiliate && !form.getFieldState('firstPctMonth').isTouched) {
      form.setValue('firstPctMonth', getDefaultFirstPctMonth(type, getCurrentDate()));
    }
  };

  return (
    <FormProvider {...form}>
      <ScrollContent>
        <SelectField
          name="type"
          dependentFields={['number']}
          label={t('form.type')}
          options={AFFILIATE_TYPES.map(value => ({ value, label: t(`form.types.${value}`) }))}
          onValueChange={applyTypeDefaults}
        />
        <TextField name="number" type="code" label={t('form.number')} nextFieldName="name" />
        <TextField name="name" type="name" label={t('form.name')} nextFieldName="address" />
        {isLocal && (
          <AffiliateField
            name="parentCouncilId"
            type="district_council"
            label={t('parentCouncil')}
            clearLabel={t('form.noCouncil')}
          />
        )}
        <TextField name="address" type="address" label={t('form.address')} />
        <TextField name="phone" type="phone" label={t('form.phone')} nextFieldName="email" />
        <TextField name="email" type="email" label={t('form.email')} />
        <FirstPctMonthField />
      </ScrollContent>
      <AsyncActionFooter label={t('common:save')} action={submitAction} />
      <DiscardChangesGuard form={form} />
    </FormProvider>
  );
};
