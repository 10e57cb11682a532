import { SIGNATURE_HEIGHT, SIGNATURE_WIDTH } from '../../../../contract/signature.js';
import { drawHeading, drawText, measureTextHeight } from './primitives.js';
import { COLORS, CONTENT_LEFT, CONTENT_RIGHT, TEXT_STYLES } from './theme.js';

const SIGNATURE_SCALE = 0.36;
const STROKE_WIDTH = 3.5;
const BOX_PADDING = 6;
const BOX_WIDTH = SIGNATURE_WIDTH * SIGNATURE_SCALE + 2 * BOX_PADDING;
const BOX_HEIGHT = SIGNATURE_HEIGHT * SIGNATURE_SCALE + 2 * BOX_PADDING;
const FIELD_LEFT = CONTENT_LEFT + BOX_WIDTH + 20;
const FIELD_WIDTH = CONTENT_RIGHT - FIELD_LEFT;
const FIELD_GAP = 4;

function drawSignatureBox(pdf, path) {
  pdf.save();
  pdf.translate(CONTENT_LEFT, pdf.y);
  pdf.roundedRect(0, 0, BOX_WIDTH, BOX_HEIGHT, 8).lineWidth(0.75).stroke(COLORS.outlineVariant);
  pdf.translate(BOX_PADDING, BOX_PADDING).scale(SIGNATURE_SCALE);
  pdf.lineWidth(STROKE_WIDTH).lineCap('round').lineJoin('round');
  pdf.path(path).stroke(COLORS.onSurface);
  pdf.restore();
}

function measureFieldHeight(pdf, { label, value }) {
  return (
    measureTextHeight(pdf, label, TEXT_STYLES.caption, FIELD_WIDTH) +
    measureTextHeight(pdf, value, TEXT_STYLES.body, FIELD_WIDTH) +
    FIELD_GAP
  );
}

/** Draws the signature beside its signer and times, all on one page. */
export function drawSignature(pdf, { heading, path, fields }) {
  const fieldsHeight = fields.reduce((sum, field) => sum + measureFieldHeight(pdf, field), 0);
  const height = Math.max(BOX_HEIGHT, fieldsHeight);
  drawHeading(pdf, heading, height);
  const top = pdf.y;
  drawSignatureBox(pdf, path);
  for (const { label, value } of fields) {
    drawText(pdf, label, TEXT_STYLES.caption, { x: FIELD_LEFT });
    drawText(pdf, value, TEXT_STYLES.body, { x: FIELD_LEFT });
    pdf.y += FIELD_GAP;
  }
  pdf.y = top + height;
}
