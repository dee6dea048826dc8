import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { CodePurpose } from "../../api/auth";
import { Button } from "../../components/Button";
import { CODE_LENGTH } from "../../domain/account";
import { CodeField } from "./CodeField";
import { FailureNotice } from "./FailureNotice";
import { OnboardingStep } from "./OnboardingStep";
import { ResendButton } from "./ResendButton";
import { useAttempt } from "./useAttempt";
import { useRequestCode } from "./useAuthRequests";

interface Props {
  purpose: CodePurpose;
  email: string;
  step?: "code";
  onSubmit: (code: string) => Promise<void>;
}

/** Asks for the code that was sent to `email`. */
export function CodeStep({ purpose, email, step, onSubmit }: Props) {
  const { t } = useTranslation();
  const requestCode = useRequestCode(purpose);
  const { runAttempt, isPending, failure, clearFailure } = useAttempt();
  const [code, setCode] = useState("");
  const isDeletion = purpose === "deletion";
  const isCodeWrong = failure?.error?.code === "invalid_code";
  const submitCode = (fullCode: string) => runAttempt(() => onSubmit(fullCode));

  function changeCode(newCode: string) {
    if (newCode === code) return;
    setCode(newCode);
    clearFailure();
    // A deletion waits for the button, so that autofill cannot trigger it.
    if (newCode.length === CODE_LENGTH && !isDeletion) void submitCode(newCode);
  }

  return (
    <OnboardingStep
      step={step}
      title={t("code.title")}
      message={t("code.message", { email })}
      footer={
        <Button
          size="large"
          variant={isDeletion ? "danger" : "primary"}
          label={t(isDeletion ? "deletion.confirm" : "common.continue")}
          isDisabled={code.length < CODE_LENGTH}
          isLoading={isPending}
          onPress={() => submitCode(code)}
        />
      }
    >
      <CodeField
        label={t("code.label")}
        hint={t("code.hint")}
        error={isCodeWrong ? "errors.invalid_code" : undefined}
        value={code}
        onChange={changeCode}
      />
      {!isCodeWrong && <FailureNotice failure={failure} />}
      <ResendButton onResend={() => requestCode(email)} />
    </OnboardingStep>
  );
}
