import { zodResolver } from "@hookform/resolvers/zod";
import { skipToken } from "@reduxjs/toolkit/query";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import {
  useGetOfferDefaultsQuery,
  useReviseOfferMutation,
  useSendOfferMutation,
} from "../../api/offers";
import type { UserSummary } from "../../api/types";
import { Text } from "../../components/Text";
import { FormTextField } from "../../components/TextField";
import { getBangkokToday } from "../../domain/dates";
import { formatBaht } from "../../domain/numbers";
import {
  buildOfferFormValues,
  type Offer,
  type OfferFormOutput,
  offerFormSchema,
} from "../../domain/offers";
import { getUserName } from "../../i18n/labels";
import { FormSheet } from "../common/FormSheet";
import { useCreateRecord } from "../common/useCreateRecord";
import { SalaryField } from "./SalaryField";
import { ScheduleFields } from "./ScheduleFields";
import { useTermsPreview } from "./useTermsPreview";

interface Props {
  chatId: string;
  otherUser: UserSummary;
  /** Fills in the form. The new offer counters it if it is open. */
  lastOffer: Offer | undefined;
  /** Proposes new terms for the pair's active hire. */
  isTermsChange?: boolean;
  onClose: () => void;
}

export function OfferFormSheet({ chatId, otherUser, lastOffer, isTermsChange, onClose }: Props) {
  const { t } = useTranslation();
  // The id is fixed at mount, so that the server rejects a counter to an offer that changed
  // meanwhile.
  const [counteredOfferId] = useState(lastOffer?.status === "sent" ? lastOffer.id : undefined);
  const [sendOffer] = useSendOfferMutation();
  const [reviseOffer] = useReviseOfferMutation();
  const { data: defaults } = useGetOfferDefaultsQuery(lastOffer ? skipToken : chatId);
  const [initialOffer] = useState(lastOffer);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(offerFormSchema),
    // `defaults` arrives after the form opens, and fills in only the fields that are untouched.
    values: buildOfferFormValues(initialOffer, getBangkokToday(), defaults),
    resetOptions: { keepDirtyValues: true },
  });
  const preview = useTermsPreview(control);
  const assessment = preview?.assessment;

  const { submitValues, error, isCorrecting } = useCreateRecord({
    createRecord: (values: OfferFormOutput, id) =>
      sendOffer({ chatId, counteredOfferId, offer: { ...values, id } }).unwrap(),
    correctRecord: (values, offerId, id) =>
      reviseOffer({ offerId, offer: { ...values, id } }).unwrap(),
    onSaved: () => onClose(),
  });

  function getLabels() {
    if (counteredOfferId)
      return { title: t("offers.card.ownCounter"), send: t("offers.sheet.sendCounter") };
    if (isTermsChange)
      return { title: t("offers.newTerms.title"), send: t("offers.newTerms.send") };
    return {
      title: t("offers.sheet.title", { name: getUserName(t, otherUser) }),
      send: t("offers.sheet.send"),
    };
  }

  const labels = getLabels();
  return (
    <FormSheet
      title={labels.title}
      subtitle={
        isTermsChange
          ? t("offers.newTerms.subtitle", { name: getUserName(t, otherUser) })
          : undefined
      }
      submitLabel={isCorrecting ? t("common.replaceFirstTry") : labels.send}
      hasChanges={Object.keys(formState.dirtyFields).length > 0}
      error={error}
      onSubmit={handleSubmit(submitValues)}
      onClose={onClose}
    >
      <SalaryField control={control} assessment={assessment} />
      <ScheduleFields
        control={control}
        preview={preview}
        startDateLabel={t(isTermsChange ? "offers.terms.effectiveDate" : "offers.terms.startDate")}
      />
      <FormTextField
        control={control}
        name="notes"
        multiline
        label={t("offers.terms.notes")}
        placeholder={t("offers.sheet.notesPlaceholder")}
      />
      <FormTextField
        control={control}
        name="extraHourRateThb"
        inputMode="numeric"
        prefix="฿"
        label={t("offers.terms.extraHourRate")}
        placeholder={assessment && String(assessment.defaultExtraHourRateThb)}
        hint={
          assessment &&
          t("offers.sheet.defaultRate", { rate: formatBaht(assessment.defaultExtraHourRateThb) })
        }
      />
      <Text variant="footnote" color="textFaint">
        {t("offers.law.disclaimer")}
      </Text>
    </FormSheet>
  );
}
