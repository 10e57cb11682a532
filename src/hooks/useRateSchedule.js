import { useQuery, useQueryClient } from '@tanstack/react-query';
import { OFFLINE_QUERY_OPTIONS } from '../config/queryClient';
import { useServices } from '../context/ServicesContext';
import { findFirstMonthWithoutRates } from '../services/rateSchedule';
import { getCurrentDate } from '../utils/calendarDate';
import { combineQueries } from './combineQueries';
import { useDirectory } from './useDirectory';

export const RATES_QUERY_KEY = ['rates'];

export function useRateSchedule() {
  const { ratesService } = useServices();
  return useQuery({
    queryKey: RATES_QUERY_KEY,
    queryFn: ratesService.getRateSchedule,
    ...OFFLINE_QUERY_OPTIONS,
  });
}

/** A query whose data is `{ rates, affiliates, monthWithoutRates }`. */
export function useRateCoverage() {
  return combineQueries([useRateSchedule(), useDirectory()], (schedule, directory) => {
    const lists = { rates: schedule.items, affiliates: directory.items };
    const currentDate = getCurrentDate();
    return { ...lists, monthWithoutRates: findFirstMonthWithoutRates({ ...lists, currentDate }) };
  });
}

export function useRateActions() {
  const { ratesService } = useServices();
  const queryClient = useQueryClient();
  const invalidateSchedule = () => queryClient.invalidateQueries({ queryKey: RATES_QUERY_KEY });

  async function scheduleRates(rates) {
    try {
      queryClient.setQueryData(RATES_QUERY_KEY, await ratesService.scheduleRates(rates));
    } finally {
      // A failed attempt may have stored some of the rates.
      invalidateSchedule();
    }
  }

  async function deleteRate(rate) {
    await ratesService.deleteRate(rate);
    queryClient.setQueryData(RATES_QUERY_KEY, schedule => ({
      ...schedule,
      items: schedule.items.filter(({ id }) => id !== rate.id),
    }));
    invalidateSchedule();
  }

  return { scheduleRates, deleteRate };
}
