import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { JobBoardFilters } from "../../api/types";
import { Chip } from "../../components/Chip";
import { DistrictField } from "../../components/DistrictField";
import { Field } from "../../components/Field";
import { Row } from "../../components/Stack";
import { NO_BOARD_FILTERS } from "../../domain/jobPosts";
import { formatBaht } from "../../domain/numbers";
import { FilterSheet } from "../common/FilterSheet";
import { MatchAlertSwitch } from "../common/MatchAlertSwitch";
import { LiveInField, TasksField } from "./JobFields";

const SALARY_STEPS_THB = [12_000, 15_000, 18_000, 20_000, 25_000];

interface Props {
  filters: JobBoardFilters;
  onApply: (filters: JobBoardFilters) => void;
  onClose: () => void;
}

export function JobBoardFilterSheet({ filters, onApply, onClose }: Props) {
  const { t } = useTranslation();
  const [draft, setDraft] = useState(filters);
  const updateDraft = (changes: Partial<JobBoardFilters>) => setDraft({ ...draft, ...changes });

  function applyFilters(appliedFilters: JobBoardFilters) {
    onApply(appliedFilters);
    onClose();
  }

  return (
    <FilterSheet
      applyLabel={t("jobs.showJobs")}
      onApply={() => applyFilters(draft)}
      onReset={() => applyFilters(NO_BOARD_FILTERS)}
      onClose={onClose}
    >
      <DistrictField
        isMultiple
        label={t("common.district")}
        values={draft.districts}
        onChange={(districts) => updateDraft({ districts })}
      />
      <TasksField value={draft.tasks} onChange={(tasks) => updateDraft({ tasks })} />
      <LiveInField value={draft.liveIn} onChange={(liveIn) => updateDraft({ liveIn })} />
      <Field label={t("jobs.salaryAtLeast")}>
        <Row isWrapping>
          {SALARY_STEPS_THB.map((salary) => (
            <Chip
              key={salary}
              label={formatBaht(salary)}
              isSelected={draft.salaryMin === salary}
              onPress={() => updateDraft({ salaryMin: draft.salaryMin === salary ? null : salary })}
            />
          ))}
        </Row>
      </Field>
      <MatchAlertSwitch jobFilters={draft} />
    </FilterSheet>
  );
}
