import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import {
  useDeleteBlockMutation,
  useListRestrictedUsersInfiniteQuery,
  useUnhideUserMutation,
} from "../../api/safety";
import type { Schemas, UserSummary } from "../../api/types";
import { Avatar } from "../../components/Avatar";
import { Button } from "../../components/Button";
import { ConfirmActionSheet } from "../../components/ConfirmActionSheet";
import { Header } from "../../components/Header";
import { Screen } from "../../components/Screen";
import { Column, Row } from "../../components/Stack";
import { StateView } from "../../components/StateView";
import { Text } from "../../components/Text";
import { formatShortDate } from "../../i18n/dates";
import { getUserName } from "../../i18n/labels";
import type { ScreenProps } from "../../navigation/types";
import { spacing } from "../../theme/spacing";
import { OfflineNotice } from "../common/OfflineNotice";
import { PagedList } from "../common/PagedList";
import { BlockSheet } from "./BlockSheet";

interface RestrictionChange {
  kind: "block" | "unblock" | "unhide";
  user: UserSummary;
}

export function BlockedUsersScreen({ navigation }: ScreenProps<"BlockedUsers">) {
  const { t } = useTranslation();
  const query = useListRestrictedUsersInfiniteQuery();
  const [deleteBlock] = useDeleteBlockMutation();
  const [unhideUser] = useUnhideUserMutation();
  const [action, setAction] = useState<RestrictionChange | null>(null);

  function removeRestriction({ kind, user }: RestrictionChange) {
    const sendRequest = kind === "unblock" ? deleteBlock : unhideUser;
    return sendRequest({ userId: user.id }).unwrap();
  }

  return (
    <Screen>
      <Header title={t("restricted.title")} onBack={navigation.goBack} />
      <OfflineNotice />
      <PagedList
        query={query}
        layout="grouped"
        getKey={({ user }) => user.id}
        renderItem={(item) => <RestrictedUserRow item={item} onAction={setAction} />}
        empty={
          <StateView
            icon="ban-outline"
            title={t("restricted.emptyTitle")}
            message={t("restricted.emptyMessage")}
            action={{
              label: t("restricted.emptyAction"),
              icon: "shield-checkmark-outline",
              onPress: () => navigation.navigate("Safety"),
            }}
          />
        }
      />
      {action?.kind === "block" && (
        <BlockSheet
          isVisible
          userId={action.user.id}
          name={getUserName(t, action.user)}
          onClose={() => setAction(null)}
        />
      )}
      {action && action.kind !== "block" && (
        <ConfirmActionSheet
          isVisible
          title={t(`restricted.${action.kind}Title`, { name: getUserName(t, action.user) })}
          message={t(`restricted.${action.kind}Message`)}
          confirmLabel={t(`restricted.${action.kind}`)}
          onConfirm={() => removeRestriction(action)}
          onClose={() => setAction(null)}
        />
      )}
    </Screen>
  );
}

function RestrictedUserRow({
  item: { user, isBlocked, isHidden, restrictedAt },
  onAction,
}: {
  item: Schemas["RestrictedUser"];
  onAction: (action: RestrictionChange) => void;
}) {
  const { t } = useTranslation();

  function renderButton(kind: RestrictionChange["kind"]) {
    return (
      <Button
        variant="ghost"
        label={t(kind === "block" ? "block.action" : `restricted.${kind}`)}
        onPress={() => onAction({ kind, user })}
      />
    );
  }

  const states = [isBlocked && t("restricted.blocked"), isHidden && t("restricted.hidden")];
  return (
    <Row testID="restricted-user" gap="md" style={styles.row}>
      <Avatar user={user} size={40} />
      <Row isFlexible isWrapping style={styles.content}>
        <Column style={styles.labels}>
          <Text variant="bodyStrong">{getUserName(t, user)}</Text>
          <Text variant="footnote" color="textMuted">
            {[...states, formatShortDate(t, restrictedAt)].filter(Boolean).join(" · ")}
          </Text>
        </Column>
        <Row isWrapping gap="xs" style={styles.actions}>
          {isHidden && renderButton("unhide")}
          {renderButton(isBlocked ? "unblock" : "block")}
        </Row>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "flex-start", paddingTop: spacing.md, paddingBottom: spacing.sm },
  content: { justifyContent: "space-between", columnGap: spacing.md, rowGap: 0 },
  labels: { maxWidth: "100%" },
  // The margin cancels the buttons' padding, so that their labels line up with the row's edges.
  actions: { flexShrink: 1, marginHorizontal: -spacing.md },
});
