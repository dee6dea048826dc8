import { type BaseQueryFn, createApi } from "@reduxjs/toolkit/query/react";
import { type AxiosRequestConfig, isAxiosError } from "axios";

import type { Adapters } from "../adapters";
import { createApiError, NETWORK_ERROR } from "../adapters/apiErrors";
import type { RootState } from "../store";
import { checkSessionRefusal, type PaywallContext, showPaywall } from "./refusals";
import type { ApiError } from "./types";

interface ApiRequest extends Pick<
  AxiosRequestConfig,
  "method" | "data" | "responseType" | "timeout"
> {
  url: string;
  params?: object;
  /**
   * On 402 a mutation shows the paywall and is repeated after a purchase, and a query fails.
   * A context shows the paywall for a query too; false never shows it.
   */
  paywall?: PaywallContext | false;
}

/** The server expects a list in a query string as comma-separated items. */
function serializeParameters(parameters: object = {}) {
  const entries = Object.entries(parameters).map(([name, value]) => [
    name,
    Array.isArray(value) ? value.join(",") : value,
  ]);
  return Object.fromEntries(entries.filter(([, value]) => value !== ""));
}

const sendRequest: BaseQueryFn<ApiRequest, unknown, ApiError> = async (request, queryApi) => {
  const { paywall = queryApi.type === "mutation" && {}, params, ...config } = request;
  const getToken = () => (queryApi.getState() as RootState).session.token;
  const token = getToken();
  try {
    const { data } = await (queryApi.extra as Adapters).httpClient.request({
      ...config,
      params: serializeParameters(params),
      headers: token ? { Authorization: `Bearer ${token}` } : {},
      signal: queryApi.signal,
    });
    // A response for one account must not reach the next one's store.
    return getToken() === token ? { data } : { error: NETWORK_ERROR };
  } catch (cause) {
    if (!isAxiosError(cause)) throw cause;
    if (!cause.response || getToken() !== token) return { error: NETWORK_ERROR };

    const error = createApiError(cause.response.status, cause.response.data);
    queryApi.dispatch(checkSessionRefusal(error));
    if (error.status === 402 && paywall && (await queryApi.dispatch(showPaywall(paywall)))) {
      return sendRequest({ ...request, paywall: false }, queryApi, {});
    }
    return { error };
  }
};

export const TAG_TYPES = [
  "Me",
  "HelperProfile",
  "Reviews",
  "Feed",
  "Recommendations",
  "Helper",
  "Shortlist",
  "Subscription",
  "JobPosts",
  "JobBoard",
  "Chats",
  "Offers",
  "Hires",
  "Tasks",
  "Notifications",
  "Blocks",
  "Reports",
  "Users",
  "AuditLog",
  "Guide",
  "References",
  "Interviews",
] as const;

const UNUSED_DATA_LIFETIME_SECONDS = 3600;

export const api = createApi({
  baseQuery: sendRequest,
  // A query that provides "Persisted" is stored on the phone and opens offline.
  tagTypes: [...TAG_TYPES, "Persisted"],
  keepUnusedDataFor: UNUSED_DATA_LIFETIME_SECONDS,
  refetchOnMountOrArgChange: true,
  refetchOnReconnect: true,
  // The default waits for every request in flight, such as a translation or one at the paywall.
  invalidationBehavior: "immediately",
  endpoints: () => ({}),
});

/** The `infiniteQueryOptions` of every paged list. The page parameter is the cursor. */
export const CURSOR_PAGINATION = {
  initialPageParam: null as string | null,
  getNextPageParam: (page: { nextCursor: string | null }) => page.nextCursor,
};
