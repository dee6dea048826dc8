import { randomUUID } from "expo-crypto";
import { useState } from "react";

import { useSubmitAppealMutation } from "../../api/support";
import type { SignedOutScreenProps } from "../../navigation/signedOutTypes";
import { useAppDispatch, useAppSelector } from "../../store/hooks";
import { signInChanged } from "../../store/signInSlice";
import { CodeStep } from "./CodeStep";

export function AppealCodeScreen({ navigation, route }: SignedOutScreenProps<"AppealCode">) {
  const { sentCode } = route.params;
  const dispatch = useAppDispatch();
  const text = useAppSelector((state) => state.signIn.appealText);
  const [clientId] = useState(() => randomUUID());
  const [submitAppeal] = useSubmitAppealMutation();

  async function sendAppeal(code: string) {
    await submitAppeal({ email: sentCode.email, code, clientId, text }).unwrap();
    dispatch(signInChanged({ appealText: "" }));
    navigation.popTo("Suspended", { hasAppealed: true });
  }

  return (
    <CodeStep
      purpose="appeal"
      sentCode={sentCode}
      onResent={(newCode) => navigation.setParams({ sentCode: newCode })}
      onSubmit={sendAppeal}
    />
  );
}
