export function ReportDetailScreen() {
  return null;
}
