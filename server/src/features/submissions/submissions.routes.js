import { idParamsSchema } from '../../../contract/fields.js';
import { createPageSchema } from '../../http/responseSchemas.js';
import { getSubmission, listSubmissions } from './submissionReads.service.js';
import { idempotencyHeadersSchema } from './submissions.schemas.js';
import { deleteSubmission, saveSubmission } from './submissionWrites.service.js';

/** Returns the five routes that every kind of submission has. `typeName` is in PascalCase. */
export function createSubmissionRoutes({
  kind,
  path,
  typeName,
  querySchema,
  summarySchema,
  detailSchema,
}) {
  // Only documents the body: its shape does not depend on the current date.
  const bodySchema = kind.createInputSchema();

  return [
    {
      method: 'get',
      path,
      operationId: `list${typeName}s`,
      summary: 'Lists the submissions in the caller’s scope, newest first',
      permission: 'submissions.read',
      request: { query: querySchema },
      responses: { 200: createPageSchema(`${typeName}Page`, summarySchema) },
      async handler(req, res) {
        res.json(await listSubmissions(req.context, kind, req.input.query));
      },
    },
    {
      method: 'post',
      path,
      operationId: `create${typeName}`,
      summary: 'Creates a draft or a signed submission; staff can create only drafts',
      permission: 'submissions.draft',
      request: { headers: idempotencyHeadersSchema, body: bodySchema },
      defersBodyValidation: true,
      responses: { 200: detailSchema, 201: detailSchema },
      async handler(req, res) {
        const { submission, isReplay } = await saveSubmission(req.context, kind, {
          body: req.body,
          idempotencyKey: req.input.headers['idempotency-key'],
        });
        res.status(isReplay ? 200 : 201).json(submission);
      },
    },
    {
      method: 'get',
      path: `${path}/:id`,
      operationId: `get${typeName}`,
      summary: 'Returns one submission with its signature and history',
      permission: 'submissions.read',
      request: { params: idParamsSchema },
      responses: { 200: detailSchema },
      async handler(req, res) {
        res.json(await getSubmission(req.context, kind, req.input.params.id));
      },
    },
    {
      method: 'put',
      path: `${path}/:id`,
      operationId: `update${typeName}`,
      summary: 'Replaces a draft or returned submission',
      permission: 'submissions.draft',
      request: { params: idParamsSchema, headers: idempotencyHeadersSchema, body: bodySchema },
      defersBodyValidation: true,
      responses: { 200: detailSchema },
      async handler(req, res) {
        const { submission } = await saveSubmission(req.context, kind, {
          id: req.input.params.id,
          body: req.body,
          idempotencyKey: req.input.headers['idempotency-key'],
        });
        res.json(submission);
      },
    },
    {
      method: 'delete',
      path: `${path}/:id`,
      operationId: `delete${typeName}`,
      summary: 'Deletes a draft or returned submission and keeps its audit events',
      permission: 'submissions.draft',
      request: { params: idParamsSchema },
      responses: { 204: null },
      async handler(req, res) {
        await deleteSubmission(req.context, kind, req.input.params.id);
        res.sendStatus(204);
      },
    },
  ];
}
