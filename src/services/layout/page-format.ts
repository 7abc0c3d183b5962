import type { ReaderSettings } from '@glosa/core/reader-settings';

import type { Face } from './fonts';

export const SIDE_MARGINS = { narrow: 14, normal: 24, wide: 40 };

/** The longest comfortable line, in ems. It is what the margin setting changes on a tablet. */
const LINE_LENGTHS = { narrow: 38, normal: 33, wide: 28 };
const MAX_FONT_SCALE = 2;
const HEADING = { scale: 1.2, maxSpacing: 1.45 };
const NOTE_SCALE = 0.85;
/** In ems: room above and below the lines for accents and tails. */
const OVERHANG = 0.3;

/** The room that a page has, and how this phone draws text. */
export type Surface = {
  width: number;
  height: number;
  fontScale: number;
  /** Device pixels in a point, where font sizes are rounded up to whole pixels, as on Android. */
  fontPixelRatio: number | null;
};

export type TextSetting = {
  face: Face;
  /** The size that the platform is asked for. */
  fontSize: number;
  /** The size that it draws. */
  em: number;
  lineHeight: number;
};

export type Box = { x: number; y: number; width: number; height: number };

export type PageFormat = {
  width: number;
  /** Where the lines go. */
  column: Box;
  body: TextSetting;
  heading: TextSetting;
  note: TextSetting;
};

type LayoutSettings = Pick<ReaderSettings, 'fontFamily' | 'fontSize' | 'lineSpacing' | 'margin'>;

export function createPageFormat(settings: LayoutSettings, surface: Surface): PageFormat {
  const { fontFamily, lineSpacing, margin } = settings;
  const ratio = surface.fontPixelRatio;
  const bodySize = settings.fontSize * Math.min(surface.fontScale, MAX_FONT_SCALE);

  function setting(face: Face, scale: number, spacing: number): TextSetting {
    const fontSize = Math.round(bodySize * scale);
    const em = ratio === null ? fontSize : Math.ceil(Math.fround(fontSize * ratio)) / ratio;
    return { face, fontSize, em, lineHeight: Math.round(em * spacing) };
  }

  const body = setting(fontFamily, 1, lineSpacing);
  const width = Math.min(surface.width - 2 * SIDE_MARGINS[margin], LINE_LENGTHS[margin] * body.em);
  const y = Math.ceil(OVERHANG * body.em);
  return {
    width: surface.width,
    column: { x: (surface.width - width) / 2, y, width, height: surface.height - 2 * y },
    body,
    heading: setting(
      fontFamily === 'serif' ? 'serifBold' : fontFamily,
      HEADING.scale,
      Math.min(lineSpacing, HEADING.maxSpacing),
    ),
    note: setting(fontFamily, NOTE_SCALE, lineSpacing),
  };
}
