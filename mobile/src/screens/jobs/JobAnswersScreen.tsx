import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useListJobAnswersInfiniteQuery } from "../../api/jobPosts";
import type { Schemas } from "../../api/types";
import { Avatar } from "../../components/Avatar";
import { Header } from "../../components/Header";
import { IconButton } from "../../components/IconButton";
import { Screen } from "../../components/Screen";
import { Column, Row } from "../../components/Stack";
import { StateView } from "../../components/StateView";
import { Text } from "../../components/Text";
import { Touchable } from "../../components/Touchable";
import { formatTimeAgo } from "../../i18n/dates";
import { getUserName } from "../../i18n/labels";
import type { ScreenProps } from "../../navigation/types";
import { spacing } from "../../theme/spacing";
import { OfflineNotice } from "../common/OfflineNotice";
import { PagedList } from "../common/PagedList";

export function JobAnswersScreen({ navigation, route }: ScreenProps<"JobAnswers">) {
  const { t } = useTranslation();
  const { jobPostId, headline } = route.params;
  const query = useListJobAnswersInfiniteQuery(jobPostId);
  return (
    <Screen>
      <Header title={t("jobs.answersTitle")} subtitle={headline} onBack={navigation.goBack} />
      {query.currentData && <OfflineNotice />}
      <PagedList
        query={query}
        layout="grouped"
        getKey={({ chatId }) => chatId}
        renderItem={(answer) => <AnswerRow answer={answer} />}
        empty={
          <StateView
            icon="people"
            title={t("jobs.noAnswers")}
            action={{ label: t("jobs.checkAgain"), icon: "refresh", onPress: query.refetch }}
          />
        }
      />
    </Screen>
  );
}

function AnswerRow({
  answer: { chatId, helper, lastMessageAt },
}: {
  answer: Schemas["JobAnswer"];
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const name = getUserName(t, helper);
  return (
    <Row testID="job-answer" gap="md" style={styles.row}>
      <Column isFlexible>
        <Touchable
          onPress={() =>
            navigation.navigate("ProfileDetail", { helperId: helper.id, helperName: name })
          }
        >
          <Row gap="md">
            <Avatar user={helper} />
            <Column isFlexible>
              <Text variant="bodyStrong">{name}</Text>
              <Text variant="caption" color="textMuted">
                {t("jobs.lastMessage", { timeAgo: formatTimeAgo(t, lastMessageAt) })}
              </Text>
            </Column>
          </Row>
        </Touchable>
      </Column>
      <IconButton
        variant="tonal"
        icon="chatbubble"
        label={t("shortlist.message", { name })}
        onPress={() => navigation.navigate("Chat", { chatId })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.md } });
