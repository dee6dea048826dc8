import type { InitialState } from "@react-navigation/native";

import type { RootState } from "../store";

// This age exceeds a code's lifetime, since the restored screen can send a new code.
const MAX_CODE_REQUEST_AGE_MS = 60 * 60 * 1000;

/** Returns the stack that reopens an unsent appeal or the code screen, otherwise undefined. */
export function buildSignedOutState({
  appealText,
  codeRequest,
}: RootState["signIn"]): InitialState | undefined {
  if (appealText !== "") return { routes: [{ name: "Suspended" }, { name: "Appeal" }] };
  if (!codeRequest || Date.now() - codeRequest.sentTimeMs > MAX_CODE_REQUEST_AGE_MS)
    return undefined;
  const { email, signUp, sentTimeMs } = codeRequest;
  return {
    routes: [
      { name: "Welcome" },
      { name: "Email", params: { email, signUp } },
      { name: "Code", params: { sentCode: { email, sentTimeMs, isNew: false }, signUp } },
    ],
  };
}
