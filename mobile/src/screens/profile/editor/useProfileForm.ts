import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect, useState } from "react";
import { useForm, type UseFormReturn } from "react-hook-form";

import type { OwnProfile } from "../../../api/helperProfile";
import type { Language } from "../../../api/types";
import {
  CLEARED_VALUES_BY_REJECTION_REASON,
  createEmptyValues,
  createSubmittedValues,
  type DraftMedia,
  type EditorStep,
  profileSchema,
  type ProfileValues,
  UPLOAD_STEPS,
  type ValidProfile,
} from "../../../domain/helperProfile";
import { mergeDraft } from "../../../domain/profileDraft";
import { useAppDispatch, useAppStore, useMe } from "../../../store/hooks";
import {
  isDraftUsable,
  profileDraftChanged,
  type EditorPosition,
  type ProfileDraft,
} from "../../../store/profileDraftSlice";

export type ProfileForm = UseFormReturn<ProfileValues, unknown, ValidProfile>;

function createBaseDraft(
  { submission, rejectionReason }: OwnProfile,
  language: Language,
): ProfileDraft {
  return submission
    ? {
        submissionNumber: submission.submissionNumber,
        values: {
          ...createSubmittedValues(submission),
          ...(rejectionReason && CLEARED_VALUES_BY_REJECTION_REASON[rejectionReason]),
        },
        position: { step: "summary", isRevising: true },
      }
    : {
        submissionNumber: 0,
        values: createEmptyValues(language),
        position: { step: "displayName", isRevising: false },
      };
}

/** The system may have purged the local copy of an uploaded file since the draft was saved. */
function dropLocalCopy(media: DraftMedia | null | undefined): DraftMedia | null {
  return media?.isUploaded ? { ...media, localUri: null } : (media ?? null);
}

function restoreDraft(baseDraft: ProfileDraft, savedDraft: ProfileDraft | null) {
  if (!isDraftUsable(savedDraft, baseDraft.submissionNumber))
    return { ...baseDraft, conflicts: [] };
  const { values, conflicts } = mergeDraft(savedDraft, baseDraft.values);
  for (const step of UPLOAD_STEPS) values[step] = dropLocalCopy(values[step]);
  // Before the first submission, no saved value exists that the draft could replace.
  if (baseDraft.submissionNumber === 0)
    return { values, conflicts: [], position: savedDraft.position };
  const isResumable = savedDraft.position.isRevising && conflicts.length === 0;
  return { values, conflicts, position: (isResumable ? savedDraft : baseDraft).position };
}

/** The editor's form and current step, restored from the saved draft and saved on each change. */
export function useProfileForm(profile: OwnProfile, initialStep?: EditorStep) {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const { chatLang } = useMe();
  const [baseDraft] = useState(() => createBaseDraft(profile, chatLang));
  const [draft] = useState(() => restoreDraft(baseDraft, store.getState().profileDraft));
  const [position, setPosition] = useState<EditorPosition>(
    initialStep ? { step: initialStep, isRevising: true } : draft.position,
  );
  const form: ProfileForm = useForm({
    resolver: zodResolver(profileSchema),
    defaultValues: draft.values,
  });
  const { subscribe, getValues, clearErrors } = form;

  useEffect(() => {
    function saveDraft() {
      const serializedValues = JSON.stringify(getValues());
      // The store freezes what it receives, and the form mutates its own values.
      const values: ProfileValues = JSON.parse(serializedValues);
      const hasChanges = serializedValues !== JSON.stringify(baseDraft.values);
      // The position tells a photo that Android recovers after killing the app from an ID photo.
      const isKept = hasChanges || position.step === "workPermit";
      const changedDraft = { ...baseDraft, values, baseValues: baseDraft.values, position };
      dispatch(profileDraftChanged(isKept ? changedDraft : null));
    }

    saveDraft();
    return subscribe({
      formState: { values: true },
      callback: ({ name }) => {
        saveDraft();
        // Steps are validated one by one, after which the form does not revalidate by itself.
        if (name) clearErrors(name as keyof ProfileValues);
      },
    });
  }, [baseDraft, position, clearErrors, dispatch, getValues, subscribe]);

  return { form, position, setPosition, conflicts: draft.conflicts, savedValues: baseDraft.values };
}
