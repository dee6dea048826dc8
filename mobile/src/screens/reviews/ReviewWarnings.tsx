import { useTranslation } from "react-i18next";

import type { Schemas } from "../../api/types";
import { Notice } from "../../components/Notice";
import { getPermitStatus } from "../../domain/workPermits";
import { formatDate } from "../../i18n/dates";

/** What the admin must know before a decision: a pending or failed check, or an expired permit. */
export function ReviewWarnings({ review }: { review: Schemas["ProfileReview"] }) {
  const { t } = useTranslation();
  const { backgroundCheckFailedAt, workPermitExpiresOn } = review;
  const { backgroundCheckStartedAt } = review.submission;
  return (
    <>
      {backgroundCheckStartedAt !== null && (
        <Notice
          tone="neutral"
          icon="hourglass-outline"
          message={t("review.deferredSince", { date: formatDate(t, backgroundCheckStartedAt) })}
        />
      )}
      {backgroundCheckFailedAt !== null && (
        <Notice
          tone="danger"
          icon="warning-outline"
          message={t("review.checkFailed", { date: formatDate(t, backgroundCheckFailedAt) })}
        />
      )}
      {workPermitExpiresOn !== null && getPermitStatus(workPermitExpiresOn) === "expired" && (
        <Notice
          icon="document-text-outline"
          message={t("workPermit.expired", { date: formatDate(t, workPermitExpiresOn) })}
        />
      )}
    </>
  );
}
