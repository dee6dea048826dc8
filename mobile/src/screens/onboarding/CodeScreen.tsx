import type { SignedOutScreenProps } from "../../navigation/signedOutTypes";
import { CodeStep } from "./CodeStep";
import { useSignIn } from "./useAuthRequests";

export function CodeScreen({ route: { params } }: SignedOutScreenProps<"Code">) {
  const signIn = useSignIn();
  return (
    <CodeStep
      purpose="signIn"
      email={params.email}
      step={params.signUp && "code"}
      onSubmit={(code) => signIn({ ...params, code })}
    />
  );
}
