export function createProfileService() {
  return {};
}
