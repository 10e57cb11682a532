// The filters of the filing status list.
import { FILED_STATUSES } from '../../server/contract/submissions';

export const FILING_FILTERS = ['missing', 'returned', 'filed', 'all'];

/** `filed` selects the submitted items, then the accepted ones. */
export function filterFilingItems(items, filter) {
  if (filter === 'all') {
    return items;
  }
  const statuses = filter === 'filed' ? FILED_STATUSES : [filter];
  return statuses.flatMap(status => items.filter(item => item.status === status));
}
