import type { PayStatement } from "../domain/payStatements";
import { api, CURSOR_PAGINATION, type PageArguments, storeResponse } from "./client";
import { sendRequest } from "./request";
import type { Tag } from "./tags";
import type { ApiThunk } from "./thunk";
import type { Schemas } from "./types";

/** `month` is the month's first date. */
export interface StatementKey {
  hireId: string;
  month: string;
}

function buildPath({ hireId, month }: StatementKey) {
  return { hire_id: hireId, month };
}

function getStatementTags(hireId: string): Tag[] {
  return [{ type: "PayStatements", id: hireId }];
}

/** A write shows its response at once, and refetches the later months that it changes. */
const WRITE_OPTIONS = {
  onQueryStarted: (
    { hireId }: StatementKey,
    lifecycle: Parameters<typeof storeResponse<PayStatement>>[0],
  ): Promise<void> => storeResponse(lifecycle, (statement) => storeStatement(hireId, statement)),
  invalidatesTags: (_statement: unknown, _error: unknown, { hireId }: StatementKey) =>
    getStatementTags(hireId),
};

export const payStatementsApi = api.injectEndpoints({
  endpoints: (build) => ({
    listPayStatements: build.infiniteQuery({
      infiniteQueryOptions: CURSOR_PAGINATION,
      queryFn: ({ queryArg: hireId, pageParam }: PageArguments<string>, context) =>
        sendRequest(context, "GET /hires/{hire_id}/statements", {
          path: { hire_id: hireId },
          query: { cursor: pageParam },
        }),
      providesTags: (_pages, _error, hireId) => getStatementTags(hireId),
    }),
    recordPayment: build.mutation<
      PayStatement,
      StatementKey & { payment: Schemas["PaymentInput"] }
    >({
      queryFn: (input, context) =>
        sendRequest(context, "PUT /hires/{hire_id}/statements/{month}/payment", {
          path: buildPath(input),
          body: input.payment,
        }),
      ...WRITE_OPTIONS,
    }),
    correctPaidAmount: build.mutation<PayStatement, StatementKey & { paidThb: number }>({
      queryFn: (input, context) =>
        sendRequest(context, "PUT /hires/{hire_id}/statements/{month}/paid-amount", {
          path: buildPath(input),
          body: { paidThb: input.paidThb },
        }),
      ...WRITE_OPTIONS,
    }),
    recordReceivedAmount: build.mutation<PayStatement, StatementKey & { receivedThb: number }>({
      queryFn: (input, context) =>
        sendRequest(context, "PUT /hires/{hire_id}/statements/{month}/received-amount", {
          path: buildPath(input),
          body: { receivedThb: input.receivedThb },
        }),
      ...WRITE_OPTIONS,
    }),
    addLeaveBonus: build.mutation<PayStatement, StatementKey>({
      queryFn: (input, context) =>
        sendRequest(context, "PUT /hires/{hire_id}/statements/{month}/leave-bonus", {
          path: buildPath(input),
        }),
      ...WRITE_OPTIONS,
    }),
  }),
});

function storeStatement(hireId: string, statement: PayStatement): ApiThunk {
  return (dispatch) => {
    dispatch(
      payStatementsApi.util.updateQueryData("listPayStatements", hireId, ({ pages }) => {
        for (const page of pages) {
          page.items = page.items.map((item) =>
            item.month === statement.month ? statement : item,
          );
        }
      }),
    );
  };
}

export const {
  useListPayStatementsInfiniteQuery,
  useRecordPaymentMutation,
  useCorrectPaidAmountMutation,
  useRecordReceivedAmountMutation,
  useAddLeaveBonusMutation,
} = payStatementsApi;
