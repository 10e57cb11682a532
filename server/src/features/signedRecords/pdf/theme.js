// The colors, text styles and page geometry of a signed record. Lengths are in points.
import path from 'node:path';
import { openSync } from 'fontkit';

function loadFont(fileName) {
  return openSync(path.join(import.meta.dirname, '../../../assets/fonts', fileName));
}

// Parsing the fonts takes longer than drawing a typical record, so all documents share them.
const regularFont = loadFont('Inter-Regular.ttf');
const semiBoldFont = loadFont('Inter-SemiBold.ttf');

export const COLORS = {
  background: '#F4F5F7',
  surface: '#FFFFFF',
  outlineVariant: '#E4E7EC',
  onSurface: '#101828',
  onSurfaceVariant: '#475467',
  primary: '#3538CD',
  primaryLight: '#A4BCFD',
};

export const COLORS_BY_STATUS = {
  submitted: { color: '#175CD3', containerColor: '#EFF8FF' },
  accepted: { color: '#067647', containerColor: '#ECFDF3' },
};

export const TEXT_STYLES = {
  title: { font: semiBoldFont, size: 22, color: COLORS.onSurface },
  subtitle: { font: regularFont, size: 13, color: COLORS.onSurfaceVariant },
  highlight: { font: semiBoldFont, size: 16, color: COLORS.onSurface },
  heading: { font: semiBoldFont, size: 11.5, color: COLORS.onSurface },
  body: { font: regularFont, size: 10, color: COLORS.onSurface },
  strong: { font: semiBoldFont, size: 10, color: COLORS.onSurface },
  secondary: { font: regularFont, size: 10, color: COLORS.onSurfaceVariant },
  caption: { font: regularFont, size: 8, color: COLORS.onSurfaceVariant },
};

// US Letter. The top and bottom margins hold the header and the footer.
export const PAGE_WIDTH = 612;
export const PAGE_HEIGHT = 792;
export const MARGINS = { top: 88, right: 54, bottom: 72, left: 54 };
export const CONTENT_LEFT = MARGINS.left;
export const CONTENT_RIGHT = PAGE_WIDTH - MARGINS.right;
export const CONTENT_WIDTH = CONTENT_RIGHT - CONTENT_LEFT;

// Two lines of a note or a comment stay on the page of its heading.
export const MIN_PARAGRAPH_HEIGHT = 28;
