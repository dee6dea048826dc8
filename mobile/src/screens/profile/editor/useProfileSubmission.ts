import { useState } from "react";
import type { FieldErrors } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useAdapters } from "../../../adapters";
import { toApiError } from "../../../adapters/apiErrors";
import { useSubmitProfileMutation } from "../../../api/helperProfile";
import type { ApiError } from "../../../api/types";
import { useToast } from "../../../components/Toast";
import {
  type FieldStep,
  profileSchema,
  type ProfileValues,
  SUMMARY_STEPS,
  UPLOAD_STEPS,
} from "../../../domain/helperProfile";
import { useAppDispatch } from "../../../store/hooks";
import { profileDraftChanged } from "../../../store/profileDraftSlice";
import { useErrorToast } from "../../common/useErrorToast";
import type { ProfileForm } from "./useProfileForm";

interface Options {
  /** The version of the profile that the editor shows. */
  version: number;
  /** Shows an invalid field. */
  openStep: (step: FieldStep) => void;
  closeEditor: () => void;
  /** `onStale` runs when the profile has changed since `version`. */
  onStale: () => Promise<void>;
}

/** Sends or discards the draft, then closes the editor. */
export function useProfileSubmission(
  form: ProfileForm,
  { version, openStep, closeEditor, onStale }: Options,
) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const { clearMediaCache } = useAdapters();
  const [submitProfile] = useSubmitProfileMutation();
  const [isConfirmingReview, setIsConfirmingReview] = useState(false);

  function discardDraft() {
    dispatch(profileDraftChanged(null));
    // This deletes the ID photo's local copies. It rejects only while the video cache is in use.
    clearMediaCache().catch(() => undefined);
    closeEditor();
  }

  async function sendProfile(isReviewConfirmed: boolean) {
    const { video, document, workPermit, ...details } = profileSchema.parse(form.getValues());
    const fileIds = { videoId: video, documentId: document, workPermitId: workPermit };
    const { data, error } = await submitProfile({
      ...details,
      ...fileIds,
      version,
      isReviewConfirmed,
    });
    if (error) return handleSaveError(toApiError(error));
    const isQueued = data.submission?.status === "pending";
    showToast(t(isQueued ? "verification.submitted" : "editor.saved"));
    discardDraft();
  }

  function handleSaveError(error: ApiError | undefined) {
    if (error?.code === "review_required") return setIsConfirmingReview(true);
    if (error?.code === "stale_profile") return onStale();
    // The server also compares the experience with the approved birth year.
    if (error?.details.experienceYears) {
      form.setError("experienceYears", { message: "validation.experienceForAge" });
      return openStep("experienceYears");
    }
    // The server erases an upload that stays unsubmitted, and rejects one it could not convert.
    const invalidStep = UPLOAD_STEPS.find((step) => error?.details[`${step}Id`]);
    if (!invalidStep) return showErrorToast(error);
    form.setValue(invalidStep, null);
    form.setError(invalidStep, { message: `validation.${invalidStep}` });
    openStep(invalidStep);
  }

  function openInvalidStep(errors: FieldErrors<ProfileValues>) {
    const invalidStep = SUMMARY_STEPS.find((step) => errors[step]);
    if (invalidStep) openStep(invalidStep);
  }

  return {
    submitForm: form.handleSubmit(() => sendProfile(false), openInvalidStep),
    discardDraft,
    reviewConfirmation: {
      isVisible: isConfirmingReview,
      onConfirm: () => sendProfile(true),
      onClose: () => setIsConfirmingReview(false),
    },
  };
}
