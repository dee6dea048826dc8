import { useTranslation } from "react-i18next";

import { IconButton } from "../../components/IconButton";
import { ListGroup } from "../../components/List";
import { Text } from "../../components/Text";
import { type GuideEntry, type GuideEntryKind } from "../../domain/guides";
import { useMe } from "../../store/hooks";
import { AMBULANCE_NUMBER } from "../safety/hotlines";
import { AllergyCard, ChildRow, ContactRow, EntryText, NoteRow } from "./EntryViews";
import { getEntryName } from "./guideLabels";

interface Props {
  entries: GuideEntry[];
  onEdit?: (entry: GuideEntry) => void;
  onDelete?: (entry: GuideEntry) => void;
}

/** The guide in order of urgency: allergies, children, contacts, notes. */
export function GuideSections({ entries, onEdit, onDelete }: Props) {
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
      return (
        <IconButton
          variant="plain"
          icon="create-outline"
          label={label}
          onPress={() => onEdit(entry)}
        />
      );
    }
    const label = t("guide.deleteEntry", { name });
    return (
      onDelete && (
        <IconButton
          variant="plain"
          icon="trash-outline"
          label={label}
          onPress={() => onDelete(entry)}
        />
      )
    );
  }

  return (
    <>
      {allergicChildren.length > 0 && <AllergyCard entries={allergicChildren} />}
      {children.length > 0 && (
        <ListGroup title={t("guide.child.section")}>
          {children.map((child) => (
            <ChildRow key={child.id} entry={child} action={renderAction(child)} />
          ))}
        </ListGroup>
      )}
      <ListGroup title={t("guide.contact.section")}>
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
      {notes.length > 0 && (
        <ListGroup title={t("guide.note.section")}>
          {notes.map((note) => (
            <NoteRow key={note.id} entry={note} action={renderAction(note)} />
          ))}
        </ListGroup>
      )}
      <Text variant="caption" color="textMuted" align="center">
        {t(isFamily ? "guide.familyPrivacy" : "guide.helperPrivacy")}
      </Text>
    </>
  );
}
