import { useTranslation } from "react-i18next";

import { Notice } from "../../../components/Notice";
import { type FieldStep, profileSchema, type ProfileValues } from "../../../domain/helperProfile";
import { useFieldFormatter } from "../../common/profileFields";

interface Props {
  conflicts: FieldStep[];
  savedValues: ProfileValues;
}

/** Says that the profile changed under the draft, and which saved values a save would replace. */
export function ConflictNotice({ conflicts, savedValues }: Props) {
  const { t } = useTranslation();
  const formatField = useFieldFormatter();
  const lines = conflicts.flatMap((field) => {
    const value = profileSchema.shape[field].safeParse(savedValues[field]).data;
    if (value === undefined) return [];
    const label = t(`editorSteps.${field}.label`);
    return [t("editor.conflictValue", { label, value: formatField(field, value) })];
  });
  return (
    <Notice
      icon="sync-outline"
      title={t("editor.conflictTitle")}
      message={[t("editor.conflictMessage"), ...lines].join("\n")}
    />
  );
}
