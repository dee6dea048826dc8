import { useTranslation } from "react-i18next";

import { useListAuditEntriesInfiniteQuery } from "../../api/moderation";
import { Header } from "../../components/Header";
import { Screen } from "../../components/Screen";
import { StateView } from "../../components/StateView";
import { Touchable } from "../../components/Touchable";
import type { ScreenProps } from "../../navigation/types";
import { OfflineNotice } from "../common/OfflineNotice";
import { PagedList } from "../common/PagedList";
import { AuditRow } from "./AuditRow";

export function AuditLogScreen({ navigation }: ScreenProps<"AuditLog">) {
  const { t } = useTranslation();
  const query = useListAuditEntriesInfiniteQuery({});

  return (
    <Screen>
      <Header title={t("more.AuditLog")} onBack={navigation.goBack} />
      <OfflineNotice />
      <PagedList
        query={query}
        layout="grouped"
        getKey={(entry) => entry.id}
        renderItem={(entry) => (
          <Touchable onPress={() => navigation.navigate("UserDetail", { userId: entry.target.id })}>
            <AuditRow entry={entry} isTargetShown />
          </Touchable>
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
