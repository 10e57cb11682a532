import * as v from 'valibot';
import { SUBMISSION_KINDS } from '../../../contract/enums.js';
import { idParamsSchema } from '../../../contract/fields.js';
import {
  acceptInputSchema,
  returnInputSchema,
  reviewQueueQuerySchema,
} from '../../../contract/submissions.js';
import { createPageSchema, integerSchema } from '../../http/responseSchemas.js';
import {
  officerUpdateSchema,
  officerUpdateSummarySchema,
} from '../officerUpdates/officerUpdates.schemas.js';
import { pctReportSchema, pctReportSummarySchema } from '../pctReports/pctReports.schemas.js';
import { acceptSubmission, listReviewQueue, returnSubmission } from './review.service.js';

const submissionSchema = v.union([pctReportSchema, officerUpdateSchema]);

const reviewQueuePageSchema = createPageSchema(
  'ReviewQueuePage',
  v.union([pctReportSummarySchema, officerUpdateSummarySchema]),
  { countByKind: v.strictObject(v.entriesFromList(SUBMISSION_KINDS, integerSchema)) },
);

export const reviewRoutes = [
  {
    method: 'get',
    path: '/review-queue',
    operationId: 'listReviewQueue',
    summary: 'Lists submitted reports and officer updates, oldest first',
    permission: 'submissions.review',
    request: { query: reviewQueueQuerySchema },
    responses: { 200: reviewQueuePageSchema },
    async handler(req, res) {
      res.json(await listReviewQueue(req.context, req.input.query));
    },
  },
  {
    method: 'post',
    path: '/review/:id/accept',
    operationId: 'acceptSubmission',
    summary: 'Accepts a submission; an officer update also changes the directory',
    permission: 'submissions.review',
    request: { params: idParamsSchema, body: acceptInputSchema },
    responses: { 200: submissionSchema },
    async handler(req, res) {
      res.json(await acceptSubmission(req.context, req.input.params.id, req.input.body));
    },
  },
  {
    method: 'post',
    path: '/review/:id/return',
    operationId: 'returnSubmission',
    summary: 'Returns a submission, or a report that was accepted by mistake, with a comment',
    permission: 'submissions.review',
    request: { params: idParamsSchema, body: returnInputSchema },
    responses: { 200: submissionSchema },
    async handler(req, res) {
      res.json(await returnSubmission(req.context, req.input.params.id, req.input.body));
    },
  },
];
