import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import type { Schemas } from "../../api/types";
import { ListGroup, ListRow } from "../../components/List";
import { getUserName } from "../../i18n/labels";
import type { ScreenProps } from "../../navigation/types";

/** The rows that open each kind of record about the user. */
export function UserRecordLinks({ account }: { account: Schemas["AdminUserResponse"] }) {
  const { user, status, counts } = account;
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<"UserDetail">["navigation"]>();
  const params = { userId: user.id, name: getUserName(t, user) };
  const role = user.role === "helper" ? "helper" : "family";

  function openReports() {
    navigation.popTo("Tabs", {
      screen: "ReportsTab",
      params: { screen: "ReportDetail", params: { userId: user.id }, initial: false },
    });
  }

  return (
    <ListGroup>
      {status !== "deleted" && (
        <ListRow
          icon="create-outline"
          label={t("adminNotes.title")}
          value={String(counts.notes)}
          onPress={() => navigation.navigate("UserNotes", params)}
        />
      )}
      <ListRow
        icon="people-outline"
        label={t("users.hires")}
        value={String(counts.hires)}
        onPress={() => navigation.navigate("UserHires", params)}
      />
      {role === "family" ? (
        <ListRow
          icon="briefcase-outline"
          label={t("more.JobPosts")}
          value={String(counts.jobPosts)}
          onPress={() => navigation.navigate("UserJobPosts", params)}
        />
      ) : (
        <ListRow
          icon="reader-outline"
          label={t("users.reviewHistory")}
          value={String(counts.reviewDecisions)}
          onPress={
            counts.reviewDecisions > 0
              ? () => navigation.navigate("UserReviews", params)
              : undefined
          }
        />
      )}
      <ListRow icon="flag-outline" label={t("tabs.Reports")} onPress={openReports} />
      <ListRow
        icon="star-outline"
        label={t("references.title")}
        onPress={() => navigation.navigate("References", { ...params, role })}
      />
    </ListGroup>
  );
}
