import type { PageFormat } from '../layout/page-format';
import type { Direction } from './session';

/** In points: how far a finger moves before its touch is a swipe rather than a press. */
export const DRAG_THRESHOLD = 12;

const EDGE_SHARE = 0.22;
const SWIPE_DISTANCE = 32;
/** In points a second. */
const FLICK_SPEED = 250;

/** The turn that a tap on blank paper asks for. */
export function edgeAt(
  { width, column }: PageFormat,
  x: number,
  { marginOnly }: { marginOnly: boolean },
): Direction | null {
  const reach = Math.max(column.x, marginOnly ? 0 : width * EDGE_SHARE);
  if (x < reach) return -1;
  return x > width - reach ? 1 : null;
}

/** A drag turns the page when it is long, or ends in a flick the same way. */
export function swipeDirection(distance: number, velocity: number): Direction | null {
  const isFlick = velocity * Math.sign(distance) >= FLICK_SPEED;
  if (Math.abs(distance) < SWIPE_DISTANCE && !isFlick) return null;
  return distance < 0 ? 1 : -1;
}
