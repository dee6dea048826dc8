export function createFakeSpeechAdapters() {
  return {};
}
