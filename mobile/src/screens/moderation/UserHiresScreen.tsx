import { useTranslation } from "react-i18next";

import { accountToolsApi } from "../../api/accountTools";
import { Avatar } from "../../components/Avatar";
import { Header } from "../../components/Header";
import { ListRow } from "../../components/List";
import { Screen } from "../../components/Screen";
import { StateView } from "../../components/StateView";
import { formatDate } from "../../i18n/dates";
import { getUserName } from "../../i18n/labels";
import type { ScreenProps } from "../../navigation/types";
import { OfflineNotice } from "../common/OfflineNotice";
import { PagedList } from "../common/PagedList";

export function UserHiresScreen({ navigation, route }: ScreenProps<"UserHires">) {
  const { userId, name } = route.params;
  const { t } = useTranslation();
  const query = accountToolsApi.useListUserHiresInfiniteQuery(userId);
  return (
    <Screen>
      <Header title={t("users.hires")} subtitle={name} onBack={navigation.goBack} />
      <OfflineNotice />
      <PagedList
        query={query}
        layout="grouped"
        getKey={(hire) => hire.id}
        renderItem={({ otherUser, startedAt, endedAt }) => (
          <ListRow
            leading={<Avatar user={otherUser} size={40} />}
            label={getUserName(t, otherUser)}
            description={`${formatDate(t, startedAt)} – ${endedAt ? formatDate(t, endedAt) : t("hires.status.active")}`}
            onPress={() => navigation.push("UserDetail", { userId: otherUser.id })}
          />
        )}
        empty={
          <StateView
            icon="people-outline"
            title={t("users.noHires")}
            message={t("users.noHiresMessage", { name })}
            action={{ label: t("users.backToAccount"), onPress: navigation.goBack }}
          />
        }
      />
    </Screen>
  );
}
