// The new amount for one category. Its hint gives the rate that a blank field leaves in force.
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { parseDollarsToCents } from '../../../server/contract/money';
import { findRate } from '../../../server/contract/pctRates';
import { useFormatters } from '../../hooks/useFormatters';
import { TextField } from '../forms';

export const RateAmountField = ({ category, rates, nextFieldName }) => {
  const { t } = useTranslation('rates');
  const { formatMoney } = useFormatters();
  const { getValues, setValue } = useFormContext();
  const existingRate = findRate(rates, category, useWatch({ name: 'effectiveFrom' }));

  // The user sees how the text was read before saving it: "1,234" is not "1,23".
  const normalizeAmount = () => {
    const cents = parseDollarsToCents(getValues(category));
    if (cents !== null) {
      setValue(category, formatMoney(cents));
    }
  };

  return (
    <TextField
      name={category}
      type="money"
      label={t(`common:categories.${category}`)}
      hint={existingRate && t('form.amountHint', { amount: formatMoney(existingRate.rateCents) })}
      nextFieldName={nextFieldName}
      selectTextOnFocus
      onBlur={normalizeAmount}
    />
  );
};
