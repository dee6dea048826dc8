import { api } from "./client";
import type { Me, Schemas } from "./types";

const SIGN_OUT_TIMEOUT_MS = 3000;

export const meApi = api.injectEndpoints({
  endpoints: (build) => ({
    getMe: build.query<Me, void>({
      query: () => ({ url: "/me" }),
      providesTags: ["Me"],
    }),
    updatePreferences: build.mutation<Me, Schemas["PreferencesInput"]>({
      query: (data) => ({ method: "PATCH", url: "/me", data }),
      // Recommendations are scored by, and explained in, the user's languages.
      invalidatesTags: (me, _error, { uiLang, chatLang }) =>
        me && (uiLang || chatLang) ? ["Recommendations"] : [],
    }),
    updateFamilyProfile: build.mutation<Me, Schemas["FamilyProfileInput"]>({
      query: (data) => ({ method: "PUT", url: "/me/family-profile", data }),
      invalidatesTags: (me) => (me ? ["Recommendations"] : []),
    }),
    // A mutation, so that the export is never cached.
    exportAccount: build.mutation<Schemas["AccountExport"], void>({
      query: () => ({ url: "/me/export" }),
    }),
    deleteMe: build.mutation<void, void>({
      query: () => ({ method: "DELETE", url: "/me" }),
    }),
    deleteSession: build.mutation<void, void>({
      query: () => ({ method: "DELETE", url: "/auth/session", timeout: SIGN_OUT_TIMEOUT_MS }),
    }),
  }),
});
