// Converts touch positions to a smoothed path in the signature's coordinate space.
import { SIGNATURE_HEIGHT, SIGNATURE_WIDTH } from '../../../server/contract/signature';

const MIN_POINT_DISTANCE = 2;

function clampCoordinate(value, maximum) {
  return Math.round(Math.min(Math.max(value, 0), maximum));
}

/** Converts a position in dp on a pad that is `padWidth` dp wide. */
export function toSignaturePoint({ x, y }, padWidth) {
  const scale = SIGNATURE_WIDTH / padWidth;
  return {
    x: clampCoordinate(x * scale, SIGNATURE_WIDTH),
    y: clampCoordinate(y * scale, SIGNATURE_HEIGHT),
  };
}

export function startStroke(point) {
  return { path: `M${point.x} ${point.y}`, lastPoint: point };
}

/** Curves through the previous point to the midpoint, which keeps the line smooth. */
export function extendStroke(stroke, point) {
  const { x, y } = stroke.lastPoint;
  if (Math.hypot(point.x - x, point.y - y) < MIN_POINT_DISTANCE) {
    return stroke;
  }
  return {
    path: `${stroke.path}Q${x} ${y} ${(x + point.x) / 2} ${(y + point.y) / 2}`,
    lastPoint: point,
  };
}

export function getStrokePath({ path, lastPoint }) {
  return `${path}L${lastPoint.x} ${lastPoint.y}`;
}
