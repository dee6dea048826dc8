import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useSetJobPostStatusMutation } from "../../api/jobPosts";
import type { Schemas } from "../../api/types";
import { Badge } from "../../components/Badge";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { IconButton } from "../../components/IconButton";
import { Divider, ListRow } from "../../components/List";
import { Column, Row } from "../../components/Stack";
import { Text } from "../../components/Text";
import { getDistrictName } from "../../domain/districts";
import { formatTimeAgo } from "../../i18n/dates";
import { useMe } from "../../store/hooks";
import { spacing } from "../../theme/spacing";
import { useErrorToast } from "../common/useErrorToast";
import { JobPostSummary } from "./JobPostSummary";

const STATE_BADGES = {
  open: { tone: "success", icon: "eye" },
  hidden: { tone: "warning", icon: "eye-off" },
  closed: { tone: "neutral", icon: "lock-closed" },
} as const;

interface Props {
  post: Schemas["OwnJobPost"];
  onEdit: () => unknown;
  onDelete: () => void;
  onOpenAnswers: () => void;
}

export function OwnPostCard({ post, onEdit, onDelete, onOpenAnswers }: Props) {
  const { t, i18n } = useTranslation();
  const showErrorToast = useErrorToast();
  const isSubscriber = useMe().family?.entitlement === "subscriber";
  const [setStatus] = useSetJobPostStatusMutation();
  const isOpen = post.status === "open";
  const state = isOpen && !isSubscriber ? "hidden" : post.status;

  async function toggleStatus() {
    const { error } = await setStatus({ id: post.id, status: isOpen ? "closed" : "open" });
    if (error) showErrorToast(error);
  }

  return (
    <Card testID="own-job-post" style={styles.card}>
      <JobPostSummary
        post={post}
        subtitle={`${getDistrictName(post.district, i18n.language)} · ${formatTimeAgo(t, post.createdAt)}`}
        badge={<Badge {...STATE_BADGES[state]} label={t(`jobs.states.${state}`)} />}
      />
      {isOpen && post.answerCount === 0 && (
        <Text variant="caption" color="textMuted">
          {t("jobs.noAnswers")}
        </Text>
      )}
      <Column>
        <Divider />
        {post.answerCount > 0 && (
          <ListRow
            icon="people"
            label={t("jobs.answerCount", { count: post.answerCount })}
            onPress={onOpenAnswers}
          />
        )}
        <Row isWrapping gap="xs" style={styles.actions}>
          <Button variant="ghost" label={t("common.edit")} onPress={onEdit} />
          <Button
            variant="ghost"
            label={t(isOpen ? "jobs.close" : "jobs.reopen")}
            onPress={toggleStatus}
          />
          <Column isFlexible />
          <IconButton
            icon="trash-outline"
            variant="plain"
            label={t("jobs.delete")}
            onPress={onDelete}
          />
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md, paddingBottom: 0 },
  // The margin cancels the buttons' padding, so that the first label lines up with the text above.
  actions: { marginLeft: -spacing.md, marginRight: -spacing.sm },
});
