export function createFilesService() {
  return {};
}
