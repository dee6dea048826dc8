import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useDeleteJobPostMutation, useListJobPostsInfiniteQuery } from "../../api/jobPosts";
import type { JobPost } from "../../api/types";
import { FLOATING_BUTTON_CLEARANCE, FloatingButton } from "../../components/Button";
import { ConfirmActionSheet } from "../../components/ConfirmActionSheet";
import { Header } from "../../components/Header";
import { Screen } from "../../components/Screen";
import { Column } from "../../components/Stack";
import { StateView } from "../../components/StateView";
import type { ScreenProps } from "../../navigation/types";
import { useMe } from "../../store/hooks";
import { OfflineNotice } from "../common/OfflineNotice";
import { PagedList } from "../common/PagedList";
import { FreeTierNotice } from "./FreeTierNotice";
import { JobPostListSkeleton } from "./JobPostSummary";
import { OwnPostCard } from "./OwnPostCard";
import { useOpenJobPostForm } from "./useOpenJobPostForm";

export function JobPostsScreen({ navigation }: ScreenProps<"JobPosts">) {
  const { t } = useTranslation();
  const openForm = useOpenJobPostForm();
  const entitlement = useMe().family?.entitlement;
  const query = useListJobPostsInfiniteQuery();
  const [deleteJobPost] = useDeleteJobPostMutation();
  const [postToDelete, setPostToDelete] = useState<JobPost | null>(null);
  const hasPosts = Boolean(query.currentData?.pages[0]?.items.length);

  const createAction = { label: t("jobs.create"), icon: "add", onPress: () => openForm() } as const;

  return (
    <Screen>
      <Header title={t("more.JobPosts")} onBack={navigation.goBack} />
      {hasPosts && <OfflineNotice />}
      <Column isFlexible>
        <PagedList
          query={query}
          getKey={(post) => post.id}
          renderItem={(post) => (
            <OwnPostCard
              post={post}
              onEdit={() => openForm(post.id)}
              onDelete={() => setPostToDelete(post)}
            />
          )}
          header={entitlement === "subscriber" ? undefined : <FreeTierNotice />}
          skeleton={<JobPostListSkeleton />}
          bottomPadding={FLOATING_BUTTON_CLEARANCE}
          empty={
            <StateView
              icon="briefcase"
              title={t("jobs.noPostsTitle")}
              message={t("jobs.noPostsMessage")}
              action={createAction}
            />
          }
        />
        {hasPosts && <FloatingButton {...createAction} />}
      </Column>
      {postToDelete && (
        <ConfirmActionSheet
          isVisible
          isDestructive
          title={t("jobs.deleteTitle")}
          message={t("jobs.deleteMessage", { title: postToDelete.title })}
          confirmLabel={t("jobs.delete")}
          onConfirm={() => deleteJobPost(postToDelete.id).unwrap()}
          onClose={() => setPostToDelete(null)}
        />
      )}
    </Screen>
  );
}
