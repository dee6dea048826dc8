import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { Schemas } from "../../api/types";
import { EmailAddress } from "../../components/EmailAddress";
import { IconTile } from "../../components/IconTile";
import { ListGroup } from "../../components/List";
import { Column, Row } from "../../components/Stack";
import { Text } from "../../components/Text";
import { formatDate, formatDateTime } from "../../i18n/dates";
import { spacing } from "../../theme/spacing";

type Decision = Schemas["ReviewDecision"];

export function DecisionHistory({ decisions }: { decisions: Decision[] }) {
  const { t } = useTranslation();
  if (decisions.length === 0) return null;
  return (
    <ListGroup title={t("review.history")}>
      {decisions.map((decision) => (
        <DecisionRow key={decision.submissionNumber} decision={decision} />
      ))}
    </ListGroup>
  );
}

function DecisionRow({ decision }: { decision: Decision }) {
  const { t } = useTranslation();
  const { rejectionReason, note, adminEmail, backgroundCheckedOn, workPermitExpiresOn } = decision;
  const details = [
    note,
    backgroundCheckedOn && `${t("review.backgroundDate")}: ${formatDate(t, backgroundCheckedOn)}`,
    workPermitExpiresOn && `${t("review.permitDate")}: ${formatDate(t, workPermitExpiresOn)}`,
  ].filter(Boolean);
  return (
    <Row gap="md" style={styles.row}>
      <IconTile
        icon={rejectionReason ? "close" : "checkmark"}
        tone={rejectionReason ? "danger" : "success"}
        size={32}
        isRound
      />
      <Column gap="xs" isFlexible>
        <Text variant="bodyStrong">
          {t(
            rejectionReason ? `rejectionReasons.${rejectionReason}` : "verification.badge.approved",
          )}
        </Text>
        {details.length > 0 && <Text variant="caption">{details.join("\n")}</Text>}
        <Text variant="footnote" color="textMuted">
          {formatDateTime(t, decision.decidedAt)}
        </Text>
        {adminEmail !== null && <EmailAddress email={adminEmail} variant="footnote" />}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "flex-start", paddingVertical: spacing.md },
});
