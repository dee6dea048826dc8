export function BlockedUsersScreen() {
  return null;
}
