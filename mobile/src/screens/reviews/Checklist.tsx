import { type Control, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Button } from "../../components/Button";
import { toggleValue } from "../../components/Chip";
import { DateTimeField } from "../../components/DateTimeField";
import { ChoiceRow, ListGroup, SwitchRow } from "../../components/List";
import { Column, Row } from "../../components/Stack";
import { Text } from "../../components/Text";
import { getBangkokToday } from "../../domain/dates";
import { APPROVAL_CHECKS, type ApprovalValues } from "../../domain/profileReview";

interface Props {
  control: Control<ApprovalValues>;
  /** Undefined if the profile already waits for its background check. */
  onDefer: (() => Promise<unknown>) | undefined;
}

/** What the admin records in order to approve. */
export function Checklist({ control, onDefer }: Props) {
  const { t } = useTranslation();
  const checks = useController({ control, name: "checks" });
  const backgroundDate = useController({ control, name: "backgroundCheckedOn" });
  const permitDate = useController({ control, name: "workPermitExpiresOn" });
  const completedChecks = checks.field.value;
  const isBackgroundClear = completedChecks.includes("isBackgroundClear");

  return (
    <Column gap="md">
      <Row style={{ justifyContent: "space-between" }}>
        <Text role="heading" variant="h3">
          {t("review.checklist")}
        </Text>
        <Text variant="caption" color={checks.fieldState.invalid ? "danger" : "textMuted"}>
          {t("editor.progress", { step: completedChecks.length, total: APPROVAL_CHECKS.length })}
        </Text>
      </Row>
      <ListGroup>
        {APPROVAL_CHECKS.map((check) => (
          <ChoiceRow
            key={check}
            isMultiple
            label={t(`review.checks.${check}`)}
            isSelected={completedChecks.includes(check)}
            onPress={() => checks.field.onChange(toggleValue(completedChecks, check))}
          />
        ))}
        <SwitchRow
          label={t("review.hasPermit")}
          value={permitDate.field.value !== null}
          onChange={(hasPermit) => permitDate.field.onChange(hasPermit ? getBangkokToday() : null)}
        />
      </ListGroup>
      {permitDate.field.value !== null && (
        <DateTimeField
          mode="date"
          label={t("review.permitDate")}
          minimumDate={getBangkokToday()}
          value={permitDate.field.value}
          error={permitDate.fieldState.error?.message}
          onChange={permitDate.field.onChange}
        />
      )}
      {isBackgroundClear && (
        <DateTimeField
          mode="date"
          label={t("review.backgroundDate")}
          value={backgroundDate.field.value}
          error={backgroundDate.fieldState.error?.message}
          onChange={backgroundDate.field.onChange}
        />
      )}
      {!isBackgroundClear && onDefer && (
        <Button
          variant="tonal"
          icon="hourglass-outline"
          label={t("review.defer")}
          onPress={onDefer}
        />
      )}
    </Column>
  );
}
