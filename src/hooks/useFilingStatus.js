import { useQuery } from '@tanstack/react-query';
import { useServices } from '../context/ServicesContext';
import { FILING_STATUS_QUERY_KEY } from './submissionCache';

export function useFilingStatus(month) {
  const { filingService } = useServices();
  return useQuery({
    queryKey: [...FILING_STATUS_QUERY_KEY, month],
    queryFn: ({ signal }) => filingService.getFilingStatus(month, signal),
  });
}
