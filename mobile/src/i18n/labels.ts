import type { TFunction } from "i18next";

import type { ApiError, UserSummary } from "../api/types";

/** Formats a thrown value, a query error or a stored `{ code }` for the user, by its error code. */
export function getErrorMessage(t: TFunction, error: unknown): string {
  const { status, code, details } = (error ?? {}) as Partial<ApiError>;
  const minutes = Math.ceil(Number(details?.retryAfterSeconds) / 60);
  return t(`errors.${code}`, { minutes, defaultValue: getFallbackMessage(t, status) });
}

/** Describes an error whose code has no message. Only a failure that may pass suggests a retry. */
function getFallbackMessage(t: TFunction, status: number | undefined): string {
  if (status === 403) return t("errors.forbidden");
  if (status === 404) return t("errors.not_found");
  if (status === 409) return t("errors.conflict");
  return t("errors.unknown");
}

export function getUserName(
  t: TFunction,
  user: Pick<UserSummary, "displayName" | "isDeleted">,
): string {
  return user.displayName ?? t(user.isDeleted ? "common.deletedUser" : "common.unnamedUser");
}
