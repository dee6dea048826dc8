import { zodResolver } from "@hookform/resolvers/zod";
import type { ComponentProps, ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { toApiError } from "../../adapters/apiErrors";
import type { CodePurpose } from "../../api/auth";
import { Button } from "../../components/Button";
import { emailFormSchema, getEmailErrorKey } from "../../domain/account";
import type { SentCode } from "../../navigation/signedOutTypes";
import { EmailField } from "../common/EmailField";
import { FailureNotice } from "./FailureNotice";
import { OnboardingStep } from "./OnboardingStep";
import { useAttempt } from "./useAttempt";
import { useRequestCode } from "./useAuthRequests";

interface Props extends Pick<ComponentProps<typeof OnboardingStep>, "title" | "message" | "step"> {
  purpose: CodePurpose;
  fieldLabel?: string;
  initialEmail?: string;
  onCodeSent: (sentCode: SentCode) => void;
  children?: ReactNode;
}

/** Asks for an email address and sends a code to it. */
export function EmailStep({
  purpose,
  fieldLabel,
  initialEmail = "",
  onCodeSent,
  children,
  ...stepProps
}: Props) {
  const { t } = useTranslation();
  const requestCode = useRequestCode(purpose);
  const { runAttempt, isPending, failure } = useAttempt();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email: initialEmail },
  });

  async function sendCode({ email }: { email: string }) {
    try {
      onCodeSent(await requestCode(email));
    } catch (error) {
      const errorKey = getEmailErrorKey(toApiError(error));
      if (!errorKey) throw error;
      setError("email", { message: errorKey });
    }
  }

  const submitForm = () => runAttempt(handleSubmit(sendCode));
  return (
    <OnboardingStep
      {...stepProps}
      footer={
        <Button
          size="large"
          label={t("signIn.sendCode")}
          isLoading={isPending}
          onPress={submitForm}
        />
      }
    >
      <EmailField control={control} label={fieldLabel} onSubmit={submitForm} />
      <FailureNotice failure={failure} />
      {children}
    </OnboardingStep>
  );
}
