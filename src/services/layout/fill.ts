import type { Line } from './lines';

const isHeading = (line: Line | undefined) => line?.block.kind === 'heading';

export function heightOf(lines: Line[]): number {
  const total = lines.reduce((sum, line) => sum + line.gap + line.setting.lineHeight, 0);
  return total - (lines[0]?.gap ?? 0);
}

/** The most lines that fit, less any that would part a heading from its text. At least one. */
function fill(most: number, fits: (count: number) => boolean, strands: (count: number) => boolean) {
  let fitting = 1;
  while (fitting < most && fits(fitting + 1)) fitting += 1;
  if (fitting === most) return most;
  let count = fitting;
  while (count > 0 && strands(count)) count -= 1;
  return count || fitting;
}

/** How many of the first lines make a page. */
export function fillForwards(lines: Line[], height: number): number {
  return fill(
    lines.length,
    (count) => heightOf(lines.slice(0, count)) <= height,
    (count) => isHeading(lines[count - 1]),
  );
}

/** How many of the last lines make a page. */
export function fillBackwards(lines: Line[], height: number): number {
  return fill(
    lines.length,
    (count) => heightOf(lines.slice(-count)) <= height,
    (count) => isHeading(lines.at(-count - 1)),
  );
}

export function countPages(lines: Line[], height: number): number {
  let pages = 0;
  for (let used = 0; used < lines.length; pages += 1) {
    used += fillForwards(lines.slice(used), height);
  }
  return pages;
}

/** The nearest line, at or above this one, that a page may start with. */
export function pageOpener(lines: Line[], index: number): Line | undefined {
  return lines.findLast((_, at) => at <= index && !isHeading(lines[at - 1]));
}
