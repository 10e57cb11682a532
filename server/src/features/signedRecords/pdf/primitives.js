// Drawing functions start at `pdf.y` and leave it below what they drew.
import { COLORS, CONTENT_LEFT, CONTENT_RIGHT, TEXT_STYLES } from './theme.js';

const LINE_GAP = 2;
const SECTION_GAP = 16;
const HEADING_HEIGHT = 20;
const BODY_LINE_HEIGHT = 14;

function formatCodePoint(character) {
  return `[U+${character.codePointAt(0).toString(16).toUpperCase().padStart(4, '0')}]`;
}

/**
 * Returns `text` in characters that `font` can draw. A character with no glyph, such as an emoji,
 * becomes its code point: the font's placeholder box would lose what was signed.
 */
function toDrawableText(text, font) {
  return text
    .normalize()
    .replace(/\r\n?|[\u2028\u2029]/g, '\n')
    .replace(/\t/g, ' ')
    .replace(/[^\n\p{Default_Ignorable_Code_Point}]/gu, character =>
      font.hasGlyphForCodePoint(character.codePointAt(0)) ? character : formatCodePoint(character),
    );
}

export function applyTextStyle(pdf, { font, size, color }) {
  return pdf.font(font).fontSize(size).fillColor(color);
}

/** Wraps `text` at `width`, by default the right margin, and continues on new pages. */
export function drawText(pdf, text, style, options = {}) {
  const { x = CONTENT_LEFT, y = pdf.y, width = CONTENT_RIGHT - x, ...textOptions } = options;
  applyTextStyle(pdf, style).text(toDrawableText(text, style.font), x, y, {
    width,
    lineGap: LINE_GAP,
    ...textOptions,
  });
}

export function measureTextHeight(pdf, text, style, width) {
  return applyTextStyle(pdf, style).heightOfString(toDrawableText(text, style.font), {
    width,
    lineGap: LINE_GAP,
  });
}

export function drawDivider(pdf, color = COLORS.outlineVariant) {
  pdf.moveTo(CONTENT_LEFT, pdf.y).lineTo(CONTENT_RIGHT, pdf.y).lineWidth(0.75).stroke(color);
}

/** Starts a new page unless `height` fits on the current one. */
export function ensureSpace(pdf, height) {
  // pdfkit itself starts a new page after any line that leaves no space for one more.
  if (pdf.y + height + BODY_LINE_HEIGHT > pdf.page.maxY()) {
    pdf.addPage();
  }
}

/** Keeps the heading on one page with the first `contentHeight` points of its section. */
export function drawHeading(pdf, heading, contentHeight) {
  pdf.y += SECTION_GAP;
  ensureSpace(pdf, HEADING_HEIGHT + contentHeight);
  const top = pdf.y;
  drawText(pdf, heading, TEXT_STYLES.heading);
  pdf.y = top + HEADING_HEIGHT;
}
