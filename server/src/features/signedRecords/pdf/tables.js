import {
  drawDivider,
  drawHeading,
  drawText,
  ensureSpace,
  measureTextHeight,
} from './primitives.js';
import { COLORS, CONTENT_LEFT, CONTENT_WIDTH, MIN_PARAGRAPH_HEIGHT, TEXT_STYLES } from './theme.js';

const ROW_PADDING_TOP = 5;
const ROW_PADDING_BOTTOM = 3;
const FIELD_LABEL_WIDTH = 140;
const FIELD_VALUE_WIDTH = CONTENT_WIDTH - FIELD_LABEL_WIDTH;
const EVENT_TIMESTAMP_WIDTH = 200;
const EVENT_SUMMARY_WIDTH = CONTENT_WIDTH - EVENT_TIMESTAMP_WIDTH;

/** Calls `drawCells` with the y coordinate of the row's text. It draws the tallest cell last. */
function drawRow(pdf, drawCells) {
  drawCells(pdf.y + ROW_PADDING_TOP);
  pdf.y += ROW_PADDING_BOTTOM;
}

function drawFigureRow(pdf, [label, ...figures], style) {
  const width = CONTENT_WIDTH / (figures.length + 1);
  drawRow(pdf, y => {
    drawText(pdf, label, style, { y });
    figures.forEach((figure, index) => {
      const x = CONTENT_LEFT + (index + 1) * width;
      drawText(pdf, figure, style, { x, y, width, align: 'right', features: ['tnum'] });
    });
  });
}

export function drawFigureTable(pdf, { header, rows, footer }) {
  drawFigureRow(pdf, header, TEXT_STYLES.caption);
  for (const row of rows) {
    drawDivider(pdf);
    drawFigureRow(pdf, row, TEXT_STYLES.body);
  }
  drawDivider(pdf, COLORS.onSurface);
  drawFigureRow(pdf, footer, TEXT_STYLES.strong);
}

export function drawFieldTable(pdf, fields) {
  for (const { label, value } of fields) {
    ensureSpace(pdf, measureTextHeight(pdf, value, TEXT_STYLES.body, FIELD_VALUE_WIDTH));
    drawRow(pdf, y => {
      drawText(pdf, label, TEXT_STYLES.secondary, { y });
      drawText(pdf, value, TEXT_STYLES.body, { x: CONTENT_LEFT + FIELD_LABEL_WIDTH, y });
    });
    drawDivider(pdf);
  }
}

/** Returns the height of the part of an event that is never split across pages. */
function measureEventMinHeight(pdf, { summary, comment }) {
  const summaryHeight = measureTextHeight(pdf, summary, TEXT_STYLES.body, EVENT_SUMMARY_WIDTH);
  return ROW_PADDING_TOP + summaryHeight + (comment ? MIN_PARAGRAPH_HEIGHT : 0);
}

export function drawHistory(pdf, { heading, events }) {
  drawHeading(pdf, heading, measureEventMinHeight(pdf, events[0]));
  for (const event of events) {
    ensureSpace(pdf, measureEventMinHeight(pdf, event));
    drawDivider(pdf);
    drawRow(pdf, y => {
      const x = CONTENT_LEFT + EVENT_TIMESTAMP_WIDTH;
      drawText(pdf, event.timestamp, TEXT_STYLES.caption, { y: y + 2 });
      drawText(pdf, event.summary, TEXT_STYLES.body, { x, y });
      if (event.comment) {
        drawText(pdf, event.comment, TEXT_STYLES.secondary, { x });
      }
    });
  }
}
