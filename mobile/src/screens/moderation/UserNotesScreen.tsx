import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { accountToolsApi } from "../../api/accountTools";
import type { Schemas } from "../../api/types";
import { ConfirmActionSheet } from "../../components/ConfirmActionSheet";
import { EmailAddress } from "../../components/EmailAddress";
import { Header } from "../../components/Header";
import { IconButton } from "../../components/IconButton";
import { Screen } from "../../components/Screen";
import { Column, Row } from "../../components/Stack";
import { StateView } from "../../components/StateView";
import { Text } from "../../components/Text";
import { formatDateTime } from "../../i18n/dates";
import type { ScreenProps } from "../../navigation/types";
import { spacing } from "../../theme/spacing";
import { OfflineNotice } from "../common/OfflineNotice";
import { PagedList } from "../common/PagedList";
import { AdminNoteSheet } from "./AdminNoteSheet";

type Note = Schemas["AdminNoteResponse"];

export function UserNotesScreen({ navigation, route }: ScreenProps<"UserNotes">) {
  const { userId, name } = route.params;
  const { t } = useTranslation();
  const query = accountToolsApi.useListAdminNotesInfiniteQuery(userId);
  const [deleteNote] = accountToolsApi.useDeleteAdminNoteMutation();
  const [isAdding, setIsAdding] = useState(false);
  const [noteToDelete, setNoteToDelete] = useState<Note>();
  const addAction = {
    icon: "add",
    label: t("adminNotes.add"),
    onPress: () => setIsAdding(true),
  } as const;

  return (
    <Screen>
      <Header title={t("adminNotes.title")} subtitle={name} onBack={navigation.goBack}>
        <IconButton variant="primary" {...addAction} />
      </Header>
      <OfflineNotice />
      <PagedList
        query={query}
        layout="grouped"
        getKey={(note) => note.id}
        renderItem={(note) => <NoteRow note={note} onDelete={() => setNoteToDelete(note)} />}
        empty={
          <StateView
            icon="create-outline"
            title={t("adminNotes.empty")}
            message={t("adminNotes.audience")}
            action={addAction}
          />
        }
      />
      {isAdding && <AdminNoteSheet userId={userId} onClose={() => setIsAdding(false)} />}
      {noteToDelete && (
        <ConfirmActionSheet
          isVisible
          isDestructive
          title={t("adminNotes.delete")}
          message={noteToDelete.text}
          confirmLabel={t("common.delete")}
          onConfirm={() => deleteNote(noteToDelete.id).unwrap()}
          onClose={() => setNoteToDelete(undefined)}
        />
      )}
    </Screen>
  );
}

function NoteRow({ note, onDelete }: { note: Note; onDelete: () => void }) {
  const { t } = useTranslation();
  return (
    <Row testID="admin-note" style={styles.row}>
      <Column gap="xs" isFlexible>
        <Text selectable>{note.text}</Text>
        <Row isWrapping style={styles.byline}>
          <Text variant="footnote" color="textMuted">
            {formatDateTime(t, note.createdAt)}
          </Text>
          {note.adminEmail && <EmailAddress email={note.adminEmail} variant="footnote" />}
        </Row>
      </Column>
      <IconButton
        variant="plain"
        icon="trash-outline"
        label={t("adminNotes.delete")}
        onPress={onDelete}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginRight: -spacing.sm, paddingVertical: spacing.md },
  byline: { rowGap: 0 },
});
