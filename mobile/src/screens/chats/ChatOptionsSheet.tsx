import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useGetJobBoardPostQuery, useListJobPostsInfiniteQuery } from "../../api/jobPosts";
import type { ChatSummary } from "../../api/types";
import { ListGroup, ListRow, SwitchRow } from "../../components/List";
import { Sheet } from "../../components/Sheet";
import { getUserName } from "../../i18n/labels";
import { autoTranslationChanged } from "../../store/chatSlice";
import { useAppDispatch, useAppSelector, useMe } from "../../store/hooks";
import { useOpenJobPost } from "./useOpenJobPost";

interface Props {
  isVisible: boolean;
  chat: ChatSummary;
  jobPostId: string | null;
  onClose: () => void;
}

export function ChatOptionsSheet({
  isVisible,
  chat: { id: chatId, otherUser },
  jobPostId,
  onClose,
}: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { chatLang } = useMe();
  const isAutoTranslated = useAppSelector((state) => state.chat.stored.isAutoTranslated[chatId]);
  const name = getUserName(t, otherUser);

  function openProfile() {
    onClose();
    navigation.navigate("ProfileDetail", { helperId: otherUser.id, helperName: name });
  }

  return (
    <Sheet isVisible={isVisible} title={name} onClose={onClose}>
      <ListGroup>
        <SwitchRow
          icon="language"
          label={t("chat.autoTranslate")}
          description={t("chat.autoTranslateHint", { language: t(`languages.${chatLang}`) })}
          value={isAutoTranslated ?? false}
          onChange={(isOn) => dispatch(autoTranslationChanged({ chatId, isOn }))}
        />
        {otherUser.isVerified && (
          <ListRow icon="person-outline" label={t("chat.viewProfile")} onPress={openProfile} />
        )}
        {jobPostId !== null && <JobPostRow jobPostId={jobPostId} onOpen={onClose} />}
      </ListGroup>
    </Sheet>
  );
}

/** The post that the helper answered last. */
function JobPostRow({ jobPostId, onOpen }: { jobPostId: string; onOpen: () => void }) {
  const { t } = useTranslation();
  const openJobPost = useOpenJobPost();
  const isFamily = useMe().role === "family";
  const { data: boardPost } = useGetJobBoardPostQuery(jobPostId, { skip: isFamily });
  const { data: ownPosts } = useListJobPostsInfiniteQuery(undefined, { skip: !isFamily });
  const ownPost = ownPosts?.pages.flatMap(({ items }) => items).find(({ id }) => id === jobPostId);

  function openPost() {
    onOpen();
    openJobPost(jobPostId);
  }

  return (
    <ListRow
      icon="briefcase-outline"
      label={t("jobs.detailTitle")}
      description={(ownPost ?? boardPost)?.title}
      onPress={openPost}
    />
  );
}
