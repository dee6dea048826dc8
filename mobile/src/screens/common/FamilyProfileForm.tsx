import { zodResolver } from "@hookform/resolvers/zod";
import { Controller, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { meApi } from "../../api/me";
import { Button } from "../../components/Button";
import { DistrictField } from "../../components/DistrictField";
import { ErrorNotice } from "../../components/Notice";
import { FormTextField } from "../../components/TextField";
import { familyProfileSchema } from "../../domain/account";
import { useMe } from "../../store/hooks";

const NOTE_MIN_HEIGHT = 136;

type FamilyProfileForm = ReturnType<typeof useFamilyProfileForm>;

export function useFamilyProfileForm() {
  const { family } = useMe();
  const [updateFamilyProfile, { error, isSuccess }] = meApi.useUpdateFamilyProfileMutation();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(familyProfileSchema),
    defaultValues: {
      displayName: family?.displayName ?? "",
      district: family?.district ?? "",
      householdNote: family?.householdNote ?? "",
    },
  });
  const submitForm = handleSubmit((values) => updateFamilyProfile(values));
  return { control, submitForm, error, isSaved: isSuccess, isDirty: formState.isDirty };
}

export function FamilyProfileFields({ form }: { form: FamilyProfileForm }) {
  const { t } = useTranslation();
  return (
    <>
      <FormTextField
        control={form.control}
        name="displayName"
        label={t("familyProfile.name")}
        hint={t("familyProfile.nameHint")}
        icon="person-outline"
        autoComplete="given-name"
        autoCapitalize="words"
      />
      <Controller
        control={form.control}
        name="district"
        render={({ field, fieldState }) => (
          <DistrictField
            label={t("common.district")}
            hint={t("familyProfile.districtHint")}
            error={fieldState.error?.message}
            values={field.value ? [field.value] : []}
            onChange={([district]) => field.onChange(district)}
          />
        )}
      />
      <FormTextField
        control={form.control}
        name="householdNote"
        label={t("familyProfile.note")}
        placeholder={t("familyProfile.noteExample")}
        multiline
        style={{ minHeight: NOTE_MIN_HEIGHT }}
      />
    </>
  );
}

/** The save button, with a failure beside it, where the keyboard cannot cover it. */
export function FamilyProfileFooter({ form, label }: { form: FamilyProfileForm; label: string }) {
  return (
    <>
      <ErrorNotice error={form.error} />
      <Button size="large" label={label} onPress={form.submitForm} />
    </>
  );
}
