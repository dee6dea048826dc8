import { api } from "./client";
import type { Me } from "./types";

const SIGN_OUT_TIMEOUT_MS = 3000;

export const meApi = api.injectEndpoints({
  endpoints: (build) => ({
    getMe: build.query<Me, void>({
      query: () => ({ url: "/me" }),
      providesTags: ["Me"],
    }),
    deleteSession: build.mutation<void, void>({
      query: () => ({ method: "DELETE", url: "/auth/session", timeout: SIGN_OUT_TIMEOUT_MS }),
    }),
  }),
});
