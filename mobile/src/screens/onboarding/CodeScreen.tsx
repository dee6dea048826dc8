import { useEffect } from "react";

import type { SignedOutScreenProps } from "../../navigation/signedOutTypes";
import { useAppDispatch } from "../../store/hooks";
import { signInChanged } from "../../store/signInSlice";
import { CodeStep } from "./CodeStep";
import { useSignIn } from "./useAuthRequests";

export function CodeScreen({ navigation, route }: SignedOutScreenProps<"Code">) {
  const { sentCode, signUp, googleIdToken } = route.params;
  const { email, sentTimeMs } = sentCode;
  const dispatch = useAppDispatch();
  const signIn = useSignIn();

  useEffect(() => {
    // The system may end the app while the user is in the mail app.
    dispatch(signInChanged({ codeRequest: { email, signUp, sentTimeMs } }));
    return navigation.addListener("beforeRemove", () =>
      dispatch(signInChanged({ codeRequest: null })),
    );
  }, [dispatch, navigation, email, signUp, sentTimeMs]);

  return (
    <CodeStep
      purpose="signIn"
      sentCode={sentCode}
      step={signUp && "code"}
      onResent={(newCode) => navigation.setParams({ sentCode: newCode })}
      onSubmit={(code) => signIn({ email, code, signUp, googleIdToken })}
    />
  );
}
