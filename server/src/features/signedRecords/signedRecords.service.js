import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import { assertTransition, isFiled } from '../../../contract/submissions.js';
import { getSubmission } from '../submissions/submissionReads.service.js';

export async function createSignedRecordPdf(context, kind, id) {
  const submission = await getSubmission(context, kind, id);
  assertTransition(submission, isFiled);
  const pdf = new PDFDocument();
  pdf.path(submission.signatureSvg).stroke().end();
  return { fileName: `${id}.pdf`, pdf: await buffer(pdf) };
}
