import type { ApiError, Schemas } from "../api/types";

export const NETWORK_ERROR: ApiError = { status: 0, code: "network", details: {} };

/**
 * Builds the error of an HTTP response or socket acknowledgement. A proxy's response has no JSON
 * body.
 */
export function createApiError(status: number, body: unknown): ApiError {
  const error = (body as Partial<Schemas["ErrorResponse"]> | null)?.error;
  return { status, code: error?.code ?? "unknown", details: error?.details ?? {} };
}

function isApiError(error: unknown): error is ApiError {
  return typeof error === "object" && error !== null && "status" in error && "code" in error;
}

/** Returns undefined if `error` is absent or is not the result of a request. */
export function toApiError(error: unknown): ApiError | undefined {
  return isApiError(error) ? error : undefined;
}

export function isRetryable(error: unknown): boolean {
  if (!isApiError(error)) return false;
  const { status } = error;
  return status === 0 || status === 408 || status === 429 || status >= 500;
}
