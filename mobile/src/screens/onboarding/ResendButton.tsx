import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../../components/Button";
import { RESEND_INTERVAL_SECONDS } from "../../domain/account";
import { formatDuration } from "../../domain/numbers";
import { FailureNotice } from "./FailureNotice";
import { useAttempt } from "./useAttempt";

interface Props {
  /** When the latest code was sent. */
  sentTimeMs: number;
  onResend: () => Promise<void>;
}

export function ResendButton({ sentTimeMs, onResend }: Props) {
  const { t } = useTranslation();
  const { runAttempt, isPending, failure } = useAttempt();
  // Timers stop while the user is in the mail app, so the count follows the clock.
  const [currentTimeMs, setCurrentTimeMs] = useState(Date.now);
  const elapsedSeconds = Math.max(Math.round((currentTimeMs - sentTimeMs) / 1000), 0);
  const secondsLeft = RESEND_INTERVAL_SECONDS - elapsedSeconds;
  const isWaiting = secondsLeft > 0;

  useEffect(() => {
    if (!isWaiting) return;
    const timer = setInterval(() => setCurrentTimeMs(Date.now()), 1000);
    return () => clearInterval(timer);
  }, [isWaiting]);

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
        onPress={() => runAttempt(onResend)}
      />
      <FailureNotice failure={failure} />
    </>
  );
}
