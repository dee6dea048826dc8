import { zodResolver } from "@hookform/resolvers/zod";
import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Button } from "../../components/Button";
import { Chip } from "../../components/Chip";
import { DateTimeField } from "../../components/DateTimeField";
import { Field } from "../../components/Field";
import { Row } from "../../components/Stack";
import { FormTextField } from "../../components/TextField";
import { getBangkokNow } from "../../domain/dates";
import {
  DETAILS_BY_KIND,
  type LogEntry,
  type LogEntryKind,
  type LogFields,
  SHIFT_KINDS,
} from "../../domain/dayLogs";
import type { GuideEntry } from "../../domain/guides";
import { createLogFormSchema, getLogFormValues } from "../../domain/logForm";
import { formatRelativeDay } from "../../i18n/dates";
import { FormSheet } from "../common/FormSheet";
import { type PickedPhoto, usePhotoPicker } from "../common/usePhotoPicker";
import { ChildChips } from "./ChildChips";
import { LogDeletionSheet } from "./LogDeletionSheet";
import { LogPhotoField } from "./LogPhotoField";
import { LOG_STYLES } from "./logStyles";
import type { DayLog } from "./useDayLog";

export interface LogDraft {
  fields: LogFields;
  /** `entry` is undefined for a new entry. */
  entry?: LogEntry;
  /** The kinds from which the user chooses. Without them the kind is fixed. */
  kinds?: LogEntryKind[];
}

interface Props extends LogDraft {
  log: DayLog;
  guideChildren: GuideEntry[];
  onClose: () => void;
}

export function LogEntrySheet({ log, fields, entry, kinds, guideChildren, onClose }: Props) {
  const { t } = useTranslation();
  const [entryId] = useState(() => entry?.id ?? randomUUID());
  const [photo, setPhoto] = useState<PickedPhoto | null>(null);
  // A recovered photo must not reach another family's log, or replace another entry's photo.
  const picker = usePhotoPicker(`dayLog:${log.hireId}:${entry?.id ?? "new"}`, setPhoto);
  const [error, setError] = useState<unknown>();
  const [isDeleting, setIsDeleting] = useState(false);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createLogFormSchema(fields.occurredAt)),
    defaultValues: getLogFormValues(fields),
  });
  const { field: kindField } = useController({ control, name: "kind" });
  const { field: detailField } = useController({ control, name: "detail" });
  const { field: childField } = useController({ control, name: "childId" });
  const { field: timeField } = useController({ control, name: "time" });
  const { field: endField } = useController({ control, name: "endTime" });
  const kind = kindField.value;
  const details = DETAILS_BY_KIND[kind];
  const isPhotoMissing = kind === "photo" && !entry && !photo;
  const photoField = (
    <LogPhotoField
      picker={picker}
      photo={photo}
      error={isPhotoMissing && formState.isSubmitted ? "validation.logPhoto" : undefined}
      onClear={() => setPhoto(null)}
    />
  );

  function changeKind(newKind: LogEntryKind) {
    kindField.onChange(newKind);
    detailField.onChange(null);
  }

  async function saveEntry(newFields: LogFields) {
    if (isPhotoMissing || picker.isPreparing) return;
    log.saveEntry(newFields, entryId);
    try {
      if (photo) await log.attachPhoto(entryId, photo);
      onClose();
    } catch (cause) {
      setError(cause);
    }
  }

  function deleteEntry() {
    log.deleteEntry(entryId);
    onClose();
  }

  return (
    <FormSheet
      title={kinds ? t("log.add") : t(`log.kinds.${kind}`)}
      subtitle={formatRelativeDay(t, fields.occurredAt)}
      submitLabel={t("common.save")}
      hasChanges={formState.isDirty || photo !== null}
      error={error}
      onSubmit={handleSubmit(saveEntry)}
      onClose={onClose}
    >
      {kinds && (
        <Row isWrapping>
          {kinds.map((option) => (
            <Chip
              key={option}
              label={t(`log.kinds.${option}`)}
              icon={LOG_STYLES[option].icon}
              iconTone={LOG_STYLES[option].tone}
              isSelected={option === kind}
              onPress={() => changeKind(option)}
            />
          ))}
        </Row>
      )}
      {kind === "photo" && photoField}
      {details && (
        <Field label={t("log.form.detail")}>
          <Row isWrapping>
            {details.map((detail) => (
              <Chip
                key={detail}
                label={t(`log.details.${detail}`)}
                isSelected={detail === detailField.value}
                onPress={() => detailField.onChange(detail === detailField.value ? null : detail)}
              />
            ))}
          </Row>
        </Field>
      )}
      {guideChildren.length > 1 && !SHIFT_KINDS.includes(kind) && (
        <Field label={t("log.form.child")}>
          <Row isWrapping>
            <ChildChips
              guideChildren={guideChildren}
              value={childField.value}
              onChange={childField.onChange}
            />
          </Row>
        </Field>
      )}
      <DateTimeField
        mode="time"
        label={t("log.form.time")}
        value={timeField.value}
        error={formState.errors.time?.message}
        onChange={timeField.onChange}
      />
      {kind === "nap" && (
        <Row>
          <Chip
            label={t("log.wokeUp")}
            icon="sunny"
            isSelected={endField.value !== null}
            onPress={() =>
              endField.onChange(endField.value ? null : getBangkokNow().toFormat("HH:mm"))
            }
          />
        </Row>
      )}
      {kind === "nap" && endField.value && (
        <DateTimeField
          mode="time"
          label={t("log.form.endTime")}
          value={endField.value}
          error={formState.errors.endTime?.message}
          onChange={endField.onChange}
        />
      )}
      <FormTextField
        control={control}
        name="note"
        multiline
        label={t("log.kinds.note")}
        placeholder={kind === "medicine" ? t("log.form.medicineExample") : undefined}
      />
      {kind !== "photo" && photoField}
      {entry && (
        <Button
          variant="dangerTonal"
          icon="trash-outline"
          label={t("log.deleteEntry")}
          onPress={() => setIsDeleting(true)}
        />
      )}
      {entry && isDeleting && (
        <LogDeletionSheet
          title={t("log.deleteEntry")}
          onConfirm={deleteEntry}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </FormSheet>
  );
}
