import { useTranslation } from "react-i18next";

import type { Schemas } from "../../api/types";
import { ListGroup, ListRow } from "../../components/List";
import { Notice } from "../../components/Notice";
import { type FieldStep, isUploadStep, SUMMARY_STEPS } from "../../domain/helperProfile";
import { FIELD_ICONS, useFieldFormatter } from "../common/profileFields";

type Values = Schemas["ProfileValues"];

function getFieldValue(values: Values, field: FieldStep) {
  return isUploadStep(field) ? values[`${field}Id`] : values[field];
}

/** The fields in which `values` differ from those that an admin last decided on. */
export function SubmissionChanges({ previous, values }: { previous: Values; values: Values }) {
  const { t } = useTranslation();
  const formatField = useFieldFormatter();
  const changedFields = SUMMARY_STEPS.filter(
    (field) => String(getFieldValue(previous, field)) !== String(getFieldValue(values, field)),
  );

  function describeChange(field: FieldStep): string {
    if (isUploadStep(field)) {
      return t(getFieldValue(values, field) ? "review.fileNew" : "review.fileRemoved");
    }
    return `${formatField(field, previous[field])} → ${formatField(field, values[field])}`;
  }

  if (changedFields.length === 0) return <Notice message={t("review.unchanged")} />;
  return (
    <ListGroup title={t("review.changes")}>
      {changedFields.map((field) => (
        <ListRow
          key={field}
          icon={FIELD_ICONS[field]}
          label={t(`editorSteps.${field}.label`)}
          description={describeChange(field)}
        />
      ))}
    </ListGroup>
  );
}
