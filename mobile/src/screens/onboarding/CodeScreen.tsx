import type { AuthScreenProps } from "../../navigation/authTypes";
import { CodeStep } from "./CodeStep";
import { useSignIn } from "./useAuthRequests";

export function CodeScreen({ route: { params } }: AuthScreenProps<"Code">) {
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
