import { applicationId } from "expo-application";
import { AuthRequest, exchangeCodeAsync, Prompt } from "expo-auth-session";
import { discovery } from "expo-auth-session/providers/google";

import type { GoogleSignIn } from "../account";

/** The authorization code flow with PKCE. The library's hook cannot report a failed exchange. */
export function createGoogleSignIn(clientId: string): GoogleSignIn {
  const redirectUri = `${applicationId}:/oauthredirect`;
  return {
    async requestIdToken() {
      const request = new AuthRequest({
        clientId,
        redirectUri,
        scopes: ["openid", "email"],
        prompt: Prompt.SelectAccount,
      });
      const result = await request.promptAsync(discovery);
      if (result.type === "error" && result.params.error !== "access_denied") {
        throw new Error(`Google authorization failed with error=${result.error?.code}`);
      }
      if (result.type !== "success") return null;

      const { idToken } = await exchangeCodeAsync(
        {
          clientId,
          redirectUri,
          code: result.params.code ?? "",
          extraParams: { code_verifier: request.codeVerifier ?? "" },
        },
        discovery,
      );
      if (!idToken) throw new Error("Google's token response has no id_token");
      return idToken;
    },
  };
}
