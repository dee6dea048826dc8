import { useTranslation } from "react-i18next";

import { ChipGroup } from "../../components/Chip";
import { DateTimeField } from "../../components/DateTimeField";
import { Field } from "../../components/Field";
import { SegmentedControl } from "../../components/SegmentedControl";
import { getBangkokToday } from "../../domain/dates";
import type { FamilyNeeds } from "../../domain/jobPosts";
import { ChildAgesField } from "./ChildAgesField";
import { LiveInField } from "./JobFields";

const PETS = ["dog", "cat", "other"] as const;

interface Props {
  needs: FamilyNeeds;
  onChange: (needs: FamilyNeeds) => void;
}

/** The questions that onboarding and the post form share. */
export function NeedsFields({ needs, onChange }: Props) {
  const { t } = useTranslation();
  const updateNeeds = (changes: Partial<FamilyNeeds>) => onChange({ ...needs, ...changes });
  return (
    <>
      <Field label={t("jobs.role")}>
        <SegmentedControl
          options={[
            { value: "nanny", label: t("roleTypes.nanny") },
            { value: "maid", label: t("roleTypes.maid") },
            { value: "both", label: t("jobs.bothRoles") },
          ]}
          value={needs.roleType}
          onChange={(roleType) => updateNeeds({ roleType })}
        />
      </Field>
      <LiveInField value={needs.liveIn} onChange={(liveIn) => updateNeeds({ liveIn })} />
      <ChildAgesField ages={needs.childAges} onChange={(childAges) => updateNeeds({ childAges })} />
      <Field label={t("jobs.petsAtHome")}>
        <ChipGroup
          options={PETS.map((value) => ({ value, label: t(`jobs.pets.${value}`) }))}
          values={needs.pets}
          onChange={(pets) => updateNeeds({ pets })}
        />
      </Field>
      <DateTimeField
        mode="date"
        label={t("jobs.startDate")}
        minimumDate={getBangkokToday()}
        value={needs.startDate}
        onChange={(startDate) => updateNeeds({ startDate })}
      />
    </>
  );
}
