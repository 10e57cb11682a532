import { faker } from '@faker-js/faker/locale/en';
import accounts from '../../../dev/accounts.json' with { type: 'json' };
import { generateTimestamp } from './timestamps.js';

const FIXED_USERS = [
  ...Object.values(accounts),
  { fullName: 'Ray Okafor', email: 'ray@local214.example', role: 'officer', localNumber: '214' },
  {
    fullName: 'Lee Fontaine',
    email: 'lee@local214.example',
    role: 'staff',
    localNumber: '214',
    isInvited: true,
  },
  { fullName: 'Nora Lindgren', email: 'nora@local9.example', role: 'staff', localNumber: '9' },
];

function generateUser(values, affiliateId, creationDate) {
  return {
    id: faker.string.uuid(),
    authUid: faker.string.uuid(),
    affiliateId,
    active: true,
    createdAt: generateTimestamp(creationDate),
    ...values,
  };
}

export function generateAdmin(creationDate) {
  return generateUser(accounts.admin, null, creationDate);
}

/** Returns the accounts of `local`. The first officer among them is its Secretary-Treasurer. */
export function generateLocalUsers(local, creationDate) {
  const users = FIXED_USERS.filter(user => user.localNumber === local.number);
  if (!users.some(user => user.role === 'officer')) {
    const { personName, email } = local.officers.find(
      ({ title }) => title === 'Secretary-Treasurer',
    );
    users.push({ fullName: personName, email, role: 'officer' });
  }
  return users.map(user => generateUser(user, local.id, creationDate));
}
