export function ProfilePreviewScreen() {
  return null;
}
