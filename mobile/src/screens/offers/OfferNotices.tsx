import { useTranslation } from "react-i18next";

import { Notice } from "../../components/Notice";
import { getBangkokToday } from "../../domain/dates";
import type { Offer } from "../../domain/offers";
import { formatDate } from "../../i18n/dates";
import { OfferNotes } from "./OfferSummary";

/** Marks notes that differ from the previous version's, and shows those in full. */
export function NotesChangeNotice({ offer: { notes, counteredOffer } }: { offer: Offer }) {
  const { t } = useTranslation();
  if (counteredOffer === null || counteredOffer.notes === notes) return null;
  const changeKind = notes === "" ? "deleted" : counteredOffer.notes === "" ? "added" : "edited";
  return (
    <Notice icon="create-outline" message={t(`offers.notesChange.${changeKind}`)}>
      <OfferNotes offer={counteredOffer} />
    </Notice>
  );
}

export function PastStartNotice({ offer: { startDate, isTermsChange } }: { offer: Offer }) {
  const { t } = useTranslation();
  if (isTermsChange || startDate >= getBangkokToday()) return null;
  const date = formatDate(t, startDate);
  return <Notice icon="calendar-outline" message={t("offers.pastStart", { date })} />;
}
