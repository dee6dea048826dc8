import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useDeleteJobPostMutation, useListJobPostsInfiniteQuery } from "../../api/jobPosts";
import type { JobPost } from "../../api/types";
import { ConfirmActionSheet } from "../../components/ConfirmActionSheet";
import { Header } from "../../components/Header";
import { IconButton } from "../../components/IconButton";
import { Screen } from "../../components/Screen";
import { StateView } from "../../components/StateView";
import { formatJobHeadline } from "../../i18n/jobPosts";
import type { ScreenProps } from "../../navigation/types";
import { useAppSelector, useMe } from "../../store/hooks";
import { OfflineNotice } from "../common/OfflineNotice";
import { PagedList } from "../common/PagedList";
import { useRefetchOnFocus } from "../common/useRefetchOnFocus";
import { FreeTierNotice } from "./FreeTierNotice";
import { JobPostListSkeleton } from "./JobPostSummary";
import { OwnPostCard } from "./OwnPostCard";
import { useOpenJobPostForm } from "./useOpenJobPostForm";

export function JobPostsScreen({ navigation }: ScreenProps<"JobPosts">) {
  const { t } = useTranslation();
  const openForm = useOpenJobPostForm();
  const entitlement = useMe().family?.entitlement;
  const query = useListJobPostsInfiniteQuery();
  useRefetchOnFocus(query);
  const hasDraft = useAppSelector((state) => state.feed.settings.postDraft !== null);
  const [deleteJobPost] = useDeleteJobPostMutation();
  const [postToDelete, setPostToDelete] = useState<JobPost | null>(null);
  const hasPosts = Boolean(query.currentData?.pages[0]?.items.length);

  return (
    <Screen>
      <Header title={t("more.JobPosts")} onBack={navigation.goBack}>
        {hasPosts && (
          <IconButton
            variant="primary"
            icon="add"
            label={t("jobs.create")}
            onPress={() => openForm()}
          />
        )}
      </Header>
      {hasPosts && <OfflineNotice />}
      <PagedList
        query={query}
        getKey={(post) => post.id}
        renderItem={(post) => (
          <OwnPostCard
            post={post}
            onEdit={() => openForm(post.id)}
            onDelete={() => setPostToDelete(post)}
            onOpenAnswers={() =>
              navigation.navigate("JobAnswers", {
                jobPostId: post.id,
                headline: formatJobHeadline(t, post),
              })
            }
          />
        )}
        header={entitlement === "subscriber" ? undefined : <FreeTierNotice />}
        skeleton={<JobPostListSkeleton />}
        empty={
          <StateView
            icon="briefcase"
            title={t(hasDraft ? "jobs.draftTitle" : "jobs.noPostsTitle")}
            message={t("jobs.noPostsMessage")}
            action={{
              label: t(hasDraft ? "jobs.finishDraft" : "jobs.create"),
              icon: hasDraft ? "create" : "add",
              onPress: () => openForm(),
            }}
          />
        }
      />
      {postToDelete && (
        <ConfirmActionSheet
          isVisible
          isDestructive
          title={t("jobs.deleteTitle")}
          message={t("jobs.deleteMessage", { title: formatJobHeadline(t, postToDelete) })}
          confirmLabel={t("jobs.delete")}
          onConfirm={() => deleteJobPost(postToDelete.id).unwrap()}
          onClose={() => setPostToDelete(null)}
        />
      )}
    </Screen>
  );
}
