import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import { drawPageFrames } from './pageFrame.js';
import { drawHeading, drawText } from './primitives.js';
import { drawSignature } from './signature.js';
import { drawSummary } from './summary.js';
import { drawFieldTable, drawFigureTable, drawHistory } from './tables.js';
import { MARGINS, MIN_PARAGRAPH_HEIGHT, PAGE_HEIGHT, PAGE_WIDTH, TEXT_STYLES } from './theme.js';

/** Resolves to the PDF's bytes. `content` is a result of `buildRecordContent`. */
export function renderRecordPdf(content) {
  const { title, subtitle, affiliate, table, note } = content;
  const pdf = new PDFDocument({
    pdfVersion: '1.7',
    size: [PAGE_WIDTH, PAGE_HEIGHT],
    margins: MARGINS,
    font: TEXT_STYLES.body.font,
    bufferPages: true,
    lang: content.locale,
    displayTitle: true,
    info: { Title: [affiliate.value, title, subtitle].join(' · '), Creator: 'Tradehall' },
  });
  drawSummary(pdf, content);
  if (table) {
    drawFigureTable(pdf, table);
  }
  drawFieldTable(pdf, content.fields);
  if (note) {
    drawHeading(pdf, note.label, MIN_PARAGRAPH_HEIGHT);
    drawText(pdf, note.value, TEXT_STYLES.body);
  }
  drawSignature(pdf, content.signature);
  drawHistory(pdf, content.history);
  drawPageFrames(pdf, content);
  pdf.end();
  return buffer(pdf);
}
