import { assertTransition, isFiled } from '../../../contract/submissions.js';
import { getSubmission } from '../submissions/submissionReads.service.js';
import { buildRecordContent } from './content/recordContent.js';
import { renderPdfInWorker } from './pdf/workerClient.js';

export async function createSignedRecordPdf(context, kind, id) {
  const submission = await getSubmission(context, kind, id);
  assertTransition(submission, isFiled);
  const content = buildRecordContent(submission, context.actor.language, context.config.timeZone);
  return { fileName: content.fileName, pdf: await renderPdfInWorker(content) };
}
