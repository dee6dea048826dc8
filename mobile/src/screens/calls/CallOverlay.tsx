export function CallOverlay() {
  return null;
}
