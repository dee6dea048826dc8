import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { CodePurpose } from "../../api/auth";
import { Button } from "../../components/Button";
import { EmailAddress } from "../../components/EmailAddress";
import { useToast } from "../../components/Toast";
import { CODE_LENGTH } from "../../domain/account";
import type { SentCode } from "../../navigation/signedOutTypes";
import { CodeField } from "./CodeField";
import { FailureNotice } from "./FailureNotice";
import { OnboardingStep } from "./OnboardingStep";
import { ResendButton } from "./ResendButton";
import { useAttempt } from "./useAttempt";
import { useRequestCode } from "./useAuthRequests";

const FIELD_ERROR_CODES = ["invalid_code", "code_attempts_exhausted"];

interface Props {
  purpose: CodePurpose;
  sentCode: SentCode;
  step?: "code";
  onResent: (sentCode: SentCode) => void;
  onSubmit: (code: string) => Promise<void>;
}

/** Asks for the code that was sent. */
export function CodeStep({ purpose, sentCode, step, onResent, onSubmit }: Props) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { email, sentTimeMs, isNew } = sentCode;
  const requestCode = useRequestCode(purpose);
  const { runAttempt, isPending, failure, clearFailure } = useAttempt();
  const [code, setCode] = useState("");
  const isDeletion = purpose === "deletion";
  const fieldError = FIELD_ERROR_CODES.find((errorCode) => errorCode === failure?.error?.code);
  const submitCode = (fullCode: string) => runAttempt(() => onSubmit(fullCode));

  function changeCode(newCode: string) {
    if (newCode === code) return;
    setCode(newCode);
    clearFailure();
    // A deletion waits for the button, so that autofill cannot trigger it.
    if (newCode.length === CODE_LENGTH && !isDeletion) void submitCode(newCode);
  }

  async function resendCode() {
    const latestCode = await requestCode(email);
    onResent(latestCode);
    if (!latestCode.isNew) return;
    setCode("");
    clearFailure();
    showToast(t("code.resent"));
  }

  return (
    <OnboardingStep
      step={step}
      title={t("code.title")}
      message={t(isNew ? "code.message" : "code.earlierMessage")}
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
      <EmailAddress email={email} variant="bodyStrong" color="text" />
      <CodeField
        label={t("code.label")}
        hint={t("code.hint")}
        error={fieldError && `errors.${fieldError}`}
        value={code}
        onChange={changeCode}
      />
      {!fieldError && <FailureNotice failure={failure} />}
      <ResendButton sentTimeMs={sentTimeMs} onResend={resendCode} />
    </OnboardingStep>
  );
}
