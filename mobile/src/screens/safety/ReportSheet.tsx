import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useGetHiresQuery } from "../../api/hires";
import { useCreateReportMutation } from "../../api/safety";
import { Button } from "../../components/Button";
import { ErrorNotice, Notice } from "../../components/Notice";
import { Sheet } from "../../components/Sheet";
import { Row } from "../../components/Stack";
import { FormTextField } from "../../components/TextField";
import { reportFormSchema, type ReportFormValues } from "../../domain/reports";
import { getUserName } from "../../i18n/labels";
import { DiscardSheet } from "../common/DiscardGuard";
import { useCreateRecord } from "../common/useCreateRecord";
import { ActiveHireNotice } from "./ActiveHireNotice";
import { BlockSheet } from "./BlockSheet";
import { EmergencyLink } from "./EmergencyLink";
import { ReasonChoices } from "./ReasonChoices";

interface Props {
  isVisible: boolean;
  target: { id: string; displayName: string | null; isDeleted?: boolean };
  /** The post that the report is about. The server copies its text for the admins. */
  jobPostId?: string;
  onClose: () => void;
  /** `onHidden` runs after a report or a block, so that the screen about `target` can close. */
  onHidden?: () => void;
}

/** Reports or blocks a user. Each opening starts an empty form. */
export function ReportSheet({ isVisible, ...formProps }: Props) {
  return isVisible ? <ReportForm {...formProps} /> : null;
}

function ReportForm({ target, jobPostId, onClose, onHidden }: Omit<Props, "isVisible">) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [nestedSheet, setNestedSheet] = useState<"block" | "discard" | null>(null);
  const [createReport] = useCreateReportMutation();
  const { control, handleSubmit, getValues } = useForm({
    resolver: zodResolver(reportFormSchema),
    defaultValues: { details: "" },
  });
  const { field: reasonField, fieldState } = useController({ control, name: "reason" });
  const name = getUserName(t, { isDeleted: false, ...target });
  // During a hire, the first step says what a report does to it.
  const [hasSeenHireNotice, setHasSeenHireNotice] = useState(false);
  const activeHire = useGetHiresQuery().data?.items.find(
    ({ status, otherUser }) => status === "active" && otherUser.id === target.id,
  );
  const hireToExplain = hasSeenHireNotice ? undefined : activeHire;

  function closeAfterHiding() {
    onClose();
    onHidden?.();
  }

  function openSupport() {
    onClose();
    navigation.navigate("Support");
  }

  const sendReport = (values: ReportFormValues, id: string) =>
    createReport({ userId: target.id, id, jobPostId, ...values }).unwrap();
  const { submitValues, error, isCorrecting } = useCreateRecord({
    createRecord: sendReport,
    // A filed report is never edited, so a correction is a second report.
    correctRecord: (values, _createdId, newId) => sendReport(values, newId),
    onSaved() {
      closeAfterHiding();
      // The confirmation is a separate screen, since this sheet's screen closes or loses its data.
      navigation.navigate("ReportSent", { targetId: target.id, targetName: name });
    },
  });

  const submitLabel = t(isCorrecting ? "report.submitAddition" : "report.submit");
  const footer = (
    <>
      {fieldState.error && <Notice tone="danger" message={t("validation.reportReason")} />}
      <ErrorNotice error={error} />
      <Row isWrapping>
        <Button
          variant="dangerTonal"
          size="large"
          icon="ban-outline"
          label={t("block.action")}
          onPress={() => setNestedSheet("block")}
          style={styles.blockButton}
        />
        <Button
          size="large"
          label={hireToExplain ? t("common.continue") : submitLabel}
          onPress={hireToExplain ? () => setHasSeenHireNotice(true) : handleSubmit(submitValues)}
          style={styles.submitButton}
        />
      </Row>
    </>
  );

  return (
    <Sheet
      isVisible
      title={t("report.title", { name })}
      subtitle={activeHire ? undefined : t("report.subtitle")}
      footer={footer}
      onClose={() => (getValues("details").trim() ? setNestedSheet("discard") : onClose())}
    >
      {hireToExplain ? (
        <ActiveHireNotice hire={hireToExplain} onOpenSupport={openSupport} />
      ) : (
        <>
          <ReasonChoices value={reasonField.value} onChange={reasonField.onChange} />
          <FormTextField
            control={control}
            name="details"
            multiline
            label={t("report.details")}
            placeholder={t("report.detailsPlaceholder")}
          />
          <Notice icon="eye-off-outline" message={t("report.notice")}>
            <EmergencyLink />
          </Notice>
        </>
      )}
      <BlockSheet
        isVisible={nestedSheet === "block"}
        userId={target.id}
        name={name}
        onBlocked={closeAfterHiding}
        onClose={() => setNestedSheet(null)}
      />
      <DiscardSheet
        isVisible={nestedSheet === "discard"}
        onConfirm={onClose}
        onClose={() => setNestedSheet(null)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  blockButton: { flexGrow: 1 },
  submitButton: { flexGrow: 4 },
});
