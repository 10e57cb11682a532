// Whether an affiliate owes PCT reports, and from which month. A null value means it owes none.
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getPreviousMonth } from '../../../server/contract/dates';
import { getCurrentDate } from '../../utils/calendarDate';
import { FieldContainer, MonthField, useFormField } from '../forms';
import { SegmentedControl } from '../ui';

export const FirstPctMonthField = () => {
  const { t } = useTranslation('directory', { keyPrefix: 'form.reports' });
  const { defaultValues } = useFormContext().formState;
  const field = useFormField('firstPctMonth');
  const obligation = field.value === null ? 'none' : 'monthly';

  const selectObligation = value => {
    if (value !== obligation) {
      const initialMonth = defaultValues.firstPctMonth ?? getPreviousMonth(getCurrentDate());
      field.onSelect(value === 'none' ? null : initialMonth);
    }
  };

  return (
    <>
      <FieldContainer
        field={field}
        label={t('label')}
        hint={obligation === 'none' && t('noneHint')}
      >
        <SegmentedControl
          label={t('label')}
          options={['monthly', 'none'].map(value => ({ value, label: t(value) }))}
          value={obligation}
          onChange={selectObligation}
        />
      </FieldContainer>
      {obligation === 'monthly' && (
        <MonthField name="firstPctMonth" label={t('firstMonth')} hint={t('firstMonthHint')} />
      )}
    </>
  );
};
