import { useNavigation } from "@react-navigation/native";

import { toApiError } from "../../adapters/apiErrors";
import { authApi, type CodePurpose, type Credentials } from "../../api/auth";
import { useSession } from "../../auth/useSession";
import type { SignedOutScreenProps } from "../../navigation/signedOutTypes";
import { useAppSelector } from "../../store/hooks";

/** Returns a function that resolves once a valid code has been sent to `email`. */
export function useRequestCode(purpose: CodePurpose) {
  const uiLang = useAppSelector((state) => state.preferences.uiLang);
  const [requestCode] = authApi.useRequestCodeMutation();
  return async (email: string) => {
    const { error } = await requestCode({ purpose, email, uiLang });
    if (error && error.code !== "resend_too_soon") throw error;
  };
}

/** Returns a function that signs in, or opens the screen that collects what the server lacks. */
export function useSignIn() {
  const navigation = useNavigation<SignedOutScreenProps["navigation"]>();
  const { signIn } = useSession();
  const [createSession] = authApi.useCreateSessionMutation();
  const requestCode = useRequestCode("signIn");

  return async (credentials: Credentials) => {
    const { data, error } = await createSession(credentials);
    if (data) return signIn(data);
    if (error.code === "sign_up_required") return navigation.navigate("NoAccount", { credentials });
    if (error.code !== "email_confirmation_required" || !("idToken" in credentials)) throw error;

    const email = String(toApiError(error)?.details.email);
    await requestCode(email);
    navigation.navigate("Code", {
      email,
      signUp: credentials.signUp ?? undefined,
      googleIdToken: credentials.idToken,
    });
  };
}
