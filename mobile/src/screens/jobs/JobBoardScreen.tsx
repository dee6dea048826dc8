import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useListJobBoardInfiniteQuery } from "../../api/jobPosts";
import { Header } from "../../components/Header";
import { IconButton } from "../../components/IconButton";
import { Screen } from "../../components/Screen";
import { StateView } from "../../components/StateView";
import { countBoardFilters, NO_BOARD_FILTERS } from "../../domain/jobPosts";
import { useMe } from "../../store/hooks";
import { MatchAlertSwitch } from "../common/MatchAlertSwitch";
import { OfflineNotice } from "../common/OfflineNotice";
import { PagedList } from "../common/PagedList";
import { useRefetchOnFocus } from "../common/useRefetchOnFocus";
import { ApprovalNotice } from "./ApprovalNotice";
import { BoardPostCard } from "./BoardPostCard";
import { JobBoardFilterSheet } from "./JobBoardFilterSheet";
import { JobPostListSkeleton } from "./JobPostSummary";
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
      >
        <MatchAlertSwitch jobFilters={filters} />
      </StateView>
    ) : (
      <StateView
        icon="briefcase"
        title={t("jobs.noJobsTitle")}
        message={t("jobs.noJobsMessage")}
        action={{ label: t("jobs.checkAgain"), icon: "refresh", onPress: query.refetch }}
      >
        <MatchAlertSwitch jobFilters={filters} />
      </StateView>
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
        renderItem={(post) => <BoardPostCard post={post} />}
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
