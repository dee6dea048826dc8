import { zodResolver } from "@hookform/resolvers/zod";
import { Controller, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { toApiError } from "../../adapters/apiErrors";
import { meApi } from "../../api/me";
import { Button } from "../../components/Button";
import { DistrictField } from "../../components/DistrictField";
import { ErrorNotice } from "../../components/Notice";
import { FormTextField } from "../../components/TextField";
import { familyProfileSchema } from "../../domain/account";
import { useMe } from "../../store/hooks";

const NOTE_MIN_HEIGHT = 136;
const NAME_ERROR_CODES = ["name_reserved", "name_has_contact_details"];

type FamilyProfileForm = ReturnType<typeof useFamilyProfileForm>;

function findNameErrorCode(error: unknown): string | undefined {
  return NAME_ERROR_CODES.find((code) => code === toApiError(error)?.code);
}

export function useFamilyProfileForm() {
  const { family } = useMe();
  const [updateFamilyProfile, { error, isSuccess }] = meApi.useUpdateFamilyProfileMutation();
  const { control, handleSubmit, formState, setError } = useForm({
    resolver: zodResolver(familyProfileSchema),
    defaultValues: {
      displayName: family?.displayName ?? "",
      district: family?.district ?? "",
      householdNote: family?.householdNote ?? "",
    },
  });
  const submitForm = handleSubmit(async (values) => {
    const errorCode = findNameErrorCode((await updateFamilyProfile(values)).error);
    if (!errorCode) return;
    setError("displayName", { message: `errors.${errorCode}` }, { shouldFocus: true });
  });
  const formError = findNameErrorCode(error) ? undefined : error;
  return { control, submitForm, error: formError, isSaved: isSuccess, isDirty: formState.isDirty };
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
