export function createFakeMediaAdapters() {
  return {};
}
