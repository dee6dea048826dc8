import type { PermissionResponse } from "expo";

import type { CapturePermission } from "../media";

export function combinePermissions(responses: PermissionResponse[]): CapturePermission {
  const missing = responses.filter((response) => !response.granted);
  if (missing.length === 0) return "granted";
  return missing.every((response) => response.canAskAgain) ? "undetermined" : "denied";
}
