import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { toApiError } from "../../adapters/apiErrors";
import { useRejectProfileMutation } from "../../api/reviews";
import type { Schemas } from "../../api/types";
import { Button } from "../../components/Button";
import { Header } from "../../components/Header";
import { Notice } from "../../components/Notice";
import { Screen, ScrollBody } from "../../components/Screen";
import { Row } from "../../components/Stack";
import { useToast } from "../../components/Toast";
import type { RejectionValues } from "../../domain/profileReview";
import { OfflineNotice } from "../common/OfflineNotice";
import { useErrorToast } from "../common/useErrorToast";
import { Checklist } from "./Checklist";
import { DecisionHistory } from "./DecisionHistory";
import { RejectionSheet } from "./RejectionSheet";
import { ReviewWarnings } from "./ReviewWarnings";
import { SubmissionChanges } from "./SubmissionChanges";
import { SubmissionDetails } from "./SubmissionDetails";
import { SubmissionSummary } from "./SubmissionSummary";
import { useApproval } from "./useApproval";

interface Props {
  review: Schemas["ProfileReview"];
  onDecided: (nextHelperId: string | null) => void;
}

export function ReviewForm({ review, onDecided }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const [rejectProfile] = useRejectProfileMutation();
  const { control, submitApproval, submitDeferral } = useApproval(review, onDecided);
  // The submission that was on screen when the rejection sheet opened, or null while it is closed.
  const [rejectedNumber, setRejectedNumber] = useState<number | null>(null);
  const [unsentNote, setUnsentNote] = useState<string | null>(null);
  const { helperId, submission, previousValues } = review;
  const { displayName: name } = submission;
  const isPending = submission.status === "pending";

  /** Throws a failure that the sheet should show beside the admin's note. */
  async function sendRejection(values: RejectionValues) {
    const submissionNumber = rejectedNumber ?? submission.submissionNumber;
    const { data, error } = await rejectProfile({ helperId, submissionNumber, ...values });
    if (error && toApiError(error)?.code !== "stale_submission") throw error;
    setRejectedNumber(null);
    if (error) {
      setUnsentNote(values.note);
      return showErrorToast(error);
    }
    showToast(t("review.rejected", { name }));
    onDecided(data.nextHelperId);
  }

  const footer = isPending && (
    <Row style={styles.actions}>
      <Button
        variant="dangerTonal"
        icon="close"
        label={t("review.reject")}
        onPress={() => setRejectedNumber(submission.submissionNumber)}
        style={styles.action}
      />
      <Button
        icon="checkmark"
        label={t("review.approve")}
        onPress={submitApproval}
        style={styles.action}
      />
    </Row>
  );
  return (
    <Screen footer={footer}>
      <Header
        title={name}
        subtitle={t("review.born", { year: submission.birthYear, age: submission.age })}
        onBack={navigation.goBack}
      />
      <OfflineNotice />
      <ScrollBody>
        {unsentNote !== null && (
          <Notice icon="mail-unread-outline" title={t("review.noteUnsent")} message={unsentNote} />
        )}
        <ReviewWarnings review={review} />
        <SubmissionSummary review={review} />
        {previousValues && <SubmissionChanges previous={previousValues} values={submission} />}
        <DecisionHistory decisions={review.decisions} />
        {isPending && (
          <Checklist
            control={control}
            onDefer={review.recordedChecks ? undefined : submitDeferral}
          />
        )}
        <SubmissionDetails submission={submission} />
      </ScrollBody>
      <RejectionSheet
        isVisible={rejectedNumber !== null}
        helperName={name}
        onSubmit={sendRejection}
        onClose={() => setRejectedNumber(null)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { alignItems: "stretch" },
  action: { flex: 1 },
});
