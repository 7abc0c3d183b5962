/**
 * Runs in the page, and scales text as a phone's text size setting would. react-native-web ignores
 * `allowFontScaling` and `maxFontSizeMultiplier`, so they are read from React's tree. The
 * `fontScale` of `useWindowDimensions` stays 1.
 */
export function emulateFontScale(fontScale) {
  const scaledElements = new WeakSet();

  function getScale(element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
    for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return Math.min(fontScale, maxFontSizeMultiplier);
    }
    return fontScale;
  }

  function scaleNewElements() {
    // The server's pages are sized in rem.
    document.documentElement.style.fontSize = `${fontScale * 100}%`;
    for (const element of document.querySelectorAll('[dir="auto"], span[style*="font-size"]')) {
      if (scaledElements.has(element)) continue;
      scaledElements.add(element);
      const { fontSize, lineHeight } = getComputedStyle(element);
      const scale = getScale(element);
      element.style.fontSize = `calc(${fontSize} * ${scale})`;
      element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
    }
  }

  new MutationObserver(scaleNewElements).observe(document, { childList: true, subtree: true });
}
