import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useListJobBoardInfiniteQuery } from "../../api/jobPosts";
import type { JobBoardPost } from "../../api/types";
import { Badge } from "../../components/Badge";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { Header } from "../../components/Header";
import { IconButton } from "../../components/IconButton";
import { Screen } from "../../components/Screen";
import { StateView } from "../../components/StateView";
import { Touchable } from "../../components/Touchable";
import { getDistrictName } from "../../domain/districts";
import { countBoardFilters, isNewPost, NO_BOARD_FILTERS } from "../../domain/jobPosts";
import { useMe } from "../../store/hooks";
import { useOpenChat } from "../chats/useOpenChat";
import { OfflineNotice } from "../common/OfflineNotice";
import { PagedList } from "../common/PagedList";
import { useRefetchOnFocus } from "../common/useRefetchOnFocus";
import { ApprovalNotice } from "./ApprovalNotice";
import { JobBoardFilterSheet } from "./JobBoardFilterSheet";
import { JobPostListSkeleton, JobPostSummary } from "./JobPostSummary";
import { QuickFilters } from "./QuickFilters";

export function JobBoardScreen() {
  const { t } = useTranslation();
  const isApproved = useMe().helper?.verifyStatus === "approved";
  const [filters, setFilters] = useState(NO_BOARD_FILTERS);
  const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false);
  const query = useListJobBoardInfiniteQuery(filters);
  useRefetchOnFocus(query);
  const filterCount = countBoardFilters(filters);

  const emptyView =
    filterCount > 0 ? (
      <StateView
        icon="search"
        title={t("jobs.noMatchTitle")}
        message={t("jobs.noMatchMessage")}
        action={{
          label: t("common.resetFilters"),
          icon: "refresh",
          onPress: () => setFilters(NO_BOARD_FILTERS),
        }}
      />
    ) : (
      <StateView
        icon="briefcase"
        title={t("jobs.noJobsTitle")}
        message={t("jobs.noJobsMessage")}
        action={{ label: t("jobs.checkAgain"), icon: "refresh", onPress: query.refetch }}
      />
    );

  return (
    <Screen>
      <Header title={t("tabs.Jobs")}>
        <IconButton
          icon="options-outline"
          label={t("common.filters")}
          badgeCount={filterCount}
          onPress={() => setIsFilterSheetOpen(true)}
        />
      </Header>
      <QuickFilters filters={filters} onChange={setFilters} />
      {query.currentData && <OfflineNotice />}
      <PagedList
        query={query}
        getKey={(post) => post.id}
        renderItem={(post) => <BoardPostCard post={post} canMessage={isApproved} />}
        header={isApproved ? undefined : <ApprovalNotice />}
        skeleton={<JobPostListSkeleton />}
        empty={emptyView}
      />
      {isFilterSheetOpen && (
        <JobBoardFilterSheet
          filters={filters}
          onApply={setFilters}
          onClose={() => setIsFilterSheetOpen(false)}
        />
      )}
    </Screen>
  );
}

function BoardPostCard({ post, canMessage }: { post: JobBoardPost; canMessage: boolean }) {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const openChat = useOpenChat();
  const familyName = post.familyName ?? t("common.unnamedUser");
  return (
    <Card testID="board-job-post">
      <Touchable onPress={() => navigation.navigate("JobPostDetail", { jobPostId: post.id })}>
        <JobPostSummary
          post={post}
          subtitle={`${familyName} · ${getDistrictName(post.district, i18n.language)}`}
          badge={isNewPost(post) && <Badge tone="success" label={t("jobs.new")} />}
        />
      </Touchable>
      {canMessage && (
        <Button
          variant="tonal"
          icon="chatbubble"
          label={t("jobs.messageFamily")}
          onPress={() => openChat({ jobPostId: post.id })}
        />
      )}
    </Card>
  );
}
