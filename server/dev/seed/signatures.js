// Draws a name as a handwritten signature, in the path format of contract/signature.js.
import { faker } from '@faker-js/faker/locale/en';
import { SIGNATURE_WIDTH } from '../../contract/signature.js';
import { LOWERCASE_GLYPHS, UPPERCASE_GLYPHS } from './data/glyphs.js';
import { toAsciiWords } from './people.js';

// In signature coordinates.
const BASELINE_Y = 160;
const MAX_TEXT_WIDTH = 470;
const MAX_GLYPH_SCALE = 10;

// In glyph coordinates.
const WORD_SPACING = 3;
const MAX_JITTER = 0.2;
const SLANT = 0.25;

function parseGlyph(glyph, offsetX) {
  return glyph.split('|').map(stroke =>
    stroke.split(' ').map(point => {
      const [x, y] = point.split(',').map(Number);
      return { x: x + offsetX, y };
    }),
  );
}

function measureWidth(strokes) {
  return Math.max(...strokes.flat().map(point => point.x));
}

function layOutName(fullName) {
  const strokes = [];
  for (const [initial, ...letters] of toAsciiWords(fullName)) {
    const offsetX = strokes.length === 0 ? 0 : measureWidth(strokes) + WORD_SPACING;
    strokes.push(...parseGlyph(UPPERCASE_GLYPHS[initial], offsetX));
    const joinedStroke = [{ x: measureWidth(strokes), y: 1 }];
    for (const letter of letters) {
      joinedStroke.push(...parseGlyph(LOWERCASE_GLYPHS[letter], joinedStroke.at(-1).x + 0.5)[0]);
    }
    strokes.push(joinedStroke);
  }
  return strokes;
}

function addJitter(value) {
  return value + faker.number.float({ min: -MAX_JITTER, max: MAX_JITTER });
}

function formatPoint({ x, y }) {
  return `${Math.round(x)} ${Math.round(y)}`;
}

/** Joins quadratic curves at the midpoints between the control points. */
function formatStroke(points) {
  const curves = points.slice(1, -1).map((point, index) => {
    const nextPoint = points[index + 2];
    const midpoint = { x: (point.x + nextPoint.x) / 2, y: (point.y + nextPoint.y) / 2 };
    return `Q${formatPoint(point)} ${formatPoint(midpoint)}`;
  });
  return `M${formatPoint(points[0])}${curves.join('')}L${formatPoint(points.at(-1))}`;
}

export function generateSignature(fullName) {
  const nameStrokes = layOutName(fullName);
  const width = measureWidth(nameStrokes);
  const underline = [
    { x: width * 0.15, y: -3.5 },
    { x: width * 0.6, y: -1.5 },
    { x: width, y: -2.5 },
  ];
  const scaleX = Math.min(MAX_GLYPH_SCALE, MAX_TEXT_WIDTH / width);
  const toSignaturePoint = ({ x, y }) => ({
    x: SIGNATURE_WIDTH / 2 + (addJitter(x) + y * SLANT - width / 2) * scaleX,
    y: BASELINE_Y - addJitter(y) * MAX_GLYPH_SCALE,
  });
  return [...nameStrokes, underline]
    .map(stroke => formatStroke(stroke.map(toSignaturePoint)))
    .join('');
}
