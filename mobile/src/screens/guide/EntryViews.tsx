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

const TILE_SIZE = 36;

interface RowLayoutProps {
  leading?: ReactNode;
  title: string;
  /** A short fact beside the title. */
  detail?: string;
  action: ReactNode;
  children?: ReactNode;
}

function RowLayout({ leading, title, detail, action, children }: RowLayoutProps) {
  return (
    <Row testID="guide-row" gap="md" style={styles.row}>
      {leading && <Column style={styles.leading}>{leading}</Column>}
      <Column isFlexible>
        <Row isWrapping style={styles.title}>
          <Text variant="bodyStrong">{title}</Text>
          {detail !== undefined && (
            <Text selectable variant="caption" color="textMuted">
              {detail}
            </Text>
          )}
        </Row>
        {children}
      </Column>
      {action && <Column style={styles.action}>{action}</Column>}
    </Row>
  );
}

interface EntryRowProps {
  entry: GuideEntry;
  /** The edit or delete button. */
  action: ReactNode;
}

export function ChildRow({ entry: child, action }: EntryRowProps) {
  const { t } = useTranslation();
  return (
    <RowLayout
      leading={<Avatar user={{ displayName: child.name }} size={TILE_SIZE} />}
      title={child.name}
      detail={formatChildAge(t, child)}
      action={action}
    >
      <EntryText entry={child} field="text" />
    </RowLayout>
  );
}

export function NoteRow({ entry: note, action }: EntryRowProps) {
  const { t } = useTranslation();
  return (
    <RowLayout
      leading={<IconTile {...TOPIC_TILES[note.topic ?? "other"]} size={TILE_SIZE} />}
      title={getEntryName(t, note)}
      action={action}
    >
      <EntryText entry={note} field="text" />
    </RowLayout>
  );
}

export function AllergyCard({ entries }: { entries: GuideEntry[] }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Card
      style={[
        styles.allergies,
        { backgroundColor: colors.dangerMuted, borderColor: colors.danger },
      ]}
    >
      <Row>
        <Icon name="warning" size={20} color="danger" />
        <Text role="heading" variant="bodyStrong" color="danger">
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
  const callButton = (
    <IconButton
      variant="tonal"
      icon="call"
      label={t("guide.contact.call", { name })}
      onPress={() => dialNumber(removePhoneSeparators(phoneNumber))}
    />
  );
  return (
    <RowLayout title={name} detail={phoneNumber} action={action ?? callButton}>
      {children}
    </RowLayout>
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
  row: { paddingVertical: spacing.sm },
  leading: { alignSelf: "flex-start", paddingTop: spacing.xs },
  title: { rowGap: 0 },
  action: { marginRight: -spacing.xs },
  allergies: { gap: spacing.xs, paddingVertical: spacing.sm },
});
