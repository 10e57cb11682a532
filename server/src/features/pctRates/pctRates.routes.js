import * as v from 'valibot';
import { idParamsSchema, idSchema } from '../../../contract/fields.js';
import { pctRateInputSchema } from '../../../contract/pctRates.js';
import { createNamedSchema, integerSchema } from '../../http/responseSchemas.js';
import { createPctRate, deletePctRate, listPctRates } from './pctRates.service.js';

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
  {
    method: 'post',
    path: '/pct-rates',
    operationId: 'createPctRate',
    summary: 'Schedules the rate of one category from a given month',
    permission: 'rates.manage',
    request: { body: pctRateInputSchema },
    responses: { 201: pctRateSchema },
    async handler(req, res) {
      res.status(201).json(await createPctRate(req.context, req.input.body));
    },
  },
  {
    method: 'delete',
    path: '/pct-rates/:id',
    operationId: 'deletePctRate',
    summary: 'Deletes a rate; filed reports keep the rate in their lines',
    permission: 'rates.manage',
    request: { params: idParamsSchema },
    responses: { 204: null },
    async handler(req, res) {
      await deletePctRate(req.context, req.input.params.id);
      res.sendStatus(204);
    },
  },
];
