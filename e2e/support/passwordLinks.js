import { expect } from '@playwright/test';

/** Resolves to the invite or password reset message for `email`, ignoring any filing reminder. */
export function waitForPasswordMail(smtpServer, email) {
  return smtpServer.waitForMessage(
    ({ to, text }) => to.value[0].address === email && text.includes('/set-password'),
  );
}

/** Opens the link in `text` on `apiServer`, whose port is not the one in PUBLIC_URL. */
export async function setPassword({ page, apiServer, text, password }) {
  const [linkPath] = text.match(/\/set-password\?\S+/);
  await page.goto(apiServer.url + linkPath);
  await page.getByLabel('New password').fill(password);
  await page.getByLabel('Confirm password').fill(password);
  await page.getByRole('button', { name: 'Save password' }).click();
  await expect(page.getByRole('heading', { name: 'Your password is saved' })).toBeVisible();
}
