import { screen } from '@testing-library/react-native';
import { pressButton, signForm, typeText } from '../../../test/support/interactions';
import { launchApp, mockServer } from '../../../test/support/testApp';

test('submits the signed report', async () => {
  await launchApp('officer');
  await pressButton('Monthly PCT');
  await pressButton('New report');
  await typeText('Full members', '120');
  await signForm();

  await pressButton('Review');
  await pressButton('Submit');

  expect(await screen.findByRole('heading', { name: 'Submitted' })).toBeOnTheScreen();
  expect(mockServer.store.submissions).toMatchObject([
    { month: '2026-05-01', totalCents: 420_000 },
  ]);
});

test('clears the signature when a count changes', async () => {
  await launchApp('officer');
  await pressButton('Monthly PCT');
  await pressButton('New report');
  await signForm();

  await typeText('Full members', '120');

  expect(screen.getByText(/Your signature was cleared/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Tap to sign' })).toBeOnTheScreen();
});
