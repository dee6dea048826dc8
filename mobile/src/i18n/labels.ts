import type { TFunction } from "i18next";

import type { ApiError, UserSummary } from "../api/types";

/** Formats a thrown value, a query error or a stored `{ code }` for the user, by its error code. */
export function getErrorMessage(t: TFunction, error: unknown): string {
  const { code, details } = (error ?? {}) as Partial<ApiError>;
  const minutes = Math.ceil(Number(details?.retryAfterSeconds) / 60);
  return t(`errors.${code}`, { minutes, defaultValue: t("errors.unknown") });
}

export function getUserName(
  t: TFunction,
  user: Pick<UserSummary, "displayName" | "isDeleted">,
): string {
  return user.displayName ?? t(user.isDeleted ? "common.deletedUser" : "common.unnamedUser");
}
