// Multi-step interactions of the account and session tests.
import { screen } from '@testing-library/react-native';
import accounts from '../../dev/accounts.json';
import { pressButton, typeText } from './interactions';
import { openNewReport } from './pctSteps';

export async function submitCredentials(accountName, password = accounts[accountName].password) {
  await typeText('E-mail', accounts[accountName].email);
  await typeText('Password', password);
  await pressButton('Sign in');
}

/** Starts on Home, and confirms if the app asks. */
export async function signOut() {
  await pressButton('Settings');
  await pressButton('Sign out');
  if (screen.queryByText('Sign out now?')) {
    await pressButton('Sign out');
  }
}

/** Starts on Home, and leaves the form open. */
export async function startReport(fullMemberCount) {
  await openNewReport();
  await typeText('Full members', fullMemberCount);
}

/** Starts and ends on Home. */
export async function saveReportDraft(fullMemberCount) {
  await startReport(fullMemberCount);
  await pressButton('Back');
  await pressButton('Back');
}

/** Starts on Home, and opens the draft that startReport created. */
export async function openReportDraft() {
  await pressButton('Pending drafts');
  await pressButton('May PCT report');
}
