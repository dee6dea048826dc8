import { useTranslation } from "react-i18next";

import { ListGroup, ListRow } from "../../components/List";
import type { Submission } from "../../domain/helperProfile";
import { FIELD_ICONS, useFieldFormatter } from "../common/profileFields";

const DETAIL_FIELDS = [
  "roleType",
  "district",
  "experienceYears",
  "skills",
  "languages",
  "salaryThb",
  "liveIn",
] as const;

export function SubmissionDetails({ submission }: { submission: Submission }) {
  const { t } = useTranslation();
  const formatField = useFieldFormatter();
  return (
    <ListGroup title={t("review.details")}>
      {DETAIL_FIELDS.map((field) => (
        <ListRow
          key={field}
          icon={FIELD_ICONS[field]}
          label={t(`editorSteps.${field}.label`)}
          description={formatField(field, submission[field])}
        />
      ))}
    </ListGroup>
  );
}
