import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useReviseOfferMutation, useSendOfferMutation } from "../../api/offers";
import type { UserSummary } from "../../api/types";
import { DateTimeField } from "../../components/DateTimeField";
import { Divider, SwitchRow } from "../../components/List";
import { Column } from "../../components/Stack";
import { Stepper } from "../../components/Stepper";
import { Text } from "../../components/Text";
import { FormTextField } from "../../components/TextField";
import { getBangkokToday } from "../../domain/dates";
import {
  buildOfferFormValues,
  MAX_DAYS_PER_WEEK,
  MAX_HOURS_PER_DAY,
  type Offer,
  type OfferFormOutput,
  offerFormSchema,
} from "../../domain/offers";
import { getUserName } from "../../i18n/labels";
import { FormSheet } from "../common/FormSheet";
import { useCreateRecord } from "../common/useCreateRecord";
import { LabourWarnings } from "./LabourLawNotices";
import { SalaryField } from "./SalaryField";

interface Props {
  chatId: string;
  otherUser: UserSummary;
  /** Fills in the form. The new offer counters it if it is open. */
  lastOffer: Offer | undefined;
  onClose: () => void;
}

export function OfferFormSheet({ chatId, otherUser, lastOffer, onClose }: Props) {
  const { t } = useTranslation();
  // The id is fixed at mount, so that the server rejects a counter to an offer that changed
  // meanwhile.
  const [counteredOfferId] = useState(lastOffer?.status === "sent" ? lastOffer.id : undefined);
  const [sendOffer] = useSendOfferMutation();
  const [reviseOffer] = useReviseOfferMutation();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(offerFormSchema),
    defaultValues: buildOfferFormValues(lastOffer, getBangkokToday()),
  });
  const { field: days } = useController({ control, name: "daysPerWeek" });
  const { field: hours } = useController({ control, name: "hoursPerDay" });
  const { field: liveIn } = useController({ control, name: "liveIn" });
  const { field: startDate } = useController({ control, name: "startDate" });
  const schedule = { daysPerWeek: days.value, hoursPerDay: hours.value };

  const { submitValues, error, isCorrecting } = useCreateRecord({
    createRecord: (values: OfferFormOutput, id) =>
      sendOffer({ chatId, counteredOfferId, offer: { ...values, id } }).unwrap(),
    correctRecord: (values, offerId, id) =>
      reviseOffer({ offerId, offer: { ...values, id } }).unwrap(),
    onSaved: () => onClose(),
  });
  const sendLabelKey = counteredOfferId ? "offers.sheet.sendCounter" : "offers.sheet.send";

  return (
    <FormSheet
      title={
        counteredOfferId
          ? t("offers.card.ownCounter")
          : t("offers.sheet.title", { name: getUserName(t, otherUser) })
      }
      submitLabel={t(isCorrecting ? "common.replaceFirstTry" : sendLabelKey)}
      hasChanges={formState.isDirty}
      error={error}
      onSubmit={handleSubmit(submitValues)}
      onClose={onClose}
    >
      <Column gap="xs">
        <SalaryField control={control} schedule={schedule} />
        <Text variant="footnote" color="textFaint">
          {t("offers.law.disclaimer")}
        </Text>
        <Stepper
          label={t("offers.terms.daysPerWeek")}
          value={days.value}
          minimum={1}
          maximum={MAX_DAYS_PER_WEEK}
          onChange={days.onChange}
        />
        <LabourWarnings terms={schedule} field="daysPerWeek" />
        <Divider />
        <Stepper
          label={t("offers.terms.hoursPerDay")}
          value={hours.value}
          minimum={1}
          maximum={MAX_HOURS_PER_DAY}
          onChange={hours.onChange}
        />
        <LabourWarnings terms={schedule} field="hoursPerDay" />
        <Divider />
        <SwitchRow label={t("liveIn.yes")} value={liveIn.value} onChange={liveIn.onChange} />
        <Divider />
      </Column>
      <DateTimeField
        mode="date"
        label={t("offers.terms.startDate")}
        value={startDate.value}
        minimumDate={getBangkokToday()}
        onChange={startDate.onChange}
      />
      <FormTextField
        control={control}
        name="notes"
        multiline
        label={t("offers.terms.notes")}
        placeholder={t("offers.sheet.notesPlaceholder")}
      />
    </FormSheet>
  );
}
