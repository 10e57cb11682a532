import { expect, test } from './support/fixtures.js';

async function searchMembers(device, searchText) {
  await device.tapButton('Members');
  await device.page.getByRole('searchbox').fill(searchText);
}

test('an officer does not find a member of another local', async ({ openDevice }) => {
  const local214Officer = await openDevice('officer');
  await searchMembers(local214Officer, '2140146');
  await expect(local214Officer.getButton('José Martínez')).toBeVisible();
  const local88Officer = await openDevice('otherOfficer');

  await searchMembers(local88Officer, '2140146');

  await expect(local88Officer.getText('No members match.')).toBeVisible();
});

test('staff open a member found by the last four SSN digits', async ({ openDevice }) => {
  const staff = await openDevice('staff');
  await searchMembers(staff, '4821');

  await staff.tapButton('José Martínez');

  await expect(staff.getButton('Call (312) 555-0146')).toBeVisible();
  await expect(staff.getText('May 12, 2014')).toBeVisible();
  await expect(staff.getText('Dues history')).toBeVisible();
});

test('"Behind on dues" omits the members who are paid up', async ({ openDevice }) => {
  const officer = await openDevice('officer');
  await searchMembers(officer, 'martin');
  await expect(officer.getButton('ID 2140146')).toBeVisible();

  await officer.tapButton('Paid through');
  await officer.page.getByRole('radio', { name: 'Behind on dues' }).click();

  await expect(officer.getButton('ID 2140146')).toHaveCount(0);
  await expect(officer.getButton('Owen Martin')).toBeVisible();
});
