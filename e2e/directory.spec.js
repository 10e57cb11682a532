import { expect, test } from './support/fixtures.js';

test('the directory works offline', async ({ openDevice }) => {
  const officer = await openDevice('officer');
  await officer.tapButton('Directory');
  await expect(officer.getButton('Council 3')).toBeVisible();
  await officer.setOffline(true);
  await officer.forceCloseAndRelaunch();

  await officer.tapButton('Directory');
  await officer.page.getByRole('searchbox').fill('local 88');
  await officer.tapButton('Local 88');

  await expect(officer.getText('Riverbend, IN 46300')).toBeVisible();
  await expect(officer.getText('Marcus Bell')).toBeVisible();
  await expect(officer.getText(/^Last updated .*\d:\d\d/)).toBeVisible();
  await expect(officer.getText(/^You’re offline/)).toBeVisible();
});

test('an admin adds a local, which officers then find', async ({ openDevice }) => {
  const admin = await openDevice('admin');
  await admin.tapButton('Directory');
  await admin.tapButton('Add affiliate');
  await admin.getInput('Number').fill('2');
  await admin.getInput('Name').fill('Harbor Pile Drivers');
  await admin.tapButton('Parent council, No council');
  await admin.page.getByRole('radio', { name: 'Council 12' }).click();
  await admin.getInput('Office address').fill('5 Pier Road\nPort Alden, MA 02000');

  await admin.tapButton('Save');

  await expect(admin.getButton('Local 2')).toBeVisible();
  const officer = await openDevice('officer');
  await officer.tapButton('Directory');
  await officer.tapButton('Local 2');
  await expect(officer.getText('5 Pier Road')).toBeVisible();
  await expect(officer.getButton('Northeast District Council')).toBeVisible();
});
