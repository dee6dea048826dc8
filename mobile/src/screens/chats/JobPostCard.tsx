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
import { TranslateControl } from "../common/TranslateControl";
import { useOpenJobPost } from "./useOpenJobPost";

/** The post that the helper's following messages answer, with the headline that it had then. */
export function JobPostCard({ message }: { message: Schemas["JobPostMessage"] }) {
  const { t } = useTranslation();
  const openJobPost = useOpenJobPost();
  const isHelper = useMe().role === "helper";
  const { id, jobPostId, jobPostHeadline, text, translations } = message;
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
              {jobPostHeadline ? formatJobHeadline(t, jobPostHeadline) : text}
            </Text>
          </Column>
          <Icon name="chevron-forward" size={18} color="textMuted" />
        </Row>
      </Touchable>
      {isHelper && text !== "" && (
        <TranslateControl
          sourceType="message"
          sourceId={id}
          text={text}
          translations={translations}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md },
});
