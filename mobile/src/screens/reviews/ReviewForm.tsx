import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { type FieldErrors, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { toApiError } from "../../adapters/apiErrors";
import { useApproveProfileMutation, useRejectProfileMutation } from "../../api/reviews";
import type { Schemas } from "../../api/types";
import { Button } from "../../components/Button";
import { Header } from "../../components/Header";
import { Screen, ScrollBody } from "../../components/Screen";
import { Row } from "../../components/Stack";
import { Text } from "../../components/Text";
import { useToast } from "../../components/Toast";
import { getBangkokToday } from "../../domain/dates";
import {
  approvalSchema,
  type ApprovalValues,
  type RejectionValues,
} from "../../domain/profileReview";
import { OfflineNotice } from "../common/OfflineNotice";
import { useErrorToast } from "../common/useErrorToast";
import { Checklist } from "./Checklist";
import { RejectionSheet } from "./RejectionSheet";
import { SubmissionDetails } from "./SubmissionDetails";
import { SubmissionSummary } from "./SubmissionSummary";

interface Props {
  review: Schemas["ProfileReview"];
  onDecided: (nextHelperId: string | null) => void;
}

export function ReviewForm({ review, onDecided }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const [approveProfile] = useApproveProfileMutation();
  const [rejectProfile] = useRejectProfileMutation();
  const [isRejecting, setIsRejecting] = useState(false);
  const { control, handleSubmit } = useForm<ApprovalValues>({
    resolver: zodResolver(approvalSchema),
    defaultValues: {
      checks: [],
      backgroundCheckedOn: getBangkokToday(),
      workPermitExpiresOn: null,
    },
  });
  const { helperId, submission } = review;
  const { submissionNumber, displayName: name } = submission;
  const isPending = review.verifyStatus === "pending";

  async function sendApproval({ backgroundCheckedOn, workPermitExpiresOn }: ApprovalValues) {
    const { data, error } = await approveProfile({
      helperId,
      submissionNumber,
      isIdentityMatched: true,
      isAdult: true,
      isVideoFreeOfContacts: true,
      isBackgroundClear: true,
      backgroundCheckedOn,
      workPermitExpiresOn,
    });
    if (error) return showErrorToast(error);
    showToast(t("review.approved", { name }));
    onDecided(data.nextHelperId);
  }

  function showFirstError(errors: FieldErrors<ApprovalValues>) {
    const key = Object.values(errors)[0]?.message ?? "";
    showToast(t(key, { defaultValue: key }), "error");
  }

  /** Throws a failure that the sheet should show beside the admin's note. */
  async function sendRejection(values: RejectionValues) {
    const { data, error } = await rejectProfile({ helperId, submissionNumber, ...values });
    if (error && toApiError(error)?.code !== "stale_submission") throw error;
    setIsRejecting(false);
    if (error) return showErrorToast(error);
    showToast(t("review.rejected", { name }));
    onDecided(data.nextHelperId);
  }

  const footer = isPending && (
    <Row style={styles.actions}>
      <Button
        variant="dangerTonal"
        icon="close"
        label={t("review.reject")}
        onPress={() => setIsRejecting(true)}
        style={styles.action}
      />
      <Button
        icon="checkmark"
        label={t("review.approve")}
        onPress={handleSubmit(sendApproval, showFirstError)}
        style={styles.action}
      />
    </Row>
  );
  return (
    <Screen footer={footer}>
      <Header title={t("review.title")} onBack={navigation.goBack}>
        <Text variant="caption" color="textMuted">
          {t("review.waitingCount", { total: review.pendingCount })}
        </Text>
      </Header>
      <OfflineNotice />
      <ScrollBody>
        <SubmissionSummary review={review} />
        {isPending && <Checklist control={control} />}
        <SubmissionDetails submission={submission} />
      </ScrollBody>
      <RejectionSheet
        isVisible={isRejecting}
        helperName={name}
        onSubmit={sendRejection}
        onClose={() => setIsRejecting(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { alignItems: "stretch" },
  action: { flex: 1 },
});
