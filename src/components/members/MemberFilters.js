// The filter chips of the member search. See services/memberFilters.js for `filters`.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MEMBER_STATUSES } from '../../../server/contract/enums';
import { usePermission } from '../../context/SessionContext';
import { useFormatters } from '../../hooks/useFormatters';
import { DUES_CONDITIONS } from '../../services/memberFilters';
import { AffiliateFilterChip } from '../affiliates/AffiliateFilterChip';
import { FilterChip, FilterChipRow, MonthSheet, OptionFilterChip } from '../ui';

export const MemberFilters = ({ filters, onChange }) => {
  const { t } = useTranslation('members');
  const { formatMonth, formatShortMonth } = useFormatters();
  const canChooseAffiliate = usePermission('allAffiliates.access');
  const [isMonthSheetOpen, setIsMonthSheetOpen] = useState(false);

  const bindFilter = name => ({
    value: filters[name],
    onChange: value => onChange({ ...filters, [name]: value }),
  });
  const statusOptions = MEMBER_STATUSES.map(value => ({ value, label: t(`status.${value}`) }));
  const duesOptions = DUES_CONDITIONS.map(value => ({
    value,
    label: t(`duesFilter.${value}.label`),
    description: t(`duesFilter.${value}.description`, { month: formatMonth(filters.duesMonth) }),
  }));

  return (
    <FilterChipRow>
      {canChooseAffiliate && <AffiliateFilterChip {...bindFilter('affiliateId')} />}
      <OptionFilterChip
        label={t('status.any')}
        title={t('status.label')}
        options={[{ value: null, label: t('status.any') }, ...statusOptions]}
        {...bindFilter('status')}
      />
      <OptionFilterChip
        label={t('paidThrough')}
        title={t('paidThrough')}
        options={[{ value: null, label: t('duesFilter.any') }, ...duesOptions]}
        {...bindFilter('duesCondition')}
      />
      {filters.duesCondition && (
        <FilterChip
          isActive
          label={t('duesFilter.asOfMonth', { month: formatShortMonth(filters.duesMonth) })}
          onPress={() => setIsMonthSheetOpen(true)}
        />
      )}
      {isMonthSheetOpen && (
        <MonthSheet
          title={t('duesFilter.monthTitle')}
          onClose={() => setIsMonthSheetOpen(false)}
          {...bindFilter('duesMonth')}
        />
      )}
    </FilterChipRow>
  );
};
