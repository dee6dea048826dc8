import type { Adapters } from "../adapters";
import type { BillingStatus } from "../adapters/billing";
import { api, TAG_TYPES } from "./client";
import type { ApiError, Schemas } from "./types";

export type Subscription = Schemas["SubscriptionResponse"];

export const BILLING_OUTAGE: ApiError = { status: 503, code: "billing_unavailable", details: {} };

export const subscriptionsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getSubscription: build.query<Subscription, void>({
      query: () => ({ url: "/subscription" }),
      providesTags: ["Subscription", "Me"],
    }),
    getBillingStatus: build.query<BillingStatus, string>({
      queryFn: (accountId, { extra }) =>
        (extra as Adapters).billing.getStatus(accountId).then(
          (data) => ({ data }),
          () => ({ error: BILLING_OUTAGE }),
        ),
    }),
    submitReceipt: build.mutation<Subscription, string>({
      query: (receipt) => ({ method: "PUT", url: "/subscription", data: { receipt } }),
      invalidatesTags: (subscription) => (subscription ? TAG_TYPES : []),
    }),
  }),
});

export const { useGetSubscriptionQuery, useGetBillingStatusQuery, useSubmitReceiptMutation } =
  subscriptionsApi;
