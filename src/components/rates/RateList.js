// The current, upcoming and past rates, under a warning if an owed month lacks one.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { useRateCoverage } from '../../hooks/useRateSchedule';
import { listRatesByPeriod } from '../../services/rateSchedule';
import { getCurrentDate } from '../../utils/calendarDate';
import { PagedList } from '../query/PagedList';
import { InlineAlert } from '../ui';
import { DeleteRateSheet } from './DeleteRateSheet';
import { RateRow } from './RateRow';

/** `query` comes from useRateSchedule. */
export const RateList = ({ query }) => {
  const { t } = useTranslation('rates');
  const { formatMonth } = useFormatters();
  const monthWithoutRates = useRateCoverage().data?.monthWithoutRates;
  const [rateToDelete, setRateToDelete] = useState(null);
  const rates = query.data?.items ?? [];

  return (
    <>
      <PagedList
        query={query}
        items={listRatesByPeriod(rates, getCurrentDate())}
        renderItem={rate => <RateRow rate={rate} onDelete={() => setRateToDelete(rate)} />}
        getGroupTitle={rate => t(`periods.${rate.period}`)}
        header={
          monthWithoutRates && (
            <InlineAlert
              tone="warning"
              title={t('missingRates.title', { month: formatMonth(monthWithoutRates) })}
              message={t('missingRates.message')}
            />
          )
        }
        emptyText={{ icon: 'dollar-sign', title: t('empty.title'), message: t('empty.message') }}
      />
      {rateToDelete && (
        <DeleteRateSheet rate={rateToDelete} rates={rates} onClose={() => setRateToDelete(null)} />
      )}
    </>
  );
};
