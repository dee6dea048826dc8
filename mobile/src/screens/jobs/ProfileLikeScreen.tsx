import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useFindChatWithUserQuery } from "../../api/chats";
import { useListFamilyBoardPostsInfiniteQuery } from "../../api/jobPosts";
import { Avatar } from "../../components/Avatar";
import { Button } from "../../components/Button";
import { Header } from "../../components/Header";
import { Screen } from "../../components/Screen";
import { Column } from "../../components/Stack";
import { StateView } from "../../components/StateView";
import { Text } from "../../components/Text";
import type { ScreenProps } from "../../navigation/types";
import { spacing } from "../../theme/spacing";
import { PagedList } from "../common/PagedList";
import { useReadScreenNotifications } from "../notifications/useReadScreenNotifications";
import { BoardPostCard } from "./BoardPostCard";
import { JobPostListSkeleton } from "./JobPostSummary";

const AVATAR_SIZE = 72;

/** A family's like, with the helper's ways to that family: its open posts, or an existing chat. */
export function ProfileLikeScreen({ navigation, route }: ScreenProps<"ProfileLike">) {
  const { t } = useTranslation();
  const { familyId, familyName: name } = route.params;
  const query = useListFamilyBoardPostsInfiniteQuery(familyId);
  const chat = useFindChatWithUserQuery(familyId).currentData?.items[0];
  useReadScreenNotifications("ProfileLike", familyId);

  const avatar = <Avatar user={{ displayName: name }} size={AVATAR_SIZE} />;
  const title = t("profileLike.title", { name });
  const openJobsAction = {
    label: t("profileLike.otherJobs"),
    icon: "briefcase" as const,
    onPress: () => navigation.navigate("Tabs", { screen: "JobsTab" }, { pop: true }),
  };

  return (
    <Screen
      footer={
        chat && (
          <Button
            size="large"
            icon="chatbubble"
            label={t("jobs.messageFamily")}
            onPress={() => navigation.navigate("Chat", { chatId: chat.id }, { pop: true })}
          />
        )
      }
    >
      <Header title={name} onBack={navigation.goBack} />
      <PagedList
        query={query}
        getKey={(post) => post.id}
        renderItem={(post) => <BoardPostCard post={post} />}
        header={
          <Column gap="xs" style={styles.summary}>
            {avatar}
            <Text role="heading" variant="h3" align="center">
              {title}
            </Text>
            <Text variant="caption" color="textMuted" align="center">
              {t("profileLike.choosePost")}
            </Text>
          </Column>
        }
        skeleton={<JobPostListSkeleton />}
        empty={
          chat ? (
            <StateView artwork={avatar} title={title} message={t("profileLike.hasChat")} />
          ) : (
            <StateView
              artwork={avatar}
              title={title}
              message={t("profileLike.noPosts")}
              action={openJobsAction}
            />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ summary: { alignItems: "center", paddingBottom: spacing.xs } });
