import { ApiError } from '../../../contract/errors.js';

// Without a timeout, a query on an unresponsive connection would never end.
const QUERY_TIMEOUT_MS = 5000;

export const healthRoutes = [
  {
    method: 'get',
    path: '/health',
    operationId: 'checkHealth',
    summary: 'Responds with 204 when the database responds, otherwise with 503',
    permission: 'public',
    responses: { 204: null },
    async handler(req, res) {
      await req.context.db.$client
        .query({ text: 'select 1', query_timeout: QUERY_TIMEOUT_MS })
        .catch(error => {
          req.log.error({ error }, 'Health check failed');
          throw new ApiError('unavailable');
        });
      res.sendStatus(204);
    },
  },
];
