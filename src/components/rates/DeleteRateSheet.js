// Asks before it deletes `rate`, and says which of the other `rates` then applies in its place.
import { useTranslation } from 'react-i18next';
import { getPreviousMonth } from '../../../server/contract/dates';
import { findRate } from '../../../server/contract/pctRates';
import { useFormatters } from '../../hooks/useFormatters';
import { useRateActions } from '../../hooks/useRateSchedule';
import { showToast } from '../../utils/showToast';
import { ConfirmationSheet } from '../ui';

export const DeleteRateSheet = ({ rate, rates, onClose }) => {
  const { t } = useTranslation('rates');
  const { formatMoney, formatMonth } = useFormatters();
  const { deleteRate } = useRateActions();
  const previousRate = findRate(rates, rate.category, getPreviousMonth(rate.effectiveFrom));

  const confirmDeletion = async () => {
    await deleteRate(rate);
    showToast(t('delete.done'));
  };

  return (
    <ConfirmationSheet
      isDestructive
      title={t('delete.title', {
        category: t(`common:categories.${rate.category}`),
        amount: formatMoney(rate.rateCents),
      })}
      message={t(previousRate ? 'delete.previousRateApplies' : 'delete.noRateApplies', {
        month: formatMonth(rate.effectiveFrom),
        amount: previousRate && formatMoney(previousRate.rateCents),
      })}
      confirmLabel={t('common:delete')}
      onConfirm={confirmDeletion}
      onClose={onClose}
    />
  );
};
