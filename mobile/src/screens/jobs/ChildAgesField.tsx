import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Chip } from "../../components/Chip";
import { Field } from "../../components/Field";
import { Sheet } from "../../components/Sheet";
import { Row } from "../../components/Stack";
import { MAX_CHILD_AGE_YEARS, MAX_CHILD_COUNT } from "../../domain/jobPosts";
import { formatChildAge } from "../../i18n/jobPosts";

const AGES = Array.from({ length: MAX_CHILD_AGE_YEARS + 1 }, (_, age) => age);

interface Props {
  /** One age in years for each child, so twins repeat a value. */
  ages: number[];
  onChange: (ages: number[]) => void;
}

export function ChildAgesField({ ages, onChange }: Props) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function addChild(age: number) {
    onChange([...ages, age].sort((first, second) => first - second));
    setIsSheetOpen(false);
  }

  return (
    <Field label={t("jobs.children")}>
      <Row isWrapping>
        {ages.map((age, index) => (
          <Chip
            key={index}
            isRemovable
            label={formatChildAge(t, age)}
            onPress={() => onChange(ages.filter((_, otherIndex) => otherIndex !== index))}
          />
        ))}
        {ages.length < MAX_CHILD_COUNT && (
          <Chip icon="add" label={t("jobs.addChild")} onPress={() => setIsSheetOpen(true)} />
        )}
      </Row>
      <Sheet isVisible={isSheetOpen} title={t("jobs.howOld")} onClose={() => setIsSheetOpen(false)}>
        <Row isWrapping>
          {AGES.map((age) => (
            <Chip key={age} label={formatChildAge(t, age)} onPress={() => addChild(age)} />
          ))}
        </Row>
      </Sheet>
    </Field>
  );
}
