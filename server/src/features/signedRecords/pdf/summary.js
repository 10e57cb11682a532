// The top of the first page: the title, the status, the affiliate and the record's main fact.
import { applyTextStyle, drawText, measureTextHeight } from './primitives.js';
import {
  COLORS,
  COLORS_BY_STATUS,
  CONTENT_LEFT,
  CONTENT_RIGHT,
  CONTENT_WIDTH,
  TEXT_STYLES,
} from './theme.js';

const BADGE_HEIGHT = 22;
const PANEL_PADDING = 14;
const COLUMN_WIDTH = 228;

function drawStatusBadge(pdf, { code, label }, top) {
  const { color, containerColor } = COLORS_BY_STATUS[code];
  const style = { ...TEXT_STYLES.strong, color };
  const width = applyTextStyle(pdf, style).widthOfString(label) + 32;
  const left = CONTENT_RIGHT - width;
  pdf.roundedRect(left, top, width, BADGE_HEIGHT, BADGE_HEIGHT / 2).fill(containerColor);
  pdf.circle(left + 13, top + BADGE_HEIGHT / 2, 2.5).fill(color);
  drawText(pdf, label, style, { x: left + 21, y: top + 5 });
}

function drawPanel(pdf, { affiliate, highlight }) {
  const affiliateLines = [
    [affiliate.label, TEXT_STYLES.caption],
    [affiliate.value, TEXT_STYLES.highlight],
    [affiliate.name, TEXT_STYLES.body],
  ];
  const top = pdf.y;
  const height = affiliateLines.reduce(
    (sum, [text, style]) => sum + measureTextHeight(pdf, text, style, COLUMN_WIDTH),
    2 * PANEL_PADDING,
  );
  pdf.roundedRect(CONTENT_LEFT, top, CONTENT_WIDTH, height, 8).fill(COLORS.background);

  pdf.y = top + PANEL_PADDING;
  for (const [text, style] of affiliateLines) {
    drawText(pdf, text, style, { x: CONTENT_LEFT + PANEL_PADDING, width: COLUMN_WIDTH });
  }

  pdf.y = top + PANEL_PADDING;
  const rightColumn = {
    x: CONTENT_RIGHT - PANEL_PADDING - COLUMN_WIDTH,
    width: COLUMN_WIDTH,
    align: 'right',
  };
  drawText(pdf, highlight.label, TEXT_STYLES.caption, rightColumn);
  drawText(pdf, highlight.value, TEXT_STYLES.highlight, rightColumn);
  pdf.y = top + height;
}

export function drawSummary(pdf, content) {
  const top = pdf.y;
  drawText(pdf, content.title, TEXT_STYLES.title);
  const titleBottom = pdf.y;
  drawStatusBadge(pdf, content.status, top + 3);
  drawText(pdf, content.subtitle, TEXT_STYLES.subtitle, { y: titleBottom });
  pdf.y += 12;
  drawPanel(pdf, content);
  pdf.y += 10;
}
