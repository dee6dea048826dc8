import { useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { DistrictField } from "../../../components/DistrictField";
import { Field } from "../../../components/Field";
import { IconTile } from "../../../components/IconTile";
import { ChoiceRow, ListGroup } from "../../../components/List";
import { Notice } from "../../../components/Notice";
import { ROLE_TYPE_ICONS } from "../../../components/roleTypes";
import { FormTextField } from "../../../components/TextField";
import {
  birthYearField,
  computeAge,
  type FieldStep,
  type UploadStep,
} from "../../../domain/helperProfile";
import { LanguagesField, SkillsField } from "../../common/ProfileChipFields";
import { useSalaryHint } from "../../jobs/useSalaryHint";
import type { ProfileForm } from "./useProfileForm";

const ROLE_TYPE_OPTIONS = [
  { value: "nanny", ...ROLE_TYPE_ICONS.nanny },
  { value: "maid", ...ROLE_TYPE_ICONS.maid },
  { value: "both", ...ROLE_TYPE_ICONS.both },
] as const;

const LIVE_IN_OPTIONS = [
  { value: "yes", icon: "bed", tone: "purple" },
  { value: "no", icon: "bus", tone: "blue" },
  { value: "either", icon: "swap-horizontal", tone: "olive" },
] as const;

interface Props {
  form: ProfileForm;
  step: Exclude<FieldStep, UploadStep>;
  onSubmit: () => unknown;
}

/** The control that answers one of the editor's questions. */
export function QuestionStep({ form, step, onSubmit }: Props) {
  const { t } = useTranslation();
  const salaryHint = useSalaryHint();
  const { control } = form;
  const values = useWatch({ control });
  const { field, fieldState } = useController({ control, name: step });
  const label = t(`editorSteps.${step}.label`);
  const fieldProps = { label, error: fieldState.error?.message };
  const textProps = {
    control,
    name: step,
    label,
    autoFocus: true,
    returnKeyType: "next",
    submitBehavior: "submit",
    onSubmitEditing: onSubmit,
  } as const;

  function renderChoices<
    Option extends (typeof ROLE_TYPE_OPTIONS | typeof LIVE_IN_OPTIONS)[number],
  >(options: readonly Option[], getLabel: (value: Option["value"]) => string) {
    return (
      <Field {...fieldProps}>
        <ListGroup>
          {options.map(({ value, icon, tone }) => (
            <ChoiceRow
              key={value}
              label={getLabel(value)}
              leading={<IconTile icon={icon} tone={tone} size={48} />}
              isSelected={field.value === value}
              onPress={() => field.onChange(value)}
            />
          ))}
        </ListGroup>
      </Field>
    );
  }

  switch (step) {
    case "displayName":
      return <FormTextField {...textProps} icon="person-outline" autoCapitalize="words" />;
    case "birthYear": {
      const birthYear = birthYearField.safeParse(values.birthYear).data;
      return (
        <>
          <FormTextField {...textProps} icon="calendar-outline" inputMode="numeric" />
          {birthYear !== undefined && (
            <Notice
              tone="success"
              icon="checkmark-circle"
              message={t("editor.ageResult", { age: computeAge(birthYear) })}
            />
          )}
        </>
      );
    }
    case "district":
      return (
        <DistrictField
          {...fieldProps}
          values={values.district ? [values.district] : []}
          onChange={([district]) => field.onChange(district)}
        />
      );
    case "roleType":
      return renderChoices(ROLE_TYPE_OPTIONS, (value) => t(`roleTypes.${value}`));
    case "experienceYears":
      return <FormTextField {...textProps} icon="ribbon-outline" inputMode="numeric" />;
    case "skills":
      return <SkillsField {...fieldProps} values={values.skills ?? []} onChange={field.onChange} />;
    case "languages":
      return (
        <LanguagesField {...fieldProps} values={values.languages ?? []} onChange={field.onChange} />
      );
    case "salaryThb":
      return <FormTextField {...textProps} prefix="฿" hint={salaryHint} inputMode="numeric" />;
    case "liveIn":
      return renderChoices(LIVE_IN_OPTIONS, (value) => t(`liveIn.${value}`));
  }
}
