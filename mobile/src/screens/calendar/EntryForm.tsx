import { useNavigation } from "@react-navigation/native";
import { skipToken } from "@reduxjs/toolkit/query";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { toApiError } from "../../adapters/apiErrors";
import { usePreviewEntryQuery } from "../../api/calendars";
import { Button } from "../../components/Button";
import { Header } from "../../components/Header";
import { IconTile } from "../../components/IconTile";
import { ErrorNotice, Notice } from "../../components/Notice";
import { Screen, ScrollBody } from "../../components/Screen";
import { type EntryKind, isTimeOffKind, type MonthCalendar } from "../../domain/calendars";
import { type EntryDraft, parseEntryDraft } from "../../domain/entryForm";
import type { Hire } from "../../domain/hires";
import { formatEntryDates } from "../../i18n/hireEntries";
import { getErrorMessage, getUserName } from "../../i18n/labels";
import { DiscardGuard } from "../common/DiscardGuard";
import { CostLines } from "./CostLines";
import { PayFields, TimeOffFields } from "./EntryFields";
import { ENTRY_STYLES } from "./entryStyles";
import type { CalendarMonths } from "./useCalendar";
import { useSendEntry } from "./useSendEntry";

interface Props {
  hire: Hire;
  kind: EntryKind;
  calendar: MonthCalendar;
  months: CalendarMonths;
  initialDraft: EntryDraft;
}

export function EntryForm({ hire, kind, calendar, months, initialDraft }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const name = getUserName(t, hire.otherUser);
  const [draft, setDraft] = useState(initialDraft);
  const [submittedDraft, setSubmittedDraft] = useState<EntryDraft>();
  const [isSaved, setIsSaved] = useState(false);
  const sending = useSendEntry(hire.id, name, () => setIsSaved(true));
  const values = parseEntryDraft(kind, draft);
  const preview = usePreviewEntryQuery(values ? { ...values, hireId: hire.id } : skipToken);

  // `DiscardGuard` lets the screen close only after a render without changes.
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  function submitDraft() {
    setSubmittedDraft(draft);
    return values ? sending.submitValues(values) : undefined;
  }

  const isSubmitted = submittedDraft === draft;
  const error = (isSubmitted ? sending.error : undefined) ?? (values ? preview.error : undefined);
  const invalidFields = toApiError(error)?.details ?? {};
  const getFieldError = (field: string) =>
    field in invalidFields ? getErrorMessage(t, error) : undefined;
  const payErrors = {
    date: getFieldError("firstDate"),
    quantity: isSubmitted && !values ? "validation.amount" : getFieldError("minuteCount"),
  };
  const isTimeOff = isTimeOffKind(kind);
  const cost = values ? preview.currentData?.cost : null;
  const needsAgreement = calendar.kindsNeedingAgreement.includes(kind);
  const submitLabel = t(needsAgreement ? "entry.form.ask" : "entry.form.tell", { name });
  const fieldProps = {
    kind,
    calendar,
    draft,
    onChange: (changes: Partial<EntryDraft>) => setDraft({ ...draft, ...changes }),
  };

  const footer = (
    <>
      {values && cost && <CostLines entry={values} cost={cost} />}
      {isSubmitted && !draft.dates && <Notice tone="danger" message={t("validation.dates")} />}
      {(isTimeOff || !(payErrors.date ?? payErrors.quantity)) && <ErrorNotice error={error} />}
      <Button
        size="large"
        icon="send"
        label={sending.isCorrecting ? t("common.replaceFirstTry") : submitLabel}
        onPress={submitDraft}
      />
    </>
  );
  return (
    <Screen footer={footer}>
      <Header
        title={t(`entry.kind.${kind}`)}
        subtitle={draft.dates ? formatEntryDates(t, draft.dates) : t("entry.form.tapDay")}
        onBack={navigation.goBack}
      >
        <IconTile {...ENTRY_STYLES[kind]} size={44} />
      </Header>
      <ScrollBody>
        {isTimeOff ? (
          <TimeOffFields {...fieldProps} months={months} />
        ) : (
          <PayFields {...fieldProps} errors={payErrors} />
        )}
      </ScrollBody>
      <DiscardGuard hasChanges={draft.amountText !== initialDraft.amountText && !isSaved} />
    </Screen>
  );
}
