export function TranslateControl(_props: { sourceType: string; sourceId: string; text: string }) {
  return null;
}
