import { expect, test } from 'vitest';
import { createApiClient } from '../support/apiClient.js';

test('GET /profile returns the signed-in user with their affiliate', async () => {
  const client = await createApiClient({ role: 'officer' });

  const response = await client.get('/profile');

  expect(response.body).toMatchObject({
    id: client.user.id,
    affiliate: { id: client.affiliateId },
  });
});

test('PUT /profile changes the language and nothing else', async () => {
  const client = await createApiClient({ role: 'officer', fullName: 'Dana Walsh' });

  await client.put('/profile', { language: 'fr', role: 'admin', fullName: 'Other Name' });

  const response = await client.get('/profile');
  expect(response.body).toMatchObject({ language: 'fr', role: 'officer', fullName: 'Dana Walsh' });
});
