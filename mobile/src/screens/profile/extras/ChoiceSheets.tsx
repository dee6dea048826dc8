/** The sections whose values are chosen from lists, and so need no validation. */
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { Language } from "../../../api/types";
import { Chip, ChipGroup } from "../../../components/Chip";
import { DistrictField } from "../../../components/DistrictField";
import { Field } from "../../../components/Field";
import { Row } from "../../../components/Stack";
import { CHILD_AGES, LANGUAGE_LEVELS, PETS } from "../../../domain/profileExtras";
import { ExtrasSheet, type SectionSheetProps } from "./ExtrasSheet";

export function LanguageLevelsSheet({ extras, languages, onClose }: SectionSheetProps) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { languageLevels: extras.languageLevels } });
  const { field: levels } = useController({ control: form.control, name: "languageLevels" });

  function toggleLevel(language: Language, level: (typeof LANGUAGE_LEVELS)[number]) {
    const { [language]: currentLevel, ...otherLevels } = levels.value;
    levels.onChange(currentLevel === level ? otherLevels : { ...otherLevels, [language]: level });
  }

  return (
    <ExtrasSheet section="languageLevels" form={form} onClose={onClose}>
      {languages.map((language) => (
        <Field key={language} label={t(`languages.${language}`)}>
          <Row isWrapping>
            {LANGUAGE_LEVELS.map((level) => (
              <Chip
                key={level}
                label={t(`extras.levels.${level}`)}
                isSelected={levels.value[language] === level}
                onPress={() => toggleLevel(language, level)}
              />
            ))}
          </Row>
        </Field>
      ))}
    </ExtrasSheet>
  );
}

export function HouseholdSheet({ extras, onClose }: SectionSheetProps) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { childAges: extras.childAges, pets: extras.pets } });
  const { field: childAges } = useController({ control: form.control, name: "childAges" });
  const { field: pets } = useController({ control: form.control, name: "pets" });
  return (
    <ExtrasSheet section="household" form={form} onClose={onClose}>
      <Field label={t("extras.childAges")}>
        <ChipGroup
          options={CHILD_AGES.map((value) => ({ value, label: t(`extras.ages.${value}`) }))}
          values={childAges.value}
          onChange={childAges.onChange}
        />
      </Field>
      <Field label={t("extras.pets")}>
        <ChipGroup
          options={PETS.map((value) => ({ value, label: t(`extras.fineWith.${value}`) }))}
          values={pets.value}
          onChange={pets.onChange}
        />
      </Field>
    </ExtrasSheet>
  );
}

export function TravelDistrictsSheet({ extras, onClose }: SectionSheetProps) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { travelDistricts: extras.travelDistricts } });
  const { field } = useController({ control: form.control, name: "travelDistricts" });
  return (
    <ExtrasSheet section="travelDistricts" form={form} onClose={onClose}>
      <DistrictField
        isMultiple
        label={t("extras.travel")}
        placeholder={t("districts.choose")}
        values={field.value}
        onChange={field.onChange}
      />
    </ExtrasSheet>
  );
}
