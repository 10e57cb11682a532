export function createMembersService() {
  return {};
}
