export function createFakeCallAdapters() {
  return {};
}
