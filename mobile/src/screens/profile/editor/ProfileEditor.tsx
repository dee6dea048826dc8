import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useAdapters } from "../../../adapters";
import type { OwnProfile } from "../../../api/helperProfile";
import { Button } from "../../../components/Button";
import { ConfirmActionSheet } from "../../../components/ConfirmActionSheet";
import { Header } from "../../../components/Header";
import { Screen, ScrollBody } from "../../../components/Screen";
import { Text } from "../../../components/Text";
import {
  type EditorStep,
  FIELD_STEPS,
  type FieldStep,
  isUploadStep,
  STEP_BY_REJECTION_REASON,
} from "../../../domain/helperProfile";
import type { EditorPosition } from "../../../store/profileDraftSlice";
import { OfflineNotice } from "../../common/OfflineNotice";
import { StepHeading } from "../../common/StepHeading";
import { ReadStepButton } from "../ReadStepButton";
import { RejectionNotice } from "../RejectionNotice";
import { CaptureView } from "./CaptureView";
import { ConflictNotice } from "./ConflictNotice";
import { ConsentField } from "./ConsentField";
import { DocumentStep } from "./DocumentStep";
import { QuestionStep } from "./QuestionStep";
import { SectionProgress } from "./SectionProgress";
import { listStepSentences } from "./stepNarration";
import { SummaryStep } from "./SummaryStep";
import { UploadFooter } from "./UploadFooter";
import { useEditorExit } from "./useEditorExit";
import { useMediaUploads } from "./useMediaUploads";
import { useProfileForm } from "./useProfileForm";
import { useProfileSubmission } from "./useProfileSubmission";
import { VideoStep } from "./VideoStep";

/** Returns null where going back leaves the editor. */
function getPreviousStep({ step, isRevising }: EditorPosition): EditorStep | null {
  if (step === "summary") return null;
  return isRevising ? "summary" : (FIELD_STEPS[FIELD_STEPS.indexOf(step) - 1] ?? null);
}

function getNextStep(step: FieldStep, isRevising: boolean): EditorStep {
  return isRevising ? "summary" : (FIELD_STEPS[FIELD_STEPS.indexOf(step) + 1] ?? "summary");
}

interface Props {
  profile: OwnProfile;
  initialStep?: EditorStep;
  /** The editor reopened because a save met a newer version of the profile. */
  wasStale: boolean;
  onStale: () => Promise<void>;
}

export function ProfileEditor({ profile: latestProfile, initialStep, wasStale, onStale }: Props) {
  const { t } = useTranslation();
  const { mediaCapture } = useAdapters();
  // `profile` is fixed at mount, so that a save sends the version that the helper saw.
  const [profile] = useState(latestProfile);
  const { form, position, setPosition, conflicts, savedValues } = useProfileForm(
    profile,
    initialStep,
  );
  const { step, isRevising } = position;
  const previousStep = getPreviousStep(position);
  const uploads = useMediaUploads(form, step);
  const upload = isUploadStep(step) ? uploads[step] : null;
  const [isCapturing, setIsCapturing] = useState(false);
  const { goBack, closeEditor, exitConfirmation } = useEditorExit({
    openPreviousStep: previousStep && (() => openStep(previousStep)),
    isUploading: Object.values(uploads).some(({ progress }) => progress !== null),
    isCapturing,
  });
  const { submitForm, discardDraft, reviewConfirmation } = useProfileSubmission(form, {
    version: profile.version,
    openStep,
    closeEditor,
    onStale,
  });

  function openStep(nextStep: EditorStep) {
    setPosition({ step: nextStep, isRevising: isRevising || nextStep === "summary" });
  }

  async function completeStep() {
    if (step === "summary" || !(await form.trigger(step, { shouldFocus: true }))) return;
    openStep(getNextStep(step, isRevising));
  }

  async function openCamera() {
    const isSystemCameraReady =
      step !== "video" && (await mediaCapture.getPermission("photo")) === "granted";
    if (isSystemCameraReady) await upload?.uploadFromSystemCamera();
    else setIsCapturing(true);
  }

  if (upload && isCapturing) {
    return <CaptureView upload={upload} onClose={() => setIsCapturing(false)} />;
  }

  function renderStep() {
    if (isUploadStep(step)) {
      const MediaStep = step === "video" ? VideoStep : DocumentStep;
      return <MediaStep form={form} upload={uploads[step]} onCapture={openCamera} />;
    }
    if (step !== "summary") return <QuestionStep form={form} step={step} onSubmit={completeStep} />;
    const onDiscard = profile.submission ? discardDraft : undefined;
    return (
      <SummaryStep form={form} uploads={uploads} onOpenStep={openStep} onDiscard={onDiscard} />
    );
  }

  function renderFooter() {
    if (step === "summary") {
      const isAwaitingSubmission = !profile.submission || profile.rejectionReason !== null;
      const label = t(isAwaitingSubmission ? "editor.submit" : "editor.save");
      return (
        <>
          {!profile.submission && <ConsentField form={form} />}
          <Button size="large" label={label} onPress={submitForm} />
        </>
      );
    }
    const label = t(isRevising ? "common.done" : "common.next");
    const button = <Button size="large" label={label} onPress={completeStep} />;
    if (!upload) return button;
    return (
      <UploadFooter key={step} form={form} upload={upload} onCapture={openCamera}>
        {button}
      </UploadFooter>
    );
  }

  const isProgressShown = !isRevising && step !== "summary";
  const rejectedStep = profile.rejectionReason && STEP_BY_REJECTION_REASON[profile.rejectionReason];
  const isRejectionShown = step === rejectedStep || step === "summary";
  const isConflictShown = step === "summary" && (wasStale || conflicts.length > 0);

  return (
    <Screen footer={renderFooter()}>
      <Header
        title={t(profile.submission ? "editor.editTitle" : "editor.createTitle")}
        onBack={goBack}
      >
        {isProgressShown && (
          <Text variant="caption" color="textMuted">
            {t("editor.progress", {
              step: FIELD_STEPS.indexOf(step) + 1,
              total: FIELD_STEPS.length,
            })}
          </Text>
        )}
        <ReadStepButton key={step} sentences={listStepSentences(t, step)} />
      </Header>
      <OfflineNotice message={t("editor.offline")} />
      <ScrollBody key={step}>
        {isProgressShown && <SectionProgress step={step} />}
        <StepHeading
          title={t(`editorSteps.${step}.title`)}
          message={t(`editorSteps.${step}.hint`)}
        />
        {isConflictShown && <ConflictNotice conflicts={conflicts} savedValues={savedValues} />}
        {isRejectionShown && <RejectionNotice profile={profile} isReasonShown />}
        {renderStep()}
      </ScrollBody>
      <ConfirmActionSheet
        {...reviewConfirmation}
        title={t("editor.reviewAgainTitle")}
        message={t("editor.reviewAgainMessage")}
        confirmLabel={t("editor.submit")}
      />
      <ConfirmActionSheet
        {...exitConfirmation}
        isDestructive
        title={t("upload.leaveTitle")}
        message={t("upload.leaveMessage")}
        confirmLabel={t("upload.leave")}
        dismissLabel={t("upload.stay")}
      />
    </Screen>
  );
}
