import { api, CURSOR_PAGINATION, type PageArguments, storeResponse } from "./client";
import { sendRequest } from "./request";
import type { ApiThunk } from "./thunk";
import type { Schemas } from "./types";

const SIGN_OUT_TIMEOUT_MS = 3000;

// The session slice stores each response that is a `Me`.
export const meApi = api.injectEndpoints({
  endpoints: (build) => ({
    getMe: build.query({
      queryFn: (_argument: void, context) => sendRequest(context, "GET /me"),
      providesTags: ["Me"],
    }),
    updatePreferences: build.mutation({
      queryFn: (body: Schemas["PreferencesInput"], context) =>
        sendRequest(context, "PATCH /me", { body }),
      // Recommendations are scored by, and explained in, the user's languages.
      invalidatesTags: (me, _error, { uiLang, chatLang }) =>
        me && (uiLang || chatLang) ? ["Recommendations"] : [],
    }),
    updateFamilyProfile: build.mutation({
      queryFn: (body: Schemas["FamilyProfileInput"], context) =>
        sendRequest(context, "PUT /me/family-profile", { body }),
      invalidatesTags: (me) => (me ? ["Recommendations"] : []),
    }),
    changeEmail: build.mutation({
      queryFn: (body: Schemas["CodeInput"], context) =>
        sendRequest(context, "PUT /me/email", { body }),
    }),
    listSessions: build.infiniteQuery({
      infiniteQueryOptions: CURSOR_PAGINATION,
      queryFn: ({ pageParam }: PageArguments, context) =>
        sendRequest(context, "GET /me/sessions", { query: { cursor: pageParam } }),
      providesTags: ["Sessions"],
      // No event announces a sign-in on another phone.
      keepUnusedDataFor: 0,
    }),
    signOutDevice: build.mutation({
      queryFn: (sessionId: string, context) =>
        sendRequest(context, "DELETE /me/sessions/{session_id}", {
          path: { session_id: sessionId },
        }),
      invalidatesTags: ["Sessions"],
    }),
    getExport: build.query({
      queryFn: (_argument: void, context) => sendRequest(context, "GET /me/export"),
    }),
    requestExport: build.mutation({
      queryFn: (_argument: void, context) => sendRequest(context, "POST /me/export"),
      onQueryStarted: (_argument, lifecycle) => storeResponse(lifecycle, storeExport),
    }),
    deleteMe: build.mutation({
      queryFn: (_argument: void, context) => sendRequest(context, "DELETE /me"),
    }),
    deleteSession: build.mutation({
      queryFn: (_argument: void, context) =>
        sendRequest(context, "DELETE /auth/session", { timeout: SIGN_OUT_TIMEOUT_MS }),
    }),
  }),
});

function storeExport(currentExport: Schemas["CurrentExport"]): ApiThunk {
  return (dispatch) =>
    void dispatch(meApi.util.upsertQueryData("getExport", undefined, currentExport));
}
