import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { IconButton } from "../../components/IconButton";
import { ListGroup } from "../../components/List";
import { Notice } from "../../components/Notice";
import { Column, Row } from "../../components/Stack";
import { Text } from "../../components/Text";
import { type GuideEntry, type GuideEntryKind } from "../../domain/guides";
import { useMe } from "../../store/hooks";
import { AMBULANCE_NUMBER } from "../safety/hotlines";
import { AllergyCard, ChildCard, ContactRow, EntryText, NoteCard } from "./EntryViews";
import { getEntryName } from "./guideLabels";

interface Props {
  entries: GuideEntry[];
  onAdd?: (kind: GuideEntryKind) => void;
  onEdit?: (entry: GuideEntry) => void;
  onDelete?: (entry: GuideEntry) => void;
}

/** The guide in order of urgency: allergies, children, contacts, notes. */
export function GuideSections({ entries, onAdd, onEdit, onDelete }: Props) {
  const { t } = useTranslation();
  const isFamily = useMe().role === "family";
  const filterEntries = (kind: GuideEntryKind) => entries.filter((entry) => entry.kind === kind);
  // A partial guide gives a child's allergies and no age.
  const children = filterEntries("child").filter(({ ageYears }) => ageYears !== null);
  const notes = filterEntries("note");
  const allergicChildren = entries.filter(({ allergies }) => allergies !== "");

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
      {allergicChildren.length > 0 && <AllergyCard entries={allergicChildren} />}
      <Section kind="child" isEmpty={children.length === 0} onAdd={onAdd}>
        {children.map((child) => (
          <ChildCard key={child.id} entry={child} action={renderAction(child)} />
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
              <EntryText entry={contact} field="text" />
            </ContactRow>
          ))}
          <ContactRow name={t("safety.hotlines.ambulance")} phoneNumber={AMBULANCE_NUMBER} />
        </ListGroup>
      </Section>
      <Section kind="note" isEmpty={notes.length === 0} onAdd={onAdd}>
        {notes.map((note) => (
          <NoteCard key={note.id} entry={note} action={renderAction(note)} />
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

const styles = StyleSheet.create({ heading: { justifyContent: "space-between" } });
