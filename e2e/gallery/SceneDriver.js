// The actions that scenes take on a Device. Controls are named by translation key, so that one
// scene works in every language.
import { accounts, expect } from '../support/fixtures.js';

// Longer than the search debounce and the autosave delay.
const DEBOUNCE_MS = 600;

/** Runs in the page. Resolves once transitions have ended and the DOM has stopped changing. */
async function waitForStableDom() {
  // The fake clock replaces requestAnimationFrame, but a new observer reports on a real frame.
  const waitForFrame = () =>
    new Promise(resolve => {
      new ResizeObserver((entries, resizeObserver) => {
        resizeObserver.disconnect();
        setTimeout(resolve);
      }).observe(document.body);
    });
  let stableFrameCount = 0;
  const observer = new MutationObserver(() => {
    stableFrameCount = 0;
  });
  observer.observe(document.body, { subtree: true, childList: true, attributes: true });
  while (stableFrameCount < 4) {
    document
      .getAnimations()
      .filter(animation => animation.effect.getTiming().iterations !== Infinity)
      .forEach(animation => animation.finish());
    await document.fonts.ready;
    await waitForFrame();
    stableFrameCount += 1;
  }
  observer.disconnect();
}

export class SceneDriver {
  constructor({ device, api, t }) {
    this.device = device;
    this.page = device.page;
    this.api = api;
    this.t = t;
  }

  advanceClock(durationMs) {
    return this.page.clock.fastForward(durationMs);
  }

  async waitUntilIdle() {
    await this.advanceClock(DEBOUNCE_MS);
    await expect(async () => {
      expect(this.api.activeRequests.size).toBe(0);
      await this.page.evaluate(waitForStableDom);
      expect(this.api.activeRequests.size).toBe(0);
    }).toPass({ intervals: [50] });
  }

  async changeDisplay({ viewport = this.page.viewportSize(), colorScheme = 'light' }) {
    await this.page.setViewportSize(viewport);
    await this.page.emulateMedia({ colorScheme });
    await this.page.evaluate(waitForStableDom);
  }

  waitForText(key) {
    return this.device.getText(this.t(key)).first().waitFor();
  }

  waitForRole(role) {
    return this.page.getByRole(role).first().waitFor();
  }

  tapButton(key, values) {
    return this.device.tapButton(this.t(key, values));
  }

  /** Presses the first row that has `text`, which is data and is not translated. */
  tapRow(text) {
    return this.device.getButton(text).first().click();
  }

  tapOption(key) {
    return this.page.getByRole('radio', { name: this.t(key) }).click();
  }

  /** Presses the first button whose label begins with the text of `key`. */
  tapButtonByPrefix(key) {
    const [prefix] = this.t(key).split('{{');
    return this.tapRow(new RegExp(`^${prefix}`));
  }

  fillInput(key, text) {
    return this.device.getInput(this.t(key)).fill(text);
  }

  fillSearch(text) {
    return this.page.getByRole('searchbox').last().fill(text);
  }

  selectValue(key, value) {
    return this.page.getByRole('combobox', { name: this.t(key) }).selectOption(value);
  }

  async closeSheet() {
    await this.page.getByRole('dialog').press('Escape');
    await this.page.getByRole('dialog').waitFor({ state: 'detached' });
  }

  goBack() {
    return this.tapButton('ui:back');
  }

  async goHome() {
    // React Navigation sets the document's title to the name of the current route.
    await this.waitUntilIdle();
    while ((await this.page.title()) !== 'Home') {
      await this.goBack();
      await this.waitUntilIdle();
    }
  }

  async openFeature(name) {
    await this.goHome();
    await this.tapButton(`common:features.${name}`);
  }

  async submitCredentials({ email, password }) {
    await this.fillInput('common:email', email);
    await this.fillInput('auth:password', password);
    await this.tapButton('auth:signIn');
  }

  async signIn(accountName) {
    await this.submitCredentials(accounts[accountName]);
    await this.waitForText('common:features.settings');
  }

  drawSignature() {
    return this.device.drawSignature(this.t('submissions:signature.padLabel'));
  }

  async signForm() {
    await this.tapButton('submissions:signature.tapToSign');
    await this.drawSignature();
    await this.tapButton('ui:done');
  }

  /** A browser has no pull to refresh, but reconnecting refetches every query too. */
  async refreshQueries() {
    await this.device.setOffline(true);
    await this.waitForText('ui:offlineBanner');
    await this.device.setOffline(false);
  }
}
