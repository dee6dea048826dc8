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
import { Badge } from "../../components/Badge";
import { Button, ButtonRow } from "../../components/Button";
import { Card } from "../../components/Card";
import { ConfirmActionSheet } from "../../components/ConfirmActionSheet";
import { Header } from "../../components/Header";
import { Screen } from "../../components/Screen";
import { Column, Row } from "../../components/Stack";
import { StateView } from "../../components/StateView";
import { Text } from "../../components/Text";
import { formatShortDate } from "../../i18n/dates";
import { getUserName } from "../../i18n/labels";
import type { ScreenProps } from "../../navigation/types";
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
        getKey={({ user }) => user.id}
        renderItem={(item) => <RestrictedUserCard item={item} onAction={setAction} />}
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

function RestrictedUserCard({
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
        variant="secondary"
        label={t(kind === "block" ? "block.action" : `restricted.${kind}`)}
        onPress={() => onAction({ kind, user })}
      />
    );
  }

  return (
    <Card>
      <Row gap="md">
        <Avatar user={user} />
        <Column gap="xs" isFlexible>
          <Row style={styles.heading}>
            <Text variant="h3">{getUserName(t, user)}</Text>
            <Text variant="caption" color="textMuted">
              {formatShortDate(t, restrictedAt)}
            </Text>
          </Row>
          <Row gap="xs" isWrapping>
            {isBlocked && <Badge tone="danger" icon="ban" label={t("restricted.blocked")} />}
            {isHidden && <Badge tone="warning" icon="eye-off" label={t("restricted.hidden")} />}
          </Row>
        </Column>
      </Row>
      <ButtonRow>
        {renderButton(isBlocked ? "unblock" : "block")}
        {isHidden && renderButton("unhide")}
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { justifyContent: "space-between" },
});
