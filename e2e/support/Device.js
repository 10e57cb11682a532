// One browser context that stands for one phone: its own storage and its own network switch.
import { expect } from '@playwright/test';
import { getFormatters } from '../../server/contract/formatters.js';

// A failed request is expected in offline and rejection tests; the app reports it on screen.
const EXPECTED_CONSOLE_ERROR = /^Failed to load resource/;

// As fractions of the pad's width and height.
const SIGNATURE_POINTS = [
  [0.15, 0.6],
  [0.25, 0.2],
  [0.35, 0.65],
  [0.5, 0.35],
  [0.6, 0.6],
  [0.85, 0.4],
];

export class Device {
  consoleErrors = [];

  constructor(context, previewUrl) {
    this.context = context;
    this.previewUrl = previewUrl;
    context.on('weberror', webError => this.consoleErrors.push(webError.error().stack));
    context.on('console', message => {
      if (message.type() === 'error' && !EXPECTED_CONSOLE_ERROR.test(message.text())) {
        this.consoleErrors.push(message.text());
      }
    });
  }

  async launchApp() {
    this.page = await this.context.newPage();
    // An installed app starts without a network, so its own files bypass the offline switch.
    await this.page.route(
      url => !url.pathname.startsWith('/api/'),
      async route => route.fulfill({ response: await route.fetch() }),
    );
    await this.page.goto(this.previewUrl);
  }

  async closeApp() {
    await this.page.unrouteAll({ behavior: 'ignoreErrors' });
    await this.page.close();
  }

  /** Ends the app without the event on which it would save, then starts it again. */
  async forceCloseAndRelaunch() {
    await this.page.evaluate(() => {
      window.addEventListener('visibilitychange', event => event.stopPropagation(), true);
    });
    await this.closeApp();
    await this.launchApp();
  }

  setOffline(isOffline) {
    return this.context.setOffline(isOffline);
  }

  /** Screens below the top one stay mounted, so only visible text counts. */
  getText(text) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  /** Matches a button by its whole name, or a row or tile by its title. */
  getButton(text) {
    const buttons = this.page.getByRole('button');
    return buttons
      .and(this.page.getByLabel(text, { exact: true }))
      .or(buttons.filter({ has: this.page.getByText(text, { exact: true }) }));
  }

  getInput(label) {
    return this.page.getByRole('textbox', { name: label, exact: true });
  }

  /** Presses the last match, which is in the open sheet if there is one. */
  tapButton(text) {
    return this.getButton(text).last().click();
  }

  /** Opens the month field named `label` and picks `month` (YYYY-MM-01). */
  async selectMonth(label, month) {
    await this.tapButton(new RegExp(`^${label}, `));
    const sheet = this.page.getByRole('dialog');
    const yearOffset = month.slice(0, 4) - (await sheet.getByText(/^\d{4}$/).textContent());
    for (let step = 0; step < Math.abs(yearOffset); step += 1) {
      await this.tapButton(yearOffset < 0 ? 'Previous year' : 'Next year');
    }
    await sheet.getByRole('radio', { name: getFormatters('en').formatMonth(month) }).click();
  }

  async submitCredentials({ email, password }) {
    await this.getInput('E-mail').fill(email);
    await this.getInput('Password').fill(password);
    await this.tapButton('Sign in');
  }

  async signIn(credentials) {
    await this.submitCredentials(credentials);
    await expect(this.getButton('Settings')).toBeVisible();
  }

  async drawSignature(padLabel = 'Signature pad') {
    const pad = this.page.getByRole('img', { name: padLabel });
    // Hovering waits until the modal has stopped moving.
    await pad.hover();
    const { x, y, width, height } = await pad.boundingBox();
    const [startPoint, ...otherPoints] = SIGNATURE_POINTS.map(([left, top]) => [
      x + left * width,
      y + top * height,
    ]);
    await this.page.mouse.move(...startPoint);
    await this.page.mouse.down();
    for (const point of otherPoints) {
      await this.page.mouse.move(...point, { steps: 4 });
    }
    await this.page.mouse.up();
  }

  async signForm() {
    await this.tapButton('Tap to sign');
    await this.drawSignature();
    await this.tapButton('Done');
  }
}
