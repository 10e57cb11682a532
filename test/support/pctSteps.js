// Steps through the PCT screens that several test files share.
import { pressButton, signForm, typeText } from './interactions';

/** From Home, opens a new report for May 2026. */
export async function openNewReport() {
  await pressButton('Monthly PCT');
  await pressButton('New report');
}

/** From Home, opens a new report and enters 120 full members: $4,200.00. */
export async function fillNewReport() {
  await openNewReport();
  await typeText('Full members', '120');
}

export async function signAndSubmitReport() {
  await signForm();
  await pressButton('Review');
  await pressButton('Submit');
}
