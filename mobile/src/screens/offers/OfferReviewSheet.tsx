import { useTranslation } from "react-i18next";

import { useAcceptOfferMutation } from "../../api/offers";
import { Notice } from "../../components/Notice";
import type { Offer } from "../../domain/offers";
import { FormSheet } from "../common/FormSheet";
import { useErrorToast } from "../common/useErrorToast";
import { useOpenTasks } from "../common/useOpenTasks";
import { LabourRights } from "./LabourLawNotices";
import { NotesChangeNotice, PastStartNotice } from "./OfferNotices";
import { TermsTable } from "./TermsTable";

/** The step between Accept and the hire. It leads to the hire's tasks. */
export function OfferReviewSheet({ offer, onClose }: { offer: Offer; onClose: () => void }) {
  const { t } = useTranslation();
  const openTasks = useOpenTasks();
  const showErrorToast = useErrorToast();
  const [acceptOffer, { error }] = useAcceptOfferMutation();

  async function confirmAcceptance() {
    const { data: hire, error: acceptError } = await acceptOffer(offer.id);
    if (hire) {
      onClose();
      openTasks(hire.id);
    } else if (acceptError?.code === "offer_not_open") {
      // A retry cannot succeed, and the chat behind the sheet shows the current offer.
      onClose();
      showErrorToast(acceptError);
    }
  }

  return (
    <FormSheet
      title={t("offers.review.title")}
      subtitle={t("offers.review.subtitle")}
      submitLabel={t("offers.review.confirm")}
      hasChanges={false}
      error={error}
      onSubmit={confirmAcceptance}
      onClose={onClose}
    >
      <PastStartNotice offer={offer} />
      <NotesChangeNotice offer={offer} />
      <TermsTable offer={offer} />
      <Notice tone="neutral" icon="wallet-outline" message={t("offers.review.payment")} />
      <LabourRights />
    </FormSheet>
  );
}
