import { zodResolver } from "@hookform/resolvers/zod";
import { type Control, useController, useFieldArray, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useAnswerInterviewMutation, useProposeInterviewMutation } from "../../api/interviews";
import type { UserSummary } from "../../api/types";
import { Button } from "../../components/Button";
import { DateTimeField } from "../../components/DateTimeField";
import { IconButton } from "../../components/IconButton";
import { Notice } from "../../components/Notice";
import { SegmentedControl } from "../../components/SegmentedControl";
import { Column, Row } from "../../components/Stack";
import { FormTextField } from "../../components/TextField";
import { getBangkokToday } from "../../domain/dates";
import {
  buildNextSlot,
  DEFAULT_TRIAL,
  INTERVIEW_MODES,
  type InterviewFormInput,
  type InterviewFormOutput,
  interviewFormSchema,
  MAX_PROPOSED_TIME_COUNT,
} from "../../domain/interviews";
import { getUserName } from "../../i18n/labels";
import { CallSubscriptionNotice } from "../calls/CallSubscriptionNotice";
import { FormSheet } from "../common/FormSheet";
import { useCreateRecord } from "../common/useCreateRecord";
import { TrialDayFields } from "./TrialDay";

interface Props {
  chatId: string;
  otherUser: UserSummary;
  onClose: () => void;
}

export function InterviewFormSheet({ chatId, otherUser, onClose }: Props) {
  const { t } = useTranslation();
  const [proposeInterview] = useProposeInterviewMutation();
  const [answerInterview] = useAnswerInterviewMutation();
  const { control, handleSubmit, formState, getValues } = useForm<
    InterviewFormInput,
    unknown,
    InterviewFormOutput
  >({
    resolver: zodResolver(interviewFormSchema),
    defaultValues: { mode: "video", slots: [buildNextSlot(getBangkokToday())], ...DEFAULT_TRIAL },
  });
  const { field: mode } = useController({ control, name: "mode" });
  const { fields: slots, append, remove } = useFieldArray({ control, name: "slots" });

  function addSlot() {
    const { date, time } = getValues(`slots.${slots.length - 1}`);
    append(buildNextSlot(date, time));
  }

  function sendProposal(values: InterviewFormOutput, id: string) {
    return proposeInterview({ chatId, proposal: { ...values, id } }).unwrap();
  }

  const { submitValues, error, isCorrecting } = useCreateRecord({
    createRecord: sendProposal,
    async correctRecord(values, interviewId, newId) {
      const result = await answerInterview({ chatId, interviewId, answer: { action: "cancel" } });
      // A declined interview needs no cancellation.
      if (result.error && result.error.code !== "interview_not_open") throw result.error;
      return sendProposal(values, newId);
    },
    onSaved: () => onClose(),
  });

  return (
    <FormSheet
      title={t("interviews.propose")}
      subtitle={t("interviews.form.subtitle", { name: getUserName(t, otherUser) })}
      submitLabel={t(isCorrecting ? "common.replaceFirstTry" : "interviews.form.send")}
      hasChanges={formState.isDirty}
      error={error}
      onSubmit={handleSubmit(submitValues)}
      onClose={onClose}
    >
      <SegmentedControl
        options={INTERVIEW_MODES.map((value) => ({ value, label: t(`interviews.modes.${value}`) }))}
        value={mode.value}
        onChange={mode.onChange}
      />
      {mode.value === "video" && <CallSubscriptionNotice otherUser={otherUser} />}
      {mode.value === "trial_day" && <TrialDayFields control={control} />}
      {mode.value !== "video" && (
        <FormTextField
          control={control}
          name="location"
          icon="location-outline"
          label={t("interviews.trial.location")}
        />
      )}
      {slots.map(({ id }, index) => (
        <SlotFields
          key={id}
          control={control}
          index={index}
          onRemove={slots.length > 1 ? () => remove(index) : undefined}
        />
      ))}
      {slots.length < MAX_PROPOSED_TIME_COUNT && (
        <Button variant="tonal" icon="add" label={t("interviews.form.addTime")} onPress={addSlot} />
      )}
      {mode.value !== "video" && (
        <Notice
          tone="neutral"
          icon="shield-checkmark-outline"
          message={t(`interviews.hints.${mode.value}`)}
        />
      )}
    </FormSheet>
  );
}

interface SlotFieldsProps {
  control: Control<InterviewFormInput, unknown, InterviewFormOutput>;
  index: number;
  onRemove?: () => void;
}

function SlotFields({ control, index, onRemove }: SlotFieldsProps) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: `slots.${index}` });
  const errorKey = fieldState.error?.message;
  const number = index + 1;

  return (
    <Column gap="sm">
      <Row gap="xs" style={styles.bottomAligned}>
        <Row isWrapping isFlexible style={styles.bottomAligned}>
          <View style={styles.dateField}>
            <DateTimeField
              mode="date"
              label={t("interviews.form.option", { number })}
              value={field.value.date}
              minimumDate={getBangkokToday()}
              onChange={(date) => field.onChange({ ...field.value, date })}
            />
          </View>
          <View style={styles.timeField}>
            <DateTimeField
              mode="time"
              label={t("interviews.form.time")}
              value={field.value.time}
              onChange={(time) => field.onChange({ ...field.value, time })}
            />
          </View>
        </Row>
        {onRemove && (
          <IconButton
            icon="trash-outline"
            variant="plain"
            label={t("interviews.form.removeOption", { number })}
            onPress={onRemove}
          />
        )}
      </Row>
      {errorKey && <Notice tone="danger" message={t(errorKey, { defaultValue: errorKey })} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  bottomAligned: { alignItems: "flex-end" },
  dateField: { flexGrow: 1, maxWidth: "100%" },
  timeField: { minWidth: 104 },
});
