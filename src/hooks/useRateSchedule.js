import { useQuery } from '@tanstack/react-query';
import { OFFLINE_QUERY_OPTIONS } from '../config/queryClient';
import { useServices } from '../context/ServicesContext';

export const RATES_QUERY_KEY = ['rates'];

export function useRateSchedule() {
  const { ratesService } = useServices();
  return useQuery({
    queryKey: RATES_QUERY_KEY,
    queryFn: ratesService.getRateSchedule,
    ...OFFLINE_QUERY_OPTIONS,
  });
}
