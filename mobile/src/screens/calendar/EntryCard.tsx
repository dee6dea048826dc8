import type { TFunction } from "i18next";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Badge } from "../../components/Badge";
import { Card } from "../../components/Card";
import { IconTile } from "../../components/IconTile";
import { Column, Row } from "../../components/Stack";
import { Text } from "../../components/Text";
import { type EntryDetail, isAwaitingAnswer } from "../../domain/calendars";
import { formatEntryDates, formatEntryQuantity, formatEntryTitle } from "../../i18n/hireEntries";
import { getUserName } from "../../i18n/labels";
import { spacing } from "../../theme/spacing";
import { useTheme } from "../../theme/useTheme";
import { CostLines } from "./CostLines";
import { EntryActions } from "./EntryActions";
import { ENTRY_STYLES } from "./entryStyles";
import { useWritableHire } from "./useCalendar";

/** An accepted or requested entry, with its cost and what the user may do with it. */
export function EntryCard({ entry }: { entry: EntryDetail }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const hire = useWritableHire(entry.hireId);
  const otherName = hire && getUserName(t, hire.otherUser);
  const isRequest = entry.status === "pending" || entry.cancellationRequesterId !== null;
  const quantity = formatEntryQuantity(t, entry);

  return (
    <Card testID="entry-card" style={[styles.card, isRequest && { borderColor: colors.accent }]}>
      <Row gap="md">
        <IconTile {...ENTRY_STYLES[entry.kind]} />
        <Column isFlexible>
          <Text role="heading" variant="bodyStrong">
            {formatEntryTitle(t, entry)}
          </Text>
          <Text variant="caption" color="textMuted">
            {formatEntryDates(t, entry)}
          </Text>
        </Column>
        {quantity && <Text variant="bodyStrong">{quantity}</Text>}
      </Row>
      {isRequest && (
        <Row>
          <Badge icon="hourglass-outline" label={describeRequest(t, entry, otherName)} />
        </Row>
      )}
      {entry.cost && <CostLines entry={entry} cost={entry.cost} />}
      {otherName !== undefined && <EntryActions entry={entry} otherName={otherName} />}
    </Card>
  );
}

function describeRequest(t: TFunction, entry: EntryDetail, name: string | undefined): string {
  if (name === undefined) return t("entry.request.unanswered");
  const subject = entry.status === "pending" ? "entry" : "cancellation";
  const direction = isAwaitingAnswer(entry) ? "Received" : "Sent";
  return t(`entry.request.${subject}${direction}`, { name });
}

const styles = StyleSheet.create({ card: { gap: spacing.sm, padding: spacing.md } });
