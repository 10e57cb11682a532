import { submissionQuerySchema } from '../../../contract/submissions.js';
import { createSubmissionRoutes } from '../submissions/submissions.routes.js';
import { officerUpdateSchema, officerUpdateSummarySchema } from './officerUpdates.schemas.js';
import { officerUpdateKind } from './officerUpdates.service.js';

export const officerUpdateRoutes = createSubmissionRoutes({
  kind: officerUpdateKind,
  path: '/officer-updates',
  typeName: 'OfficerUpdate',
  querySchema: submissionQuerySchema,
  summarySchema: officerUpdateSummarySchema,
  detailSchema: officerUpdateSchema,
});
