// Makes the browser lay out text as a phone does.

// In Yoga, text does not shrink unless told to, and its longest word does not widen its parent.
const YOGA_TEXT_CSS =
  ':where(#root, [aria-modal]) :where([dir]) { flex-shrink: 0; min-width: 0; max-width: 100% }';

export function emulateYogaText(page) {
  return page.addStyleTag({ content: YOGA_TEXT_CSS });
}

/** Reloads the app so that useWindowDimensions reports `fontScale`, which is always 1 on the web. */
export async function reportFontScale(page, fontScale) {
  await page.route('**/assets/*.js', async route => {
    const response = await route.fetch();
    const script = await response.text();
    await route.fulfill({
      response,
      body: script.replaceAll('fontScale:1,', `fontScale:${fontScale},`),
    });
  });
  await page.reload();
}

/** Scales the text on screen, within each element's allowFontScaling and maxFontSizeMultiplier. */
export function scaleText(page, fontScale) {
  return page.evaluate(systemScale => {
    // react-native-web drops both props, so they are read from the nearest React ancestors.
    function findScale(fiber) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false || !fiber.return) {
        return 1;
      }
      return maxFontSizeMultiplier
        ? Math.min(systemScale, maxFontSizeMultiplier)
        : findScale(fiber.return);
    }

    const elements = document.querySelectorAll('[dir=auto], input, textarea');
    const fiberKey = Object.keys(elements[0]).find(key => key.startsWith('__reactFiber'));
    for (const element of elements) {
      const scale = findScale(element[fiberKey]);
      if (scale !== 1) {
        Object.assign(element.style, { fontSize: '', lineHeight: '' });
        const { fontSize, lineHeight } = getComputedStyle(element);
        Object.assign(element.style, {
          fontSize: `calc(${fontSize} * ${scale})`,
          lineHeight: `calc(${lineHeight} * ${scale})`,
        });
      }
    }
  }, fontScale);
}
