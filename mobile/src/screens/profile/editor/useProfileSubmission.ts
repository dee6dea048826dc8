import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import type { FieldErrors } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useAdapters } from "../../../adapters";
import { toApiError } from "../../../adapters/apiErrors";
import { useSubmitProfileMutation } from "../../../api/helperProfile";
import type { ApiError } from "../../../api/types";
import { useToast } from "../../../components/Toast";
import {
  FIELD_STEPS,
  type FieldStep,
  profileSchema,
  type ProfileValues,
} from "../../../domain/helperProfile";
import { useAppDispatch } from "../../../store/hooks";
import { profileDraftChanged } from "../../../store/profileDraftSlice";
import { useErrorToast } from "../../common/useErrorToast";
import type { ProfileForm } from "./useProfileForm";

const UPLOAD_STEPS = ["video", "document"] as const;

/** Sends or discards the draft, then closes the editor. `openStep` shows an invalid field. */
export function useProfileSubmission(form: ProfileForm, openStep: (step: FieldStep) => void) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const { clearMediaCache } = useAdapters();
  const [submitProfile] = useSubmitProfileMutation();
  const [isConfirmingReview, setIsConfirmingReview] = useState(false);

  function discardDraft() {
    dispatch(profileDraftChanged(null));
    // Deletes the ID photo's local copies. Only the video cache can refuse, while in use.
    clearMediaCache().catch(() => undefined);
    navigation.goBack();
  }

  async function sendProfile(isReviewConfirmed: boolean) {
    const { video, document, ...details } = profileSchema.parse(form.getValues());
    const input = { ...details, videoId: video, documentId: document, isReviewConfirmed };
    const { data, error } = await submitProfile(input);
    if (error) return handleRefusal(toApiError(error));
    showToast(t(data.verifyStatus === "approved" ? "editor.saved" : "verification.submitted"));
    discardDraft();
  }

  function handleRefusal(error: ApiError | undefined) {
    if (error?.code === "review_required") return setIsConfirmingReview(true);
    // The server erases an upload that stays unsubmitted, and refuses one it could not convert.
    const refusedStep = UPLOAD_STEPS.find((step) => error?.details[`${step}Id`]);
    if (!refusedStep) return showErrorToast(error);
    form.setValue(refusedStep, null);
    form.setError(refusedStep, { message: `validation.${refusedStep}` });
    openStep(refusedStep);
  }

  function openInvalidStep(errors: FieldErrors<ProfileValues>) {
    const invalidStep = FIELD_STEPS.find((step) => errors[step]);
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
