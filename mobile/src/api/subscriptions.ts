import type { Adapters } from "../adapters";
import type { BillingStatus } from "../adapters/billing";
import { api, storeResponse } from "./client";
import { sendRequest } from "./request";
import { ALL_TAGS } from "./tags";
import type { ApiThunk } from "./thunk";
import type { ApiError, Subscription } from "./types";

export const BILLING_OUTAGE: ApiError = { status: 503, code: "billing_unavailable", details: {} };

export const subscriptionsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getSubscription: build.query({
      queryFn: (_argument: void, context) => sendRequest(context, "GET /subscription"),
      providesTags: ["Me"],
    }),
    getBillingStatus: build.query<BillingStatus, string>({
      queryFn: (accountId, { extra }) =>
        (extra as Adapters).billing.getStatus(accountId).then(
          (data) => ({ data }),
          () => ({ error: BILLING_OUTAGE }),
        ),
    }),
    submitReceipt: build.mutation({
      queryFn: (receipt: string, context) =>
        sendRequest(context, "PUT /subscription", { body: { receipt } }),
      onQueryStarted: (_input, lifecycle) => storeResponse(lifecycle, storeSubscription),
      invalidatesTags: (subscription) => (subscription ? ALL_TAGS : []),
    }),
  }),
});

function storeSubscription(subscription: Subscription): ApiThunk {
  return (dispatch) => {
    dispatch(
      subscriptionsApi.util.updateQueryData("getSubscription", undefined, () => subscription),
    );
  };
}

export const { useGetSubscriptionQuery, useGetBillingStatusQuery, useSubmitReceiptMutation } =
  subscriptionsApi;
