import type { TFunction } from "i18next";

import { SKILLS } from "../../../components/skills";
import type { EditorStep } from "../../../domain/helperProfile";
import { VIDEO_PROMPTS } from "./videoPrompts";

/** Lists what is read aloud for `step`: its question, its hint, and its choices or advice. */
export function listStepSentences(t: TFunction, step: EditorStep): string[] {
  const details: Partial<Record<EditorStep, string[]>> = {
    roleType: [t("roleTypes.nanny"), t("roleTypes.maid"), t("roleTypes.both")],
    skills: SKILLS.map((skill) => t(`skills.${skill}`)),
    liveIn: [t("liveIn.yes"), t("liveIn.no"), t("liveIn.either")],
    video: [
      t("recorder.exampleTitle"),
      ...VIDEO_PROMPTS.map((prompt) => t(`recorder.examples.${prompt}`)),
      t("capture.tipPrivacy"),
    ],
    document: [t("capture.tipDaylight"), t("capture.tipCorners"), t("capture.idPrivacy")],
  };
  return [t(`editorSteps.${step}.title`), t(`editorSteps.${step}.hint`), ...(details[step] ?? [])];
}
