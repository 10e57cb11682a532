import { idParamsSchema } from '../../../contract/fields.js';
import { officerUpdateKind } from '../officerUpdates/officerUpdates.service.js';
import { pctReportKind } from '../pctReports/pctReports.service.js';
import { createSignedRecordPdf } from './signedRecords.service.js';

function createPdfRoute({ kind, path, operationId }) {
  return {
    method: 'get',
    path,
    operationId,
    summary: 'Returns the signed PDF of a submitted or accepted record, in the caller’s language',
    permission: 'submissions.read',
    request: { params: idParamsSchema },
    responses: { 200: 'application/pdf' },
    async handler(req, res) {
      const { fileName, pdf } = await createSignedRecordPdf(req.context, kind, req.input.params.id);
      res.attachment(fileName).send(pdf);
    },
  };
}

export const signedRecordRoutes = [
  createPdfRoute({
    kind: pctReportKind,
    path: '/pct-reports/:id/pdf',
    operationId: 'getPctReportPdf',
  }),
  createPdfRoute({
    kind: officerUpdateKind,
    path: '/officer-updates/:id/pdf',
    operationId: 'getOfficerUpdatePdf',
  }),
];
