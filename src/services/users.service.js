export function createUsersService() {
  return {};
}
