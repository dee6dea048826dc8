import { useTranslation } from "react-i18next";

import { useListAuditEntriesInfiniteQuery } from "../../api/moderation";
import { Card } from "../../components/Card";
import { Header } from "../../components/Header";
import { Icon } from "../../components/Icon";
import { IconTile } from "../../components/IconTile";
import { Screen } from "../../components/Screen";
import { Column, Row } from "../../components/Stack";
import { StateView } from "../../components/StateView";
import { Text } from "../../components/Text";
import { formatDateTime } from "../../i18n/dates";
import { getUserName } from "../../i18n/labels";
import type { ScreenProps } from "../../navigation/types";
import { OfflineNotice } from "../common/OfflineNotice";
import { PagedList } from "../common/PagedList";
import { AUDIT_TILES, getAuditActorName } from "./auditEntries";

export function AuditLogScreen({ navigation }: ScreenProps<"AuditLog">) {
  const { t } = useTranslation();
  const query = useListAuditEntriesInfiniteQuery({});

  return (
    <Screen>
      <Header title={t("more.AuditLog")} onBack={navigation.goBack} />
      <OfflineNotice />
      <PagedList
        query={query}
        getKey={(entry) => entry.id}
        renderItem={(entry) => (
          <Card onPress={() => navigation.navigate("UserDetail", { userId: entry.target.id })}>
            <Row gap="md">
              <IconTile {...AUDIT_TILES[entry.action]} />
              <Column isFlexible>
                <Text variant="bodyStrong">{t(`audit.actions.${entry.action}`)}</Text>
                <Text variant="caption">
                  {getUserName(t, entry.target)} · {formatDateTime(t, entry.createdAt)}
                </Text>
                <Text variant="caption" color="textMuted">
                  {getAuditActorName(t, entry)}
                </Text>
              </Column>
              <Icon name="chevron-forward" size={18} color="textMuted" />
            </Row>
          </Card>
        )}
        empty={
          <StateView
            icon="reader-outline"
            title={t("audit.emptyTitle")}
            message={t("audit.emptyMessage")}
            action={{ label: t("moderation.refresh"), icon: "refresh", onPress: query.refetch }}
          />
        }
      />
    </Screen>
  );
}
