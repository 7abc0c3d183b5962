import type { PageFormat } from '../layout/page-format';
import type { Direction } from './session';

const EDGE_SHARE = 0.22;
const SWIPE_DISTANCE = 40;
/** A flick counts for the distance that it would cover in this time. */
const GLIDE_SECONDS = 0.1;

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

/** Null for a drag that was too short, or that the reader took back. */
export function swipeDirection(distance: number, velocity: number): Direction | null {
  const reach = (distance + velocity * GLIDE_SECONDS) * Math.sign(distance);
  if (reach < SWIPE_DISTANCE) return null;
  return distance < 0 ? 1 : -1;
}
