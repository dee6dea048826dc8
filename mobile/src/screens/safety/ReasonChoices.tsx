import { useTranslation } from "react-i18next";

import { ChoiceRow, ListGroup } from "../../components/List";
import { Column } from "../../components/Stack";
import { REPORT_REASONS, type ReportReason } from "../../domain/reports";
import { REASON_ICONS } from "./reasonIcons";

interface Props {
  value: ReportReason | undefined;
  onChange: (reason: ReportReason) => void;
}

export function ReasonChoices({ value, onChange }: Props) {
  const { t } = useTranslation();
  return (
    <Column role="radiogroup" aria-label={t("report.reason")}>
      <ListGroup>
        {REPORT_REASONS.map((reason) => (
          <ChoiceRow
            key={reason}
            icon={REASON_ICONS[reason]}
            label={t(`safety.reasons.${reason}`)}
            isSelected={value === reason}
            onPress={() => onChange(reason)}
          />
        ))}
      </ListGroup>
    </Column>
  );
}
