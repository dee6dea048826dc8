import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect, useEffectEvent } from "react";
import { type FieldErrors, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useApproveProfileMutation } from "../../api/reviews";
import type { Schemas } from "../../api/types";
import { useToast } from "../../components/Toast";
import {
  type ApprovalValues,
  createApprovalDefaults,
  createApprovalSchema,
} from "../../domain/profileReview";
import { useErrorToast } from "../common/useErrorToast";

/** The checklist's form, which starts again whenever another submission is shown. */
export function useApproval(
  review: Schemas["ProfileReview"],
  onDecided: (nextHelperId: string | null) => void,
) {
  const { t } = useTranslation();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const [approveProfile] = useApproveProfileMutation();
  const { control, handleSubmit, reset } = useForm<ApprovalValues>({
    resolver: zodResolver(createApprovalSchema(review)),
    defaultValues: createApprovalDefaults(review),
  });
  const { submissionNumber, displayName: name } = review.submission;

  const resetChecklist = useEffectEvent(() => reset(createApprovalDefaults(review)));
  useEffect(() => resetChecklist(), [submissionNumber]);

  async function sendApproval({ backgroundCheckedOn, workPermitExpiresOn }: ApprovalValues) {
    const { data, error } = await approveProfile({
      helperId: review.helperId,
      submissionNumber,
      isIdentityMatched: true,
      isAdult: true,
      isVideoFreeOfContacts: true,
      isBackgroundClear: true,
      backgroundCheckedOn,
      workPermitExpiresOn,
      isWorkPermitWaived: workPermitExpiresOn === null,
    });
    if (error) return showErrorToast(error);
    showToast(t("review.approved", { name }));
    onDecided(data.nextHelperId);
  }

  function showFirstError(errors: FieldErrors<ApprovalValues>) {
    const key = Object.values(errors)[0]?.message ?? "";
    showToast(t(key, { defaultValue: key }), "error");
  }

  return { control, submitApproval: handleSubmit(sendApproval, showFirstError) };
}
