import { listAssignableRoles } from './accountForms';

test.each([
  ['officer', ['officer', 'staff']],
  ['admin', ['officer', 'staff', 'admin']],
])('an %s can assign the roles %j', (role, expectedRoles) => {
  expect(listAssignableRoles({ role })).toEqual(expectedRoles);
});
