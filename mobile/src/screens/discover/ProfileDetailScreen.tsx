export function ProfileDetailScreen() {
  return null;
}
