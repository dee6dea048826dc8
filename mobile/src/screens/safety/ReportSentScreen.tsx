export function ReportSentScreen() {
  return null;
}
