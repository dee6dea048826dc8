export function ShortlistScreen() {
  return null;
}
