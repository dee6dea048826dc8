import { useNavigation } from "@react-navigation/native";

import { useAdapters } from "../../adapters";
import { toApiError } from "../../adapters/apiErrors";
import { authApi, type CodePurpose, type Credentials } from "../../api/auth";
import { useSession } from "../../auth/useSession";
import { RESEND_INTERVAL_SECONDS } from "../../domain/account";
import type { SentCode, SignedOutScreenProps } from "../../navigation/signedOutTypes";
import { useAppSelector } from "../../store/hooks";

/** Returns a function that resolves once `email` has a valid code, new or sent a moment ago. */
export function useRequestCode(purpose: CodePurpose) {
  const uiLang = useAppSelector((state) => state.preferences.uiLang);
  const [requestCode] = authApi.useRequestCodeMutation();
  return async (email: string): Promise<SentCode> => {
    const { error } = await requestCode({ purpose, email, uiLang });
    if (!error) return { email, sentTimeMs: Date.now(), isNew: true };
    if (error.code !== "resend_too_soon") throw error;
    const remainingSeconds = Number(toApiError(error)?.details.retryAfterSeconds);
    const ageMs = (RESEND_INTERVAL_SECONDS - remainingSeconds) * 1000;
    return { email, sentTimeMs: Date.now() - ageMs, isNew: false };
  };
}

/** Returns a function that signs in, or opens the screen that collects what the server lacks. */
export function useSignIn() {
  const navigation = useNavigation<SignedOutScreenProps["navigation"]>();
  const { signIn } = useSession();
  const { deviceName } = useAdapters();
  const [createSession] = authApi.useCreateSessionMutation();
  const requestCode = useRequestCode("signIn");

  return async (credentials: Credentials) => {
    const { data, error } = await createSession({ ...credentials, deviceName });
    const signUp = credentials.signUp ?? undefined;
    if (data) {
      if (!signUp || signUp.role === data.me.role) return signIn(data);
      // The code is used, so the stack leaves out its screen.
      return navigation.reset({
        routes: [
          { name: "Welcome" },
          { name: "ExistingAccount", params: { result: data, signUp } },
        ],
      });
    }
    if (error.code === "sign_up_required") return navigation.navigate("NoAccount", { credentials });
    if (error.code !== "email_confirmation_required" || !("idToken" in credentials)) throw error;

    const sentCode = await requestCode(String(toApiError(error)?.details.email));
    navigation.navigate("Code", { sentCode, signUp, googleIdToken: credentials.idToken });
  };
}
