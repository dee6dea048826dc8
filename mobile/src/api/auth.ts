import { api } from "./client";
import type { Schemas } from "./types";

export type SignUp = Schemas["SignUpInput"];
/** What proves an identity: an emailed code or a Google ID token. */
export type Credentials = Schemas["EmailSignInInput"] | Schemas["GoogleSignInInput"];
export type CodePurpose = "signIn" | "deletion";

export const authApi = api.injectEndpoints({
  endpoints: (build) => ({
    requestCode: build.mutation<void, Schemas["CodeRequestInput"] & { purpose: CodePurpose }>({
      query: ({ purpose, ...data }) => ({
        method: "POST",
        url: purpose === "signIn" ? "/auth/email/request" : "/auth/deletion/request",
        data,
      }),
    }),
    createSession: build.mutation<Schemas["SignInResult"], Credentials>({
      query: (data) => ({
        method: "POST",
        url: "code" in data ? "/auth/email/verify" : "/auth/google",
        data,
      }),
    }),
    confirmDeletion: build.mutation<Schemas["DeletionResult"], Schemas["CodeInput"]>({
      query: (data) => ({ method: "POST", url: "/auth/deletion/confirm", data }),
    }),
  }),
});
