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
import type { Hire } from "../../domain/hires";
import { useMe } from "../../store/hooks";
import { spacing } from "../../theme/spacing";
import { useTheme } from "../../theme/useTheme";
import { TranslateControl } from "../common/TranslateControl";
import { useDialNumber } from "../safety/useDialNumber";
import { formatChildAge, getEntryName, TOPIC_TILES } from "./guideLabels";

interface EntryCardProps {
  hire: Hire;
  entry: GuideEntry;
  /** The edit or delete button. */
  action: ReactNode;
}

export function ChildCard({ hire, entry: child, action }: EntryCardProps) {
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
      <EntryText hire={hire} entry={child} field="text" />
    </Card>
  );
}

export function NoteCard({ hire, entry: note, action }: EntryCardProps) {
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
      <EntryText hire={hire} entry={note} field="text" />
    </Card>
  );
}

export function AllergyCard({ hire, entries }: { hire: Hire; entries: GuideEntry[] }) {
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
          <EntryText hire={hire} entry={child} field="allergies" />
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
  hire: Hire;
  entry: GuideEntry;
  field: "allergies" | "text";
}

/** The family's own words, and for the helper their translation below. */
export function EntryText({ hire, entry, field }: EntryTextProps) {
  const { role, chatLang } = useMe();
  if (entry[field] === "") return null;
  return (
    <Column gap="xs">
      <Text selectable>{entry[field]}</Text>
      {role === "helper" && (
        <TranslateControl
          sourceType={`guide_${field}`}
          sourceId={entry.id}
          text={entry[field]}
          translations={entry[`${field}Translations`]}
          isAutomatic={chatLang !== hire.otherUser.chatLang}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  contact: { paddingVertical: spacing.md },
  contactTitle: { rowGap: 0 },
});
