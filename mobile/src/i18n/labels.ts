import type { TFunction } from "i18next";

import { toApiError } from "../adapters/apiErrors";
import type { UserSummary } from "../api/types";

/** Words any thrown value or query error for the user, by its error code. */
export function getErrorMessage(t: TFunction, error: unknown): string {
  const { code, details } = toApiError(error) ?? {};
  const minutes = Math.ceil(Number(details?.retryAfterSeconds) / 60);
  return t(`errors.${code}`, { minutes, defaultValue: t("errors.unknown") });
}

export function getUserName(
  t: TFunction,
  user: Pick<UserSummary, "displayName" | "isDeleted">,
): string {
  return user.displayName ?? t(user.isDeleted ? "common.deletedUser" : "common.unnamedUser");
}
