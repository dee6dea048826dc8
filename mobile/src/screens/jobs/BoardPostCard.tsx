import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { JobBoardPost } from "../../api/types";
import { Badge } from "../../components/Badge";
import { Card } from "../../components/Card";
import { getDistrictName } from "../../domain/districts";
import { isNewPost } from "../../domain/jobPosts";
import { spacing } from "../../theme/spacing";
import { JobPostSummary } from "./JobPostSummary";

export function BoardPostCard({ post }: { post: JobBoardPost }) {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const familyName = post.familyName ?? t("common.unnamedUser");
  const badge = post.isAnswered ? (
    <Badge label={t("jobs.replied")} />
  ) : (
    isNewPost(post) && <Badge tone="success" label={t("jobs.new")} />
  );
  return (
    <Card
      testID="board-job-post"
      style={styles.card}
      onPress={() => navigation.navigate("JobPostDetail", { jobPostId: post.id })}
    >
      <JobPostSummary
        post={post}
        subtitle={`${familyName} · ${getDistrictName(post.district, i18n.language)}`}
        badge={badge}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: spacing.md } });
