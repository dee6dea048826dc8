export function ChatsScreen() {
  return null;
}
