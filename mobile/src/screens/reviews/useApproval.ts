import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect, useEffectEvent } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useApproveProfileMutation, useStartBackgroundCheckMutation } from "../../api/reviews";
import type { Schemas } from "../../api/types";
import { useToast } from "../../components/Toast";
import {
  type ApprovalValues,
  createApprovalDefaults,
  createApprovalSchema,
  createDeferralSchema,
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
  const [startBackgroundCheck] = useStartBackgroundCheckMutation();
  const { control, getValues, handleSubmit, reset } = useForm<ApprovalValues>({
    resolver: zodResolver(createApprovalSchema(review)),
    defaultValues: createApprovalDefaults(review),
  });
  const { submissionNumber, displayName: name } = review.submission;

  const resetChecklist = useEffectEvent(() => reset(createApprovalDefaults(review)));
  useEffect(() => resetChecklist(), [submissionNumber]);

  function buildChecklist(workPermitExpiresOn: string | null) {
    return {
      helperId: review.helperId,
      submissionNumber,
      isNameMatched: true,
      isIdentityMatched: true,
      isAdult: true,
      isVideoFreeOfContacts: true,
      workPermitExpiresOn,
      isWorkPermitWaived: workPermitExpiresOn === null,
    } as const;
  }

  async function sendApproval({ backgroundCheckedOn, workPermitExpiresOn }: ApprovalValues) {
    const { data, error } = await approveProfile({
      ...buildChecklist(workPermitExpiresOn),
      isBackgroundClear: true,
      backgroundCheckedOn,
    });
    if (error) return showErrorToast(error);
    showToast(t("review.approved", { name }));
    onDecided(data.nextHelperId);
  }

  async function submitDeferral() {
    const result = createDeferralSchema(review).safeParse(getValues());
    if (!result.success) return showFirstError(result.error.issues);
    const checklist = buildChecklist(result.data.workPermitExpiresOn);
    const { data, error } = await startBackgroundCheck(checklist);
    if (error) return showErrorToast(error);
    showToast(t("review.deferred", { name }));
    onDecided(data.nextHelperId);
  }

  function showFirstError(errors: { message?: string }[]) {
    const key = errors[0]?.message ?? "";
    showToast(t(key, { defaultValue: key }), "error");
  }

  const submitApproval = handleSubmit(sendApproval, (errors) =>
    showFirstError(Object.values(errors)),
  );
  return { control, submitApproval, submitDeferral };
}
