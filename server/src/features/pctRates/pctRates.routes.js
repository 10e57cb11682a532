import * as v from 'valibot';
import { idSchema } from '../../../contract/fields.js';
import { pctRateInputSchema } from '../../../contract/pctRates.js';
import { createNamedSchema, integerSchema } from '../../http/responseSchemas.js';
import { listPctRates } from './pctRates.service.js';

const pctRateSchema = createNamedSchema('PctRate', { id: idSchema, ...pctRateInputSchema.entries });

const rateScheduleSchema = createNamedSchema('RateSchedule', {
  items: v.array(pctRateSchema),
  dueDay: integerSchema,
});

export const pctRateRoutes = [
  {
    method: 'get',
    path: '/pct-rates',
    operationId: 'listPctRates',
    summary: 'Returns the whole rate schedule and the day of the month on which reports are due',
    permission: 'rates.read',
    responses: { 200: rateScheduleSchema },
    async handler(req, res) {
      res.json({ items: await listPctRates(req.context), dueDay: req.context.config.pctDueDay });
    },
  },
];
