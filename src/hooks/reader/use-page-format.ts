import { useLayoutEffect, useState } from 'react';
import { Platform, useWindowDimensions, type LayoutChangeEvent } from 'react-native';

import { createPageFormat } from '@/services/layout/page-format';
import type { ReadingSession } from '@/services/reading/session';

import { useAppearance } from './use-appearance';

/** Keeps the session's format in step with the settings and with the view that takes the result. */
export function usePageFormat(session: ReadingSession): (event: LayoutChangeEvent) => void {
  const { fontFamily, fontSize, lineSpacing, margin } = useAppearance().settings;
  const { fontScale, scale } = useWindowDimensions();
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const fontPixelRatio = Platform.OS === 'android' ? scale : null;

  useLayoutEffect(() => {
    if (width === 0) return;
    const settings = { fontFamily, fontSize, lineSpacing, margin };
    void session.setFormat(
      createPageFormat(settings, { width, height, fontScale, fontPixelRatio }),
    );
  }, [
    session,
    fontFamily,
    fontSize,
    lineSpacing,
    margin,
    width,
    height,
    fontScale,
    fontPixelRatio,
  ]);

  // In a browser, a screen that another covers has no size.
  return ({ nativeEvent: { layout } }) => layout.height > 0 && setSize(layout);
}
