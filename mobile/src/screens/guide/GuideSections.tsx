import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Avatar } from "../../components/Avatar";
import { Card } from "../../components/Card";
import { Icon } from "../../components/Icon";
import { IconButton } from "../../components/IconButton";
import { IconTile } from "../../components/IconTile";
import { ListGroup } from "../../components/List";
import { Notice } from "../../components/Notice";
import { Column, Row } from "../../components/Stack";
import { Text } from "../../components/Text";
import { type GuideEntry, type GuideEntryKind, removePhoneSeparators } from "../../domain/guides";
import type { Hire } from "../../domain/hires";
import { useMe } from "../../store/hooks";
import { spacing } from "../../theme/spacing";
import { useTheme } from "../../theme/useTheme";
import { AMBULANCE_NUMBER, useDialNumber } from "../safety/hotlines";
import { TranslateControl } from "../common/TranslateControl";
import { getEntryName, TOPIC_TILES } from "./guideLabels";

interface Props {
  hire: Hire;
  entries: GuideEntry[];
  onAdd?: (kind: GuideEntryKind) => void;
  onEdit?: (entry: GuideEntry) => void;
  onDelete?: (entry: GuideEntry) => void;
}

/** The guide in order of urgency: allergies, children, contacts, notes. */
export function GuideSections({ hire, entries, onAdd, onEdit, onDelete }: Props) {
  const { t } = useTranslation();
  const isFamily = useMe().role === "family";
  const filterEntries = (kind: GuideEntryKind) => entries.filter((entry) => entry.kind === kind);
  const [children, notes] = [filterEntries("child"), filterEntries("note")];
  const allergicChildren = children.filter(({ allergies }) => allergies !== "");

  function renderAction(entry: GuideEntry) {
    const name = getEntryName(t, entry);
    if (onEdit) {
      const label = t("guide.editEntry", { name });
      return <IconButton icon="pencil" label={label} onPress={() => onEdit(entry)} />;
    }
    const label = t("guide.deleteEntry", { name });
    return (
      onDelete && <IconButton icon="trash-outline" label={label} onPress={() => onDelete(entry)} />
    );
  }

  return (
    <>
      {allergicChildren.length > 0 && <AllergyCard hire={hire} entries={allergicChildren} />}
      <Section kind="child" isEmpty={children.length === 0} onAdd={onAdd}>
        {children.map((child) => (
          <Card key={child.id}>
            <Row gap="md">
              <Avatar user={{ displayName: child.name }} size={44} />
              <Column isFlexible>
                <Text variant="bodyStrong">{child.name}</Text>
                <Text variant="caption" color="textMuted">
                  {child.ageYears
                    ? t("guide.child.ageYears", { count: child.ageYears })
                    : t("guide.child.underOne")}
                </Text>
              </Column>
              {renderAction(child)}
            </Row>
            <EntryText hire={hire} entry={child} field="text" />
          </Card>
        ))}
      </Section>
      <Section kind="contact" isEmpty={false} onAdd={onAdd}>
        <ListGroup>
          {filterEntries("contact").map((contact) => (
            <ContactRow
              key={contact.id}
              name={contact.name}
              phoneNumber={contact.phoneNumber}
              action={renderAction(contact)}
            >
              <EntryText hire={hire} entry={contact} field="text" />
            </ContactRow>
          ))}
          <ContactRow name={t("safety.hotlines.ambulance")} phoneNumber={AMBULANCE_NUMBER} />
        </ListGroup>
      </Section>
      <Section kind="note" isEmpty={notes.length === 0} onAdd={onAdd}>
        {notes.map((note) => (
          <Card key={note.id}>
            <Row gap="md">
              <IconTile {...TOPIC_TILES[note.topic ?? "other"]} />
              <Column isFlexible>
                <Text variant="bodyStrong">{getEntryName(t, note)}</Text>
              </Column>
              {renderAction(note)}
            </Row>
            <EntryText hire={hire} entry={note} field="text" />
          </Card>
        ))}
      </Section>
      <Notice
        tone="neutral"
        icon="lock-closed-outline"
        message={t(isFamily ? "guide.familyPrivacy" : "guide.helperPrivacy")}
      />
    </>
  );
}

interface SectionProps extends Pick<Props, "onAdd"> {
  kind: GuideEntryKind;
  isEmpty: boolean;
  children: ReactNode;
}

function Section({ kind, isEmpty, onAdd, children }: SectionProps) {
  const { t } = useTranslation();
  if (isEmpty && !onAdd) return null;
  return (
    <Column gap="sm">
      <Row style={styles.heading}>
        <Text role="heading" variant="h3">
          {t(`guide.${kind}.section`)}
        </Text>
        {onAdd && (
          <IconButton
            variant="tonal"
            icon="add"
            size={36}
            label={t(`guide.${kind}.add`)}
            onPress={() => onAdd(kind)}
          />
        )}
      </Row>
      {isEmpty ? <Text color="textMuted">{t("guide.empty.title")}</Text> : children}
    </Column>
  );
}

function AllergyCard({ hire, entries }: Pick<Props, "hire" | "entries">) {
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

function ContactRow({ name, phoneNumber, action, children }: ContactRowProps) {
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
function EntryText({ hire, entry, field }: EntryTextProps) {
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
  heading: { justifyContent: "space-between" },
  contact: { paddingVertical: spacing.md },
  contactTitle: { rowGap: 0 },
});
