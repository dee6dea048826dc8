import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { ChoiceRow } from "../../../components/List";
import { Notice } from "../../../components/Notice";
import type { ProfileForm } from "./useProfileForm";

export function ConsentField({ form }: { form: ProfileForm }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name: "bgConsent" });
  return (
    <>
      <ChoiceRow
        isMultiple
        label={t("editor.consent")}
        isSelected={field.value}
        onPress={() => field.onChange(!field.value)}
      />
      {fieldState.invalid && <Notice tone="danger" message={t("validation.consent")} />}
    </>
  );
}
