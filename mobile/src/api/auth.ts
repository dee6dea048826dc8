import { api } from "./client";
import { sendRequest } from "./request";
import type { Schemas } from "./types";

export type SignUp = Schemas["SignUpInput"];
/** The proof of an identity: an emailed code or a Google ID token. */
export type Credentials = Schemas["EmailSignInInput"] | Schemas["GoogleSignInInput"];
export type CodePurpose = keyof typeof CODE_ROUTES;

const CODE_ROUTES = {
  signIn: "POST /auth/email/request",
  deletion: "POST /auth/deletion/request",
  appeal: "POST /auth/appeal/request",
  emailChange: "POST /me/email/request",
} as const;

export const authApi = api.injectEndpoints({
  endpoints: (build) => ({
    requestCode: build.mutation({
      queryFn: (
        { purpose, ...body }: Schemas["CodeRequestInput"] & { purpose: CodePurpose },
        context,
      ) => sendRequest(context, CODE_ROUTES[purpose], { body }),
    }),
    createSession: build.mutation({
      queryFn: (body: Credentials, context) =>
        "code" in body
          ? sendRequest(context, "POST /auth/email/verify", { body })
          : sendRequest(context, "POST /auth/google", { body }),
    }),
    confirmDeletion: build.mutation({
      queryFn: (body: Schemas["CodeInput"], context) =>
        sendRequest(context, "POST /auth/deletion/confirm", { body }),
    }),
  }),
});
