import { expect, test } from './support/fixtures.js';

const QUEUE_ROW_TITLE = 'Local 214 · Replace Vice President';

async function fillReplacement(device) {
  await device.tapButton('Officer updates');
  await device.tapButton('New update');
  await expect(device.getText('Choose a title first')).toBeVisible();
  await device.page.getByRole('combobox', { name: 'Officer title' }).selectOption('Vice President');
  await device.getInput('New officer’s name').fill('Lee Park');
  await device.getInput('Reason').fill('Elected at the membership meeting.');
}

function getStrokes(device) {
  return device.page.getByRole('dialog').locator('svg path');
}

async function openLocal214(device) {
  await device.tapButton('Directory');
  await device.page.getByLabel('Number, name or officer').fill('214');
  await device.tapButton('Local 214');
}

test('the pad previews strokes', async ({ openDevice }) => {
  const officer = await openDevice('officer');
  await fillReplacement(officer);
  await officer.tapButton('Tap to sign');
  await expect(getStrokes(officer)).toHaveCount(0);

  await officer.drawSignature();

  await expect(getStrokes(officer)).toBeVisible();
});

test('an update is not submitted after its signature was cleared', async ({ openDevice }) => {
  const officer = await openDevice('officer');
  await fillReplacement(officer);
  await officer.tapButton('Tap to sign');
  await officer.drawSignature();
  await officer.tapButton('Clear');
  await expect(getStrokes(officer)).toHaveCount(0);
  await officer.tapButton('Done');

  await officer.tapButton('Submit');

  await expect(officer.getText('Signature required')).toBeInViewport();
});

test('a queued update is sent on reconnect', async ({ openDevice }) => {
  const officer = await openDevice('officer');
  await fillReplacement(officer);
  await officer.setOffline(true);
  await officer.signForm();
  await officer.tapButton('Submit');
  await expect(officer.getText('Queued, not sent yet.')).toBeVisible();
  await officer.tapButton('Done');
  await expect(officer.getButton('Replace Vice President')).toContainText('Queued');

  await officer.setOffline(false);

  await expect(officer.getButton('Replace Vice President')).toContainText(['Submitted']);
  const admin = await openDevice('admin');
  await admin.tapButton('Review queue');
  await admin.page.getByRole('radio', { name: 'Updates' }).click();
  await expect(admin.getButton(QUEUE_ROW_TITLE)).toContainText('Lee Park');
});

test('an accepted replacement changes the directory', async ({ openDevice }) => {
  const officer = await openDevice('officer');
  await fillReplacement(officer);
  await officer.signForm();
  await officer.tapButton('Submit');
  await expect(officer.page.getByRole('heading', { name: 'Submitted' })).toBeVisible();
  const admin = await openDevice('admin');
  await openLocal214(admin);
  await expect(admin.getText('Tom Becker')).toBeVisible();
  await admin.tapButton('Back');
  await admin.tapButton('Back');

  await admin.tapButton('Review queue');
  await admin.page.getByRole('radio', { name: 'Updates' }).click();
  await admin.tapButton(QUEUE_ROW_TITLE);
  await expect(admin.page.getByLabel(/^Before, Tom Becker/)).toBeVisible();
  await expect(admin.page.getByLabel(/^After, Lee Park/)).toBeVisible();
  await admin.tapButton('Accept');
  await admin.page.getByRole('dialog').getByRole('button', { name: 'Accept' }).click();
  await expect(admin.getText('Accepted: Replace Vice President')).toBeVisible();

  await admin.tapButton('Back');
  await openLocal214(admin);
  await expect(admin.getText('Lee Park')).toBeVisible();
  await expect(admin.getText('Tom Becker')).toHaveCount(0);
});
