/**
 * react-native-web has no font scale. This tells the preview to report fontScale and enlarges each
 * text element up to its maxFontSizeMultiplier prop.
 */
export async function emulateFontScale(page, fontScale) {
  await page.addInitScript(scale => {
    sessionStorage.setItem('fontScale', String(scale));

    function findMaxScale(element) {
      const fiberKey = Object.keys(element).find(key => key.startsWith('__reactFiber'));
      return element[fiberKey]?.return?.return?.memoizedProps?.maxFontSizeMultiplier ?? scale;
    }

    new MutationObserver(() => {
      for (const element of document.querySelectorAll('[dir="auto"]:not([data-scaled])')) {
        const elementScale = Math.min(scale, findMaxScale(element));
        const { fontSize, lineHeight } = getComputedStyle(element);
        element.dataset.scaled = 'true';
        element.style.fontSize = `${parseFloat(fontSize) * elementScale}px`;
        element.style.lineHeight = `${parseFloat(lineHeight) * elementScale}px`;
      }
    }).observe(document, { childList: true, subtree: true });
  }, fontScale);
}
