import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../../components/Button";
import { useToast } from "../../components/Toast";
import { RESEND_INTERVAL_SECONDS } from "../../domain/account";
import { formatDuration } from "../../domain/numbers";
import { FailureNotice } from "./FailureNotice";
import { useAttempt } from "./useAttempt";

export function ResendButton({ onResend }: { onResend: () => Promise<void> }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { runAttempt, isPending, failure } = useAttempt();
  const [secondsLeft, setSecondsLeft] = useState(RESEND_INTERVAL_SECONDS);
  const isWaiting = secondsLeft > 0;

  useEffect(() => {
    if (!isWaiting) return;
    // Timers stop while the user is in the mail app, so the count follows the clock.
    const endTimeMs = Date.now() + RESEND_INTERVAL_SECONDS * 1000;
    const timer = setInterval(
      () => setSecondsLeft(Math.round((endTimeMs - Date.now()) / 1000)),
      1000,
    );
    return () => clearInterval(timer);
  }, [isWaiting]);

  async function resendCode() {
    await onResend();
    setSecondsLeft(RESEND_INTERVAL_SECONDS);
    showToast(t("code.resent"));
  }

  return (
    <>
      <Button
        variant="ghost"
        icon="refresh"
        label={
          isWaiting ? t("code.resendIn", { time: formatDuration(secondsLeft) }) : t("code.resend")
        }
        isDisabled={isWaiting}
        isLoading={isPending}
        onPress={() => runAttempt(resendCode)}
      />
      <FailureNotice failure={failure} />
    </>
  );
}
