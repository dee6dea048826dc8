import { Fragment } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { feedApi } from "../../api/feed";
import { Divider } from "../../components/List";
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
import { useIsCompact } from "../../theme/useIsCompact";
import { OfflineNotice } from "../common/OfflineNotice";
import { QueryView } from "../common/QueryView";
import { useOpenJobPostForm } from "../jobs/useOpenJobPostForm";
import { FreeViewsBadge } from "./FreeViewsBadge";
import { RecommendationRow, RecommendationRowSkeleton } from "./RecommendationRow";

const SKELETON_ROW_OPACITIES = [1, 0.85, 0.7, 0.55, 0.4, 0.25];

export function TopTenList() {
  const { t } = useTranslation();
  const openJobPostForm = useOpenJobPostForm();
  const isCompact = useIsCompact();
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
              <Column>
                <Row isWrapping style={styles.heading}>
                  <Text
                    role="heading"
                    variant="captionStrong"
                    color="textMuted"
                    numberOfLines={isCompact ? 1 : 2}
                  >
                    {referencePost
                      ? t("topTen.referencePost", { title: formatJobHeadline(t, referencePost) })
                      : t("topTen.title")}
                  </Text>
                  <FreeViewsBadge />
                </Row>
                {items.map((recommendation, index) => (
                  <Fragment key={recommendation.helper.id}>
                    {index > 0 && <Divider />}
                    <RecommendationRow recommendation={recommendation} rank={index + 1} />
                  </Fragment>
                ))}
              </Column>
              {!referencePost && (
                <Notice
                  tone="primary"
                  icon="sparkles"
                  message={t("topTen.noBudget")}
                  action={postJobAction}
                />
              )}
              <Text variant="footnote" color="textMuted" align="center">
                {t("topTen.subtitle")}
              </Text>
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
      <SkeletonBlock width="55%" height={20} />
      {SKELETON_ROW_OPACITIES.map((opacity) => (
        <RecommendationRowSkeleton key={opacity} opacity={opacity} />
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({ heading: { justifyContent: "space-between", rowGap: 0 } });
