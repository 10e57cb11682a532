import { sql } from 'drizzle-orm';
import { ApiError } from '../../../contract/errors.js';

export const healthRoutes = [
  {
    method: 'get',
    path: '/health',
    operationId: 'checkHealth',
    summary: 'Responds with 204 when the database responds, otherwise with 503',
    permission: 'public',
    responses: { 204: null },
    async handler(req, res) {
      await req.context.db.execute(sql`select 1`).catch(error => {
        req.log.error({ error }, 'Health check failed');
        throw new ApiError('unavailable');
      });
      res.sendStatus(204);
    },
  },
];
