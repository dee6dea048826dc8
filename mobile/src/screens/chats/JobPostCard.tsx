import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { Schemas } from "../../api/types";
import { Card } from "../../components/Card";
import { Icon } from "../../components/Icon";
import { IconTile } from "../../components/IconTile";
import { Column, Row } from "../../components/Stack";
import { Text } from "../../components/Text";
import { Touchable } from "../../components/Touchable";
import { formatJobHeadline } from "../../i18n/jobPosts";
import { useMe } from "../../store/hooks";
import { spacing, touchTargets } from "../../theme/spacing";
import { OriginalText } from "../common/AutoTranslatedText";
import { useAutoTranslation } from "../common/useAutoTranslation";
import { useOpenJobPost } from "./useOpenJobPost";

/** The post that the helper's following messages answer, with the headline that it had then. */
export function JobPostCard({ message }: { message: Schemas["JobPostMessage"] }) {
  const { t } = useTranslation();
  const openJobPost = useOpenJobPost();
  const isOwnText = useMe().role === "family";
  const { id, jobPostId, jobPostHeadline, text, translations } = message;
  const title = useAutoTranslation({ source: "message", id, text, translations, isOwnText });
  return (
    <Card style={styles.card}>
      <Touchable onPress={() => openJobPost(jobPostId)}>
        <Row gap="md">
          <IconTile icon="briefcase" size={touchTargets.min} />
          <Column isFlexible>
            <Text variant="footnote" color="textMuted">
              {t("chat.aboutJobPost")}
            </Text>
            <Text variant="bodyStrong">
              {jobPostHeadline?.roleType ? formatJobHeadline(t, jobPostHeadline) : title.text}
            </Text>
          </Column>
          <Icon name="chevron-forward" size={18} color="textMuted" />
        </Row>
      </Touchable>
      <OriginalText translation={title} originalText={text} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md },
});
