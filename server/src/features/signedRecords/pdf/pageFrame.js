// The header and the footer of every page.
import { getTranslator } from '../../../i18n.js';
import { drawDivider, drawText } from './primitives.js';
import { COLORS, CONTENT_LEFT, MARGINS, PAGE_HEIGHT, TEXT_STYLES } from './theme.js';

const HEADER_TOP = 40;
const FOOTER_TOP = PAGE_HEIGHT - 60;
const LOGO_SIZE = 26;
const LOGO_VIEW_BOX_SIZE = 48;

function drawLogo(pdf) {
  pdf.save();
  pdf.translate(CONTENT_LEFT, HEADER_TOP).scale(LOGO_SIZE / LOGO_VIEW_BOX_SIZE);
  pdf.roundedRect(0, 0, LOGO_VIEW_BOX_SIZE, LOGO_VIEW_BOX_SIZE, 12).fill(COLORS.primary);
  pdf.path('M24 9.5L38.5 18v3.2h-29V18z').fill(COLORS.surface);
  pdf.roundedRect(21.6, 20, 4.8, 18, 1).fill(COLORS.surface);
  pdf.roundedRect(12.5, 24.2, 4.4, 13.8, 1).fill(COLORS.primaryLight);
  pdf.roundedRect(31.1, 24.2, 4.4, 13.8, 1).fill(COLORS.primaryLight);
  pdf.restore();
}

function drawHeader(pdf) {
  drawLogo(pdf);
  drawText(pdf, 'Tradehall', TEXT_STYLES.heading, {
    x: CONTENT_LEFT + LOGO_SIZE + 8,
    y: HEADER_TOP + 6,
  });
  drawText(pdf, pdf.info.Title, TEXT_STYLES.caption, {
    x: CONTENT_LEFT + 120,
    y: HEADER_TOP + 9,
    align: 'right',
  });
}

function drawFooter(pdf, footerLines, pageLabel) {
  pdf.y = FOOTER_TOP;
  drawDivider(pdf);
  // Without a `height`, pdfkit moves text that is in the bottom margin to a new page.
  const options = { y: FOOTER_TOP + 8, height: MARGINS.bottom };
  drawText(pdf, footerLines.join('\n'), TEXT_STYLES.caption, options);
  drawText(pdf, pageLabel, TEXT_STYLES.caption, { ...options, align: 'right' });
}

/** Call it last: the page labels need the page count. */
export function drawPageFrames(pdf, { language, footerLines }) {
  const t = getTranslator(language, 'records');
  const { count: pageCount } = pdf.bufferedPageRange();
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex += 1) {
    pdf.switchToPage(pageIndex);
    drawHeader(pdf);
    drawFooter(pdf, footerLines, t('footer.page', { pageNumber: pageIndex + 1, pageCount }));
  }
}
