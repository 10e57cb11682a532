// Shows a query's loading and error states, then `children(data)`. Loaded data stays on screen
// when a refresh fails.
import { Skeleton } from '../ui';
import { ErrorView } from './ErrorView';

const ACCESS_ERROR_CODES = ['not_found', 'forbidden'];

export const QueryView = ({ query, skeleton = <Skeleton hasHeading />, offlineText, children }) => {
  const { data, error } = query;
  if (error && (data === undefined || ACCESS_ERROR_CODES.includes(error.code))) {
    return <ErrorView error={error} offlineText={offlineText} onRetry={query.refetch} />;
  }
  return data === undefined ? skeleton : children(data);
};
