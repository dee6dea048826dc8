export function JobPostsScreen() {
  return null;
}
