// Writes screenshots/<variant>/<screen>-<state>.png for every scene, and fails on a word that is
// split or cut off. A state whose name starts with "content" also gets a full-height image.
import path from 'node:path';
import { test as baseTest, expect } from '../support/fixtures.js';
import { listLayoutFaults } from './layoutFaults.js';
import { emulateYogaText, reportFontScale, scaleText } from './nativeText.js';
import { runFlow, FLOWS } from './flows.js';

const OUTPUT_DIRECTORY = path.resolve(import.meta.dirname, '../../screenshots');
const MAX_IMAGE_HEIGHT = 1700;

const test = baseTest.extend({
  fontScale: [1, { option: true }],
  variants: [{}, { option: true }],
});

/** Runs in the page. Returns the height of the content that is scrolled out of view. */
function measureHiddenHeight() {
  const hiddenHeights = [...document.querySelectorAll('div')]
    .filter(element => getComputedStyle(element).overflowY === 'auto')
    .map(element => element.scrollHeight - element.clientHeight);
  return Math.max(0, ...hiddenHeights);
}

async function captureFullHeight({ app, variant, fontScale, imagePath }) {
  const { page } = app;
  const { viewport } = variant;
  const hiddenHeight = await page.evaluate(measureHiddenHeight);
  if (hiddenHeight > 0) {
    const height = Math.min(viewport.height + hiddenHeight, MAX_IMAGE_HEIGHT);
    await app.changeDisplay({ ...variant, viewport: { ...viewport, height } });
    await scaleText(page, fontScale);
    await page.screenshot({ path: imagePath });
    await page.setViewportSize(viewport);
  }
}

for (const flow of FLOWS) {
  const tag = flow.isStateFlow ? '@states' : [];

  test(flow.name, { tag }, async ({ openDevice, locale, fontScale, variants }) => {
    const variantNames = Object.keys(variants).slice(0, flow.isStateFlow ? 1 : undefined);
    const device = await openDevice(null, variants[variantNames[0]]);
    const { page } = device;
    if (fontScale !== 1) {
      await reportFontScale(page, fontScale);
    }

    async function captureScene({ screen, state }, app) {
      await emulateYogaText(page);
      await scaleText(page, fontScale);
      for (const [index, variantName] of variantNames.entries()) {
        const variant = variants[variantName];
        if (index > 0) {
          await app.changeDisplay(variant);
        }
        const basePath = path.join(OUTPUT_DIRECTORY, variantName, `${screen}-${state}`);
        await page.screenshot({ path: `${basePath}.png` });
        expect.soft(await page.evaluate(listLayoutFaults), basePath).toEqual([]);
        if (state.startsWith('content')) {
          await captureFullHeight({ app, variant, fontScale, imagePath: `${basePath}-full.png` });
        }
      }
      // The next scene starts in the variant that this one ended in.
      variantNames.reverse();
    }

    const { language } = new Intl.Locale(locale);
    await runFlow({ flow, device, language, visitScene: captureScene });
  });
}
