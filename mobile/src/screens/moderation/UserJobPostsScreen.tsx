import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { accountToolsApi } from "../../api/accountTools";
import type { Schemas } from "../../api/types";
import { Badge } from "../../components/Badge";
import { Header } from "../../components/Header";
import { Screen } from "../../components/Screen";
import { Column, Row } from "../../components/Stack";
import { StateView } from "../../components/StateView";
import { Text } from "../../components/Text";
import { formatSalaryRange } from "../../domain/jobPosts";
import { formatDate } from "../../i18n/dates";
import { formatJobHeadline } from "../../i18n/jobPosts";
import type { ScreenProps } from "../../navigation/types";
import { spacing } from "../../theme/spacing";
import { OfflineNotice } from "../common/OfflineNotice";
import { PagedList } from "../common/PagedList";
import { TranslateControl } from "../common/TranslateControl";

export function UserJobPostsScreen({ navigation, route }: ScreenProps<"UserJobPosts">) {
  const { userId, name } = route.params;
  const { t } = useTranslation();
  const query = accountToolsApi.useListUserJobPostsInfiniteQuery(userId);
  return (
    <Screen>
      <Header title={t("more.JobPosts")} subtitle={name} onBack={navigation.goBack} />
      <OfflineNotice />
      <PagedList
        query={query}
        layout="grouped"
        getKey={(post) => post.id}
        renderItem={(post) => <PostRow post={post} />}
        empty={
          <StateView
            icon="briefcase-outline"
            title={t("users.noJobPosts")}
            message={t("users.noJobPostsMessage", { name })}
            action={{ label: t("users.backToAccount"), onPress: navigation.goBack }}
          />
        }
      />
    </Screen>
  );
}

function PostRow({ post }: { post: Schemas["OwnJobPost"] }) {
  const { t } = useTranslation();
  return (
    <Column testID="user-job-post" style={styles.row}>
      <Row>
        <Text variant="bodyStrong" style={styles.headline}>
          {formatJobHeadline(t, post)}
        </Text>
        <Badge
          tone={post.status === "open" ? "success" : "neutral"}
          label={t(`jobs.states.${post.status}`)}
        />
      </Row>
      <Text variant="caption" color="textMuted">
        {formatSalaryRange(post)} · {formatDate(t, post.createdAt)}
      </Text>
      {post.description !== "" && (
        <>
          <Text selectable variant="caption">
            {post.description}
          </Text>
          <TranslateControl
            sourceType="job_post_description"
            sourceId={post.id}
            text={post.description}
          />
        </>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  headline: { flex: 1 },
});
