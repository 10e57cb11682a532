// Checks every screen and sheet that the gallery's flows pass through.
import { readFileSync } from 'node:fs';
import { AxeBuilder } from '@axe-core/playwright';
import { runFlow, FLOWS } from './gallery/flows.js';
import { expect, test } from './support/fixtures.js';

const MIN_TARGET_SIZE = 44;
const CONTROL_SELECTOR = 'button, input, select, textarea, [role=button], [role=radio]';

// The state flows repeat the loading and error views that the other flows already show.
const SCANNED_FLOWS = FLOWS.filter(flow => !flow.isStateFlow);

// Node cannot import screens.js, because it imports React Native components.
function listRegisteredScreens() {
  const source = readFileSync(new URL('../src/navigation/screens.js', import.meta.url), 'utf8');
  return [...source.matchAll(/component: (\w+)/g)].map(([, name]) => name.replace(/Screen$/, ''));
}

async function listSeriousViolations(page) {
  // Legacy mode only leaves out cross-origin frames, and saves opening a page for each scan.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`));
}

async function listSmallControls(page) {
  const controls = await page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(elements =>
      elements.map(element => ({
        name: element.ariaLabel ?? element.textContent,
        width: element.offsetWidth,
        height: element.offsetHeight,
      })),
    );
  return controls.filter(({ width, height }) => Math.min(width, height) < MIN_TARGET_SIZE);
}

test('every registered screen has a scene', () => {
  const screens = new Set(SCANNED_FLOWS.flatMap(flow => flow.scenes.map(scene => scene.screen)));

  expect(screens).toEqual(new Set(listRegisteredScreens()));
});

for (const flow of SCANNED_FLOWS) {
  test(`${flow.name}: no serious axe violation in either theme, and no control under 44 dp`, async ({
    openDevice,
  }) => {
    const device = await openDevice();
    const { page } = device;
    const colorSchemes = ['dark', 'light'];

    async function checkScene({ screen, state }, app) {
      await expect(page).toHaveTitle(screen);
      expect.soft(await listSmallControls(page), `${screen} ${state}`).toEqual([]);
      // Starting in the theme that the previous scene ended in saves a render.
      for (const colorScheme of colorSchemes.reverse()) {
        await app.changeDisplay({ colorScheme });
        const violations = await listSeriousViolations(page);
        expect.soft(violations, `${screen} ${state} ${colorScheme}`).toEqual([]);
      }
    }

    await runFlow({ flow, device, language: 'en', visitScene: checkScene });
  });
}
