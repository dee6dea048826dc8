export function UserDetailScreen() {
  return null;
}
