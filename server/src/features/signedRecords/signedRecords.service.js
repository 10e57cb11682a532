import { assertTransition, isFiled } from '../../../contract/submissions.js';
import { getSubmission } from '../submissions/submissionReads.service.js';
import { buildRecordContent } from './content/recordContent.js';
import { renderPdfInWorker } from './pdf/workerClient.js';

export async function createSignedRecordPdf(context, kind, id) {
  // One snapshot, so that a concurrent resubmission cannot put new lines under an old signature.
  const submission = await context.db.transaction(
    db => getSubmission({ ...context, db }, kind, id),
    { isolationLevel: 'repeatable read' },
  );
  assertTransition(submission, isFiled);
  const content = buildRecordContent(submission, context.actor.language, context.config.timeZone);
  return { fileName: content.fileName, pdf: await renderPdfInWorker(content) };
}
