import { zodResolver } from "@hookform/resolvers/zod";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Chip } from "../../components/Chip";
import { Field } from "../../components/Field";
import { Column, Row } from "../../components/Stack";
import { FormTextField } from "../../components/TextField";
import { parseBangkokTime } from "../../domain/dates";
import {
  contactFormSchema,
  createChildFormSchema,
  NOTE_TOPICS,
  noteFormSchema,
} from "../../domain/guides";
import { BirthMonthField } from "./BirthMonthField";
import { type EntryFormProps, EntrySheet, useSaveEntry } from "./EntrySheet";
import { formatChildAge, TOPIC_TILES } from "./guideLabels";

export const ENTRY_FORMS = { child: ChildForm, contact: ContactForm, note: NoteForm };

function ChildForm(props: EntryFormProps) {
  const { t } = useTranslation();
  const { saveEntry, error } = useSaveEntry(props);
  const { entry } = props;
  const { name = "", birthMonth, allergies = "", text = "" } = entry ?? {};
  const birthTime = birthMonth ? parseBangkokTime(birthMonth) : undefined;
  const savedAgeYears = birthMonth ? null : (entry?.ageYears ?? null);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createChildFormSchema(savedAgeYears)),
    defaultValues: {
      name,
      month: String(birthTime?.month ?? ""),
      year: String(birthTime?.year ?? ""),
      allergies,
      text,
    },
  });
  const { field: monthField, fieldState: monthState } = useController({ control, name: "month" });
  return (
    <EntrySheet
      {...props}
      kind="child"
      hasChanges={formState.isDirty}
      error={error}
      onSubmit={handleSubmit((fields) => saveEntry({ collection: "children", fields }))}
    >
      <FormTextField control={control} name="name" label={t("guide.child.name")} />
      <Row gap="md" isWrapping style={styles.birthRow}>
        <Column style={styles.month}>
          <BirthMonthField
            value={monthField.value}
            hint={entry && savedAgeYears !== null ? formatChildAge(t, entry) : undefined}
            error={monthState.error?.message}
            onChange={monthField.onChange}
          />
        </Column>
        <Column style={styles.year}>
          <FormTextField
            control={control}
            name="year"
            inputMode="numeric"
            label={t("guide.child.birthYear")}
          />
        </Column>
      </Row>
      <FormTextField
        control={control}
        name="allergies"
        multiline
        label={t("guide.child.allergies")}
        hint={t("guide.child.allergiesHint")}
      />
      <FormTextField
        control={control}
        name="text"
        multiline
        label={t("guide.child.routines")}
        placeholder={t("guide.child.routinesExample")}
      />
    </EntrySheet>
  );
}

function ContactForm(props: EntryFormProps) {
  const { t } = useTranslation();
  const { saveEntry, error } = useSaveEntry(props);
  const { name = "", phoneNumber = "", text = "" } = props.entry ?? {};
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(contactFormSchema),
    defaultValues: { name, phoneNumber, text },
  });
  return (
    <EntrySheet
      {...props}
      kind="contact"
      hasChanges={formState.isDirty}
      error={error}
      onSubmit={handleSubmit((fields) => saveEntry({ collection: "contacts", fields }))}
    >
      <FormTextField control={control} name="name" label={t("guide.contact.name")} />
      <FormTextField
        control={control}
        name="phoneNumber"
        inputMode="tel"
        label={t("guide.contact.phoneNumber")}
      />
      <FormTextField
        control={control}
        name="text"
        label={t("guide.contact.relation")}
        placeholder={t("guide.contact.relationExample")}
      />
    </EntrySheet>
  );
}

function NoteForm(props: EntryFormProps) {
  const { t } = useTranslation();
  const { saveEntry, error } = useSaveEntry(props);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(noteFormSchema),
    defaultValues: { topic: props.entry?.topic ?? "rules", text: props.entry?.text ?? "" },
  });
  const { field: topicField } = useController({ control, name: "topic" });
  return (
    <EntrySheet
      {...props}
      kind="note"
      hasChanges={formState.isDirty}
      error={error}
      onSubmit={handleSubmit((fields) => saveEntry({ collection: "notes", fields }))}
    >
      <Field label={t("guide.note.topic")}>
        <Row isWrapping>
          {NOTE_TOPICS.map((topic) => (
            <Chip
              key={topic}
              label={t(`guide.topics.${topic}`)}
              icon={TOPIC_TILES[topic].icon}
              iconTone={TOPIC_TILES[topic].tone}
              isSelected={topic === topicField.value}
              onPress={() => topicField.onChange(topic)}
            />
          ))}
        </Row>
      </Field>
      <FormTextField control={control} name="text" multiline label={t("guide.note.text")} />
    </EntrySheet>
  );
}

const styles = StyleSheet.create({
  birthRow: { alignItems: "flex-start" },
  month: { flexGrow: 3, flexBasis: 130 },
  year: { flexGrow: 1, flexBasis: 96 },
});
