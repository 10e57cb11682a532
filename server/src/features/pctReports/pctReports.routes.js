import { pctReportQuerySchema } from '../../../contract/pctReports.js';
import { createSubmissionRoutes } from '../submissions/submissions.routes.js';
import { pctReportSchema, pctReportSummarySchema } from './pctReports.schemas.js';
import { pctReportKind } from './pctReports.service.js';

export const pctReportRoutes = createSubmissionRoutes({
  kind: pctReportKind,
  path: '/pct-reports',
  typeName: 'PctReport',
  querySchema: pctReportQuerySchema,
  summarySchema: pctReportSummarySchema,
  detailSchema: pctReportSchema,
});
