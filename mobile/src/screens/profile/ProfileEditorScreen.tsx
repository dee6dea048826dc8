export function ProfileEditorScreen() {
  return null;
}
