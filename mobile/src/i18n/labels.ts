import type { TFunction } from "i18next";

import type { ApiError, UserSummary } from "../api/types";

/** Words any thrown value or query error for the user, by its error code. */
export function getErrorMessage(t: TFunction, error: unknown): string {
  const code = (error as Partial<ApiError> | undefined)?.code;
  return t(`errors.${code}`, { defaultValue: t("errors.unknown") });
}

export function getUserName(
  t: TFunction,
  user: Pick<UserSummary, "displayName" | "isDeleted">,
): string {
  return user.displayName ?? t(user.isDeleted ? "common.deletedUser" : "common.unnamedUser");
}
