/** The fields that the profile editor and the feed's filters share. */
import { useTranslation } from "react-i18next";

import type { Language } from "../../api/types";
import { ChipGroup } from "../../components/Chip";
import { Field, type FieldProps } from "../../components/Field";
import { SKILL_ICONS, SKILLS } from "../../components/skills";
import { LANGUAGES } from "../../domain/languages";

interface Props<Value> extends FieldProps {
  values: Value[];
  onChange: (values: Value[]) => void;
}

export function SkillsField({ values, onChange, ...fieldProps }: Props<(typeof SKILLS)[number]>) {
  const { t } = useTranslation();
  const options = SKILLS.map((skill) => ({
    value: skill,
    label: t(`skills.${skill}`),
    ...SKILL_ICONS[skill],
  }));
  return (
    <Field {...fieldProps}>
      <ChipGroup options={options} values={values} onChange={onChange} />
    </Field>
  );
}

export function LanguagesField({ values, onChange, ...fieldProps }: Props<Language>) {
  const { t } = useTranslation();
  const options = LANGUAGES.map((code) => ({ value: code, label: t(`languages.${code}`) }));
  return (
    <Field {...fieldProps}>
      <ChipGroup options={options} values={values} onChange={onChange} />
    </Field>
  );
}
