import { getPastMonth } from './support/dates.js';
import { expect, test } from './support/fixtures.js';

const previousMonth = getPastMonth(1);
const reportTitle = `${previousMonth.name} PCT report`;

async function openNewReport(device) {
  await device.tapButton('Monthly PCT');
  await device.tapButton('New report');
}

async function signAndSubmitReport(device) {
  await device.signForm();
  await device.tapButton('Review');
  await device.tapButton('Submit');
}

async function returnReport(admin, title, comment) {
  await admin.tapButton('Review queue');
  await admin.tapButton(`Local 214 · ${title}`);
  await admin.tapButton('Return with comment');
  await admin.getInput('Comment').fill(comment);
  await admin.tapButton('Return');
  await expect(admin.getText(`Returned: ${title}`)).toBeVisible();
}

test('staff cannot submit a report', async ({ openDevice }) => {
  const staff = await openDevice('staff');

  await openNewReport(staff);
  await staff.getInput('Full members').fill('120');
  await staff.tapButton('Review');

  await expect(staff.getButton('Send to an officer')).toBeVisible();
  await expect(staff.getButton('Submit')).toHaveCount(0);
});

test('an offline draft survives a crash', async ({ openDevice }) => {
  const officer = await openDevice('officer');
  await expect(officer.getButton('Start report')).toBeVisible();
  await officer.setOffline(true);
  await openNewReport(officer);
  await officer.getInput('Full members').fill('120');
  await officer.getInput('Retirees').fill('10');
  await officer.getInput('Adjustment amount').fill('-20');
  await officer.getInput('Adjustment note').fill('One member billed twice');
  await expect(officer.getText('Saved')).toBeVisible();

  await officer.forceCloseAndRelaunch();

  const recoveredSection = officer.page.getByTestId('recovered-section');
  await expect(recoveredSection).toContainText('Recovered drafts');
  await recoveredSection.getByRole('button', { name: reportTitle }).click();
  await expect(officer.getInput('Full members')).toHaveValue('120');
  await expect(officer.getInput('Retirees')).toHaveValue('10');
  await expect(officer.getInput('Adjustment note')).toHaveValue('One member billed twice');
  await expect(officer.page.getByTestId('pct-total')).toHaveText('$4,230.00');
});

test('the total is recalculated as counts are typed', async ({ openDevice }) => {
  const officer = await openDevice('officer');
  await openNewReport(officer);

  await officer.getInput('Full members').fill('120');
  await officer.getInput('Retirees').fill('10');

  await expect(officer.page.getByTestId('pct-total')).toHaveText('$4,250.00');
});

test('an adjustment needs a note', async ({ openDevice }) => {
  const officer = await openDevice('officer');
  await openNewReport(officer);
  await officer.getInput('Adjustment amount').fill('−20.00');

  await officer.tapButton('Review');

  await expect(officer.getText('Add a note to explain this adjustment.')).toBeVisible();
  await expect(officer.getInput('Adjustment note')).toHaveAttribute('aria-invalid', 'true');
  await expect(officer.getInput('Adjustment note')).toBeFocused();
  await expect(officer.getButton('Submit')).toHaveCount(0);
});

test('a second report for a month is marked failed', async ({ openDevice }) => {
  const submittedMonth = getPastMonth(2);
  const officer = await openDevice('officer');
  await openNewReport(officer);
  await officer.selectMonth('Month', submittedMonth.value);
  await officer.getInput('Full members').fill('120');

  await signAndSubmitReport(officer);

  await expect(officer.getText('A report for this month already exists.')).toBeVisible();
  await expect(officer.getText('Failed')).toBeVisible();
  await expect(officer.getButton('Open existing report')).toBeVisible();
});

test('a returned report reopens with the comment', async ({ openDevice }) => {
  const submittedTitle = `${getPastMonth(2).name} PCT report`;
  await returnReport(await openDevice('admin'), submittedTitle, 'Recount the apprentices.');

  const officer = await openDevice('officer');
  await officer.tapButton(submittedTitle);

  await expect(officer.getText('Recount the apprentices.')).toBeVisible();
  await expect(officer.getInput('Apprentices')).toBeEditable();
});

test('an unchanged month is filed from Home in 7 taps and a signature', async ({ openDevice }) => {
  const lastFiledMonth = getPastMonth(2);
  const officer = await openDevice('officer');

  await officer.tapButton('Start report');
  await officer.tapButton('Fill from…');
  await officer.tapButton(`${lastFiledMonth.name} PCT report`);
  await officer.tapButton('Review');
  await expect(
    officer.getText(new RegExp(`members, same as ${lastFiledMonth.name}`)),
  ).toBeVisible();
  await officer.tapButton('Tap to sign');
  await officer.drawSignature();
  await officer.tapButton('Done');
  await officer.tapButton('Submit');

  await expect(officer.page.getByRole('heading', { name: 'Submitted' })).toBeVisible();
});

test('a report goes from a staff draft, through a crash and a return, to acceptance', async ({
  openDevice,
}) => {
  await test.step('staff drafts the report and sends it to an officer', async () => {
    const staff = await openDevice('staff');
    await staff.tapButton('Start report');
    await staff.getInput('Full members').fill('100');
    await staff.tapButton('Review');
    await staff.tapButton('Send to an officer');
    await expect(staff.getText('Sent to your officers')).toBeVisible();
  });

  const officer = await openDevice('officer');
  await test.step('the officer edits it offline and the app is force-closed', async () => {
    await officer.tapButton('Review and sign');
    await expect(officer.getInput('Full members')).toHaveValue('100');
    await officer.setOffline(true);
    await officer.getInput('Full members').fill('120');
    await expect(officer.getText('Saved')).toBeVisible();
    await officer.forceCloseAndRelaunch();
  });

  await test.step('the officer recovers, signs and submits it, then reconnects', async () => {
    await officer.page.getByTestId('recovered-section').getByRole('button').click();
    await signAndSubmitReport(officer);
    await expect(officer.getText('Queued, not sent yet.')).toBeVisible();
    await officer.setOffline(false);
    await expect(officer.page.getByRole('heading', { name: 'Submitted' })).toBeVisible();
  });

  const admin = await openDevice('admin');
  await test.step('the admin returns it', () =>
    returnReport(admin, reportTitle, 'The retirees are missing.'));

  await test.step('the officer corrects and resubmits it', async () => {
    await officer.tapButton('Done');
    await officer.getButton(reportTitle).filter({ hasText: 'Returned' }).click();
    await expect(officer.getText('The retirees are missing.')).toBeVisible();
    await officer.getInput('Retirees').fill('10');
    await signAndSubmitReport(officer);
    await expect(officer.page.getByRole('heading', { name: 'Submitted' })).toBeVisible();
  });

  await test.step('the admin accepts it', async () => {
    await admin.forceCloseAndRelaunch();
    await admin.tapButton('Review queue');
    await admin.tapButton(`Local 214 · ${reportTitle}`);
    await admin.tapButton('Accept');
    await expect(admin.getText(`Accepted: ${reportTitle}`)).toBeVisible();
  });

  await officer.tapButton('Done');
  await officer.tapButton('Monthly PCT');
  await expect(officer.getButton(previousMonth.name).first()).toContainText('$4,250.00Accepted');
});
