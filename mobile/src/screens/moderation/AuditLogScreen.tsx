export function AuditLogScreen() {
  return null;
}
