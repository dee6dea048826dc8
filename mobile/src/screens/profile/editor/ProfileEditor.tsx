import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useAdapters } from "../../../adapters";
import type { MediaKind } from "../../../adapters/media";
import type { OwnProfile } from "../../../api/helperProfile";
import { Button } from "../../../components/Button";
import { ConfirmActionSheet } from "../../../components/ConfirmActionSheet";
import { Header } from "../../../components/Header";
import { Screen, ScrollBody } from "../../../components/Screen";
import { Column } from "../../../components/Stack";
import { Text } from "../../../components/Text";
import {
  type EditorStep,
  FIELD_STEPS,
  type FieldStep,
  STEP_BY_REJECTION_REASON,
} from "../../../domain/helperProfile";
import type { EditorPosition } from "../../../store/profileDraftSlice";
import { OfflineNotice } from "../../common/OfflineNotice";
import { RejectionNotice } from "../RejectionNotice";
import { CaptureView } from "./CaptureView";
import { ConsentField } from "./ConsentField";
import { DocumentStep } from "./DocumentStep";
import { QuestionStep } from "./QuestionStep";
import { SectionProgress } from "./SectionProgress";
import { SummaryStep } from "./SummaryStep";
import { UploadFooter } from "./UploadFooter";
import { useBackHandler } from "./useBackHandler";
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

export function ProfileEditor(props: { profile: OwnProfile; initialStep?: EditorStep }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { mediaCapture } = useAdapters();
  // Frozen at mount, so that a submission does not change the labels while the editor closes.
  const [profile] = useState(props.profile);
  const { form, position, setPosition } = useProfileForm(profile, props.initialStep);
  const uploads = useMediaUploads(form);
  const { submitForm, discardDraft, reviewConfirmation } = useProfileSubmission(form, openStep);
  const [captureKind, setCaptureKind] = useState<MediaKind | null>(null);
  const { step, isRevising } = position;
  const previousStep = getPreviousStep(position);

  // An open `CaptureView` has its own handler.
  useBackHandler(captureKind === null && previousStep !== null, goBack);

  function openStep(nextStep: EditorStep) {
    setPosition({ step: nextStep, isRevising: isRevising || nextStep === "summary" });
  }

  function goBack() {
    if (previousStep) openStep(previousStep);
    else navigation.goBack();
  }

  async function completeStep() {
    if (step === "summary" || !(await form.trigger(step, { shouldFocus: true }))) return;
    openStep(getNextStep(step, isRevising));
  }

  async function takePhoto() {
    if ((await mediaCapture.getPermission("photo")) !== "granted") return setCaptureKind("photo");
    await uploads.photo.uploadFromSystemCamera();
  }

  if (captureKind) {
    return (
      <CaptureView
        kind={captureKind}
        upload={uploads[captureKind]}
        onClose={() => setCaptureKind(null)}
      />
    );
  }

  const mediaProps =
    step === "video"
      ? { form, upload: uploads.video, onCapture: () => setCaptureKind("video") }
      : { form, upload: uploads.photo, onCapture: takePhoto };

  function renderStep() {
    if (step === "video") return <VideoStep {...mediaProps} />;
    if (step === "document") return <DocumentStep {...mediaProps} />;
    if (step !== "summary") return <QuestionStep form={form} step={step} onSubmit={completeStep} />;
    const onDiscard = profile.submission ? discardDraft : undefined;
    return <SummaryStep form={form} onOpenStep={openStep} onDiscard={onDiscard} />;
  }

  function renderFooter() {
    if (step === "summary") {
      const isAwaitingSubmission = ["draft", "rejected"].includes(profile.verifyStatus);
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
    if (step !== "video" && step !== "document") return button;
    return (
      <UploadFooter key={step} {...mediaProps}>
        {button}
      </UploadFooter>
    );
  }

  const isProgressShown = !isRevising && step !== "summary";
  const isStepRejected =
    profile.rejectionReason !== null && STEP_BY_REJECTION_REASON[profile.rejectionReason] === step;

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
      </Header>
      <OfflineNotice message={t("editor.offline")} />
      <ScrollBody key={step}>
        {isProgressShown && <SectionProgress step={step} />}
        <Column gap="xs">
          <Text role="heading" variant="h1">
            {t(`editorSteps.${step}.title`)}
          </Text>
          <Text color="textMuted">{t(`editorSteps.${step}.hint`)}</Text>
        </Column>
        {isStepRejected && <RejectionNotice profile={profile} isReasonShown />}
        {renderStep()}
      </ScrollBody>
      <ConfirmActionSheet
        {...reviewConfirmation}
        title={t("editor.reviewAgainTitle")}
        message={t("editor.reviewAgainMessage")}
        confirmLabel={t("editor.submit")}
      />
    </Screen>
  );
}
