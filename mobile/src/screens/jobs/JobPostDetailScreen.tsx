export function JobPostDetailScreen() {
  return null;
}
