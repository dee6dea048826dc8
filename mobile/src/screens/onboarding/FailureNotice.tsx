import { useTranslation } from "react-i18next";

import { Notice } from "../../components/Notice";
import { getErrorMessage } from "../../i18n/labels";
import type { Failure } from "./useAttempt";

/** Explains a failure, and offers a retry unless the server rejected the request. */
export function FailureNotice({ failure }: { failure: Failure | null }) {
  const { t } = useTranslation();
  if (!failure) return null;
  const { status = 0, code } = failure.error ?? {};
  const isClientError = status >= 400 && status < 500;
  return (
    <Notice
      tone="danger"
      icon={code === "network" ? "cloud-offline-outline" : undefined}
      message={getErrorMessage(t, failure.error)}
      action={isClientError ? undefined : { label: t("common.retry"), onPress: failure.retry }}
    />
  );
}
