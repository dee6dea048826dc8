import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Avatar } from "../../components/Avatar";
import { Card } from "../../components/Card";
import { Icon } from "../../components/Icon";
import { IconButton } from "../../components/IconButton";
import { IconTile } from "../../components/IconTile";
import { Column, Row } from "../../components/Stack";
import { Text } from "../../components/Text";
import { type GuideEntry, removePhoneSeparators } from "../../domain/guides";
import { useMe } from "../../store/hooks";
import { spacing } from "../../theme/spacing";
import { useTheme } from "../../theme/useTheme";
import { AutoTranslatedText } from "../common/AutoTranslatedText";
import { useDialNumber } from "../safety/useDialNumber";
import { formatChildAge, getEntryName, TOPIC_TILES } from "./guideLabels";

interface EntryCardProps {
  entry: GuideEntry;
  /** The edit or delete button. */
  action: ReactNode;
}

export function ChildCard({ entry: child, action }: EntryCardProps) {
  const { t } = useTranslation();
  return (
    <Card>
      <Row gap="md">
        <Avatar user={{ displayName: child.name }} size={44} />
        <Column isFlexible>
          <Text variant="bodyStrong">{child.name}</Text>
          <Text variant="caption" color="textMuted">
            {formatChildAge(t, child)}
          </Text>
        </Column>
        {action}
      </Row>
      <EntryText entry={child} field="text" />
    </Card>
  );
}

export function NoteCard({ entry: note, action }: EntryCardProps) {
  const { t } = useTranslation();
  return (
    <Card>
      <Row gap="md">
        <IconTile {...TOPIC_TILES[note.topic ?? "other"]} />
        <Column isFlexible>
          <Text variant="bodyStrong">{getEntryName(t, note)}</Text>
        </Column>
        {action}
      </Row>
      <EntryText entry={note} field="text" />
    </Card>
  );
}

export function AllergyCard({ entries }: { entries: GuideEntry[] }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Card style={{ backgroundColor: colors.dangerMuted, borderColor: colors.danger }}>
      <Row>
        <Icon name="warning" color="danger" />
        <Text role="heading" variant="h3" color="danger">
          {t("guide.child.allergies")}
        </Text>
      </Row>
      {entries.map((child) => (
        <Column key={child.id}>
          <Text variant="bodyStrong">{child.name}</Text>
          <EntryText entry={child} field="allergies" />
        </Column>
      ))}
    </Card>
  );
}

interface ContactRowProps {
  name: string;
  phoneNumber: string;
  /** Replaces the call button. */
  action?: ReactNode;
  children?: ReactNode;
}

export function ContactRow({ name, phoneNumber, action, children }: ContactRowProps) {
  const { t } = useTranslation();
  const dialNumber = useDialNumber();
  return (
    <Row gap="md" style={styles.contact}>
      <Column isFlexible>
        <Row isWrapping style={styles.contactTitle}>
          <Text variant="bodyStrong">{name}</Text>
          <Text selectable color="textMuted">
            {phoneNumber}
          </Text>
        </Row>
        {children}
      </Column>
      {action ?? (
        <IconButton
          variant="primary"
          icon="call"
          label={t("guide.contact.call", { name })}
          onPress={() => dialNumber(removePhoneSeparators(phoneNumber))}
        />
      )}
    </Row>
  );
}

interface EntryTextProps {
  entry: GuideEntry;
  field: "allergies" | "text";
}

export function EntryText({ entry, field }: EntryTextProps) {
  const { role } = useMe();
  if (entry[field] === "") return null;
  return (
    <AutoTranslatedText
      source={`guide_${field}`}
      id={entry.id}
      text={entry[field]}
      translations={entry[`${field}Translations`]}
      isOwnText={role === "family"}
      isInitiallyExpanded={field === "allergies"}
    />
  );
}

const styles = StyleSheet.create({
  contact: { paddingVertical: spacing.md },
  contactTitle: { rowGap: 0 },
});
