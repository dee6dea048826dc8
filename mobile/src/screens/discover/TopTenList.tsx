import { useTranslation } from "react-i18next";

import { feedApi } from "../../api/feed";
import { Notice } from "../../components/Notice";
import { PortraitFan } from "../../components/PortraitFan";
import { ScrollBody } from "../../components/Screen";
import { Skeleton, SkeletonBlock } from "../../components/Skeleton";
import { Column, Row } from "../../components/Stack";
import { StateView } from "../../components/StateView";
import { Text } from "../../components/Text";
import { countFilters, NO_FILTERS } from "../../domain/feedFilters";
import { feedSettingsChanged } from "../../store/feedSlice";
import { formatJobHeadline } from "../../i18n/jobPosts";
import { useAppDispatch, useAppSelector } from "../../store/hooks";
import { OfflineNotice } from "../common/OfflineNotice";
import { QueryView } from "../common/QueryView";
import { useOpenJobPostForm } from "../jobs/useOpenJobPostForm";
import { FreeViewsBadge } from "./FreeViewsBadge";
import { RecommendationCard, RecommendationCardSkeleton } from "./RecommendationCard";

const SKELETON_CARD_OPACITIES = [1, 0.75, 0.5, 0.25];

export function TopTenList() {
  const { t } = useTranslation();
  const openJobPostForm = useOpenJobPostForm();
  const dispatch = useAppDispatch();
  const filters = useAppSelector((state) => state.feed.settings.filters);
  const query = feedApi.useGetRecommendationsQuery(filters);
  const hasFilters = countFilters(filters) > 0;
  const resetFiltersAction = {
    label: t("common.resetFilters"),
    icon: "refresh" as const,
    onPress: () => dispatch(feedSettingsChanged({ filters: NO_FILTERS })),
  };
  const postJobAction = {
    label: t("topTen.postJob"),
    onPress: () => openJobPostForm(),
  };

  return (
    <QueryView query={query} skeleton={<TopTenSkeleton />}>
      {({ items, referencePost }) =>
        items.length === 0 ? (
          <StateView
            artwork={<PortraitFan set="empty" />}
            title={t(hasFilters ? "feed.emptyTitle" : "feed.seenAllTitle")}
            message={t(hasFilters ? "feed.emptyMessage" : "feed.seenAllMessage")}
            action={hasFilters ? resetFiltersAction : postJobAction}
          />
        ) : (
          <>
            <OfflineNotice />
            <ScrollBody onRefresh={query.refetch}>
              <Column gap="xs">
                <Row isWrapping style={{ justifyContent: "space-between" }}>
                  <Text role="heading" variant="h2">
                    {t("topTen.title")}
                  </Text>
                  <FreeViewsBadge />
                </Row>
                <Text variant="caption" color="textMuted">
                  {t("topTen.subtitle")}
                </Text>
                {referencePost && (
                  <Text variant="captionStrong" color="primary" numberOfLines={2}>
                    {t("topTen.referencePost", { title: formatJobHeadline(t, referencePost) })}
                  </Text>
                )}
              </Column>
              {!referencePost && (
                <Notice
                  tone="primary"
                  icon="sparkles"
                  message={t("topTen.noBudget")}
                  action={postJobAction}
                />
              )}
              <Column gap="md">
                {items.map((recommendation, index) => (
                  <RecommendationCard
                    key={recommendation.helper.id}
                    recommendation={recommendation}
                    rank={index + 1}
                  />
                ))}
              </Column>
            </ScrollBody>
          </>
        )
      }
    </QueryView>
  );
}

function TopTenSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock width="55%" height={28} />
      <SkeletonBlock width="85%" height={30} />
      {SKELETON_CARD_OPACITIES.map((opacity) => (
        <RecommendationCardSkeleton key={opacity} opacity={opacity} />
      ))}
    </Skeleton>
  );
}
