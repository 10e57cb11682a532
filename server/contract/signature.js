// A signature is an SVG path of absolute M, L and Q commands in a fixed coordinate space.
import * as v from 'valibot';
import { MAX_SIGNATURE_LENGTH } from './limits.js';

export const SIGNATURE_WIDTH = 600;
export const SIGNATURE_HEIGHT = 240;

// A finger moves a few units during a tap. A stroke must leave this radius to count as drawing.
const TAP_RADIUS = 6;
const POINT_COUNT_BY_COMMAND = { M: 1, L: 1, Q: 2 };
// SVG allows only these four white space characters, and at most one comma between two numbers.
const UNSUPPORTED_CHARACTER_PATTERN = /[^MLQ\d., \t\r\n]/;
const NUMBER_SEPARATOR_PATTERN = /\s*,\s*|\s+/;

/** Returns the points of one command such as "Q1 2 3 4", or null if it is malformed. */
function parseCommandPoints(commandText) {
  const numberTexts = commandText.slice(1).trim().split(NUMBER_SEPARATOR_PATTERN);
  const isWellFormed =
    numberTexts.length === POINT_COUNT_BY_COMMAND[commandText[0]] * 2 &&
    numberTexts.every(text => /^\d+(\.\d+)?$/.test(text));
  if (!isWellFormed) {
    return null;
  }
  const points = [];
  for (let index = 0; index < numberTexts.length; index += 2) {
    points.push({ x: Number(numberTexts[index]), y: Number(numberTexts[index + 1]) });
  }
  return points.every(({ x, y }) => x <= SIGNATURE_WIDTH && y <= SIGNATURE_HEIGHT) ? points : null;
}

/** Returns the points of each stroke in `path`, or null if `path` is malformed or too long. */
function parseStrokes(path) {
  if (
    path.length > MAX_SIGNATURE_LENGTH ||
    !path.startsWith('M') ||
    UNSUPPORTED_CHARACTER_PATTERN.test(path)
  ) {
    return null;
  }
  const strokes = [];
  for (const commandText of path.split(/(?=[MLQ])/)) {
    const points = parseCommandPoints(commandText);
    if (!points) {
      return null;
    }
    if (commandText.startsWith('M')) {
      strokes.push([]);
    }
    strokes[strokes.length - 1].push(...points);
  }
  return strokes;
}

function isTap([startPoint, ...otherPoints]) {
  return otherPoints.every(
    ({ x, y }) => Math.hypot(x - startPoint.x, y - startPoint.y) <= TAP_RADIUS,
  );
}

/** Returns true if `path` is missing or has no stroke other than taps. */
export function isSignatureEmpty(path) {
  const strokes = parseStrokes(path ?? '') ?? [];
  return strokes.every(isTap);
}

export const signatureSchema = v.pipe(
  v.string('signature_invalid'),
  v.trim(),
  v.maxLength(MAX_SIGNATURE_LENGTH, 'signature_invalid'),
  v.check(path => path === '' || parseStrokes(path) !== null, 'signature_invalid'),
  v.description('An SVG path of absolute M, L and Q commands in a 600 × 240 coordinate space.'),
);
