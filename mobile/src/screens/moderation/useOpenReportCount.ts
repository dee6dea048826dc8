export function useOpenReportCount(): number {
  return 0;
}
