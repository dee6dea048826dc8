export function ReportQueueScreen() {
  return null;
}
