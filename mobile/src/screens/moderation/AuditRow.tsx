import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { Schemas } from "../../api/types";
import { EmailAddress } from "../../components/EmailAddress";
import { IconTile } from "../../components/IconTile";
import { Column, Row } from "../../components/Stack";
import { Text } from "../../components/Text";
import { formatDateTime } from "../../i18n/dates";
import { getUserName } from "../../i18n/labels";
import { spacing } from "../../theme/spacing";
import { AUDIT_TILES } from "./auditEntries";

interface Props {
  entry: Schemas["AuditEntryResponse"];
  isTargetShown?: boolean;
}

export function AuditRow({ entry, isTargetShown }: Props) {
  const { t } = useTranslation();
  const { action, reason, target, adminEmail } = entry;
  const facts = [
    isTargetShown && getUserName(t, target),
    reason && t(`safety.reasons.${reason}`),
    formatDateTime(t, entry.createdAt),
  ];
  return (
    <Row gap="md" testID="audit-entry" style={styles.row}>
      <IconTile {...AUDIT_TILES[action]} />
      <Column isFlexible>
        <Text variant="bodyStrong">{t(`audit.actions.${action}`)}</Text>
        <Text variant="caption">{facts.filter(Boolean).join(" · ")}</Text>
        {adminEmail ? (
          <EmailAddress email={adminEmail} variant="footnote" />
        ) : (
          <Text variant="footnote" color="textMuted">
            {t(entry.isAutomatic ? "audit.automatic" : "common.deletedUser")}
          </Text>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.sm } });
