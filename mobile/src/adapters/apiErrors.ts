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

export function isUpdateRequiredError(error: unknown): boolean {
  return toApiError(error)?.status === 426;
}

/** A 426 counts, so that the outbox keeps its writes for the updated app. */
export function isRetryable(error: unknown): boolean {
  if (!isApiError(error)) return false;
  const { status } = error;
  return [0, 408, 426, 429].includes(status) || status >= 500;
}

/** Whether the server refused for a reason that repeating the request cannot change. */
export function isRefusal(error: unknown): boolean {
  return isApiError(error) && [403, 404, 409].includes(error.status);
}
