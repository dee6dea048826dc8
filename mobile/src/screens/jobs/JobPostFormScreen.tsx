export function JobPostFormScreen() {
  return null;
}
