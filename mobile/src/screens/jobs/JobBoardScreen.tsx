export function JobBoardScreen() {
  return null;
}
