import type { Page } from '@playwright/test';

const FONT_SCALE = 2;

/**
 * Scales the text now on screen as a phone at 200% text size does. react-native-web ignores
 * `allowFontScaling` and `maxFontSizeMultiplier`, so they are read from the React tree.
 * `useWindowDimensions().fontScale` stays 1.
 */
export async function emulateLargeText(page: Page) {
  await page.evaluate((fontScale) => {
    function getScale(element) {
      const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
      for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
        const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
        if (allowFontScaling === false) return 1;
        if (maxFontSizeMultiplier) return Math.min(fontScale, maxFontSizeMultiplier);
      }
      return fontScale;
    }

    const elements = [...document.querySelectorAll('[dir], span, input, textarea')];
    const measurements = elements
      .filter((element) => !element.dataset.scaled)
      .map((element) => {
        const { fontSize, lineHeight } = getComputedStyle(element);
        return { element, fontSize, lineHeight, scale: getScale(element) };
      });
    for (const { element, fontSize, lineHeight, scale } of measurements) {
      element.dataset.scaled = 'true';
      element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
      element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    }
  }, FONT_SCALE);
}
