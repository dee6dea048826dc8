import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { type ReviewStage, useListReviewQueueInfiniteQuery } from "../../api/reviews";
import type { Schemas } from "../../api/types";
import { Badge } from "../../components/Badge";
import { Header } from "../../components/Header";
import { Screen } from "../../components/Screen";
import { SegmentedControl } from "../../components/SegmentedControl";
import { StateView } from "../../components/StateView";
import { getDistrictName } from "../../domain/districts";
import { formatTimeAgo } from "../../i18n/dates";
import { contentColumn, spacing } from "../../theme/spacing";
import { OfflineNotice } from "../common/OfflineNotice";
import { PagedList } from "../common/PagedList";
import { useRefetchOnFocus } from "../common/useRefetchOnFocus";
import { QueueRow } from "./QueueRow";

export function ReviewQueueScreen() {
  const { t } = useTranslation();
  const [stage, setStage] = useState<ReviewStage>("review");
  const query = useListReviewQueueInfiniteQuery(stage);
  useRefetchOnFocus(query);
  const totals = query.data?.pages[0];

  function buildOption(value: ReviewStage, count: number | undefined) {
    const label = t(`reviewQueue.stages.${value}`);
    return { value, label: count ? `${label} · ${count}` : label };
  }

  return (
    <Screen>
      <Header title={t("tabs.Reviews")} />
      <OfflineNotice />
      <View style={styles.stages}>
        <SegmentedControl
          options={[
            buildOption("review", totals?.pendingCount),
            buildOption("background_check", totals?.backgroundCheckCount),
          ]}
          value={stage}
          onChange={setStage}
        />
      </View>
      <PagedList
        layout="grouped"
        query={query}
        getKey={(item) => item.helperId}
        renderItem={(item) => <SubmissionRow item={item} />}
        empty={
          <StateView
            icon="checkmark-done"
            tone="success"
            title={t("reviewQueue.emptyTitle")}
            message={t(
              stage === "review" ? "reviewQueue.emptyMessage" : "reviewQueue.noneDeferred",
            )}
            action={{ label: t("reviewQueue.refresh"), icon: "refresh", onPress: query.refetch }}
          />
        }
      />
    </Screen>
  );
}

function SubmissionRow({ item }: { item: Schemas["ReviewQueueItem"] }) {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const { backgroundCheckStartedAt: startedAt } = item;
  return (
    <QueueRow
      user={item}
      name={item.displayName}
      badge={
        item.submissionNumber > 1 && (
          <Badge tone="neutral" icon="refresh" label={t("reviewQueue.resubmitted")} />
        )
      }
      description={`${t(`roleTypes.${item.roleType}`)} · ${getDistrictName(item.district, i18n.language)}`}
      footnote={t(startedAt ? "reviewQueue.checkStarted" : "review.sent", {
        timeAgo: formatTimeAgo(t, startedAt ?? item.submittedAt),
      })}
      onPress={() => navigation.navigate("ReviewDetail", { helperId: item.helperId })}
    />
  );
}

const styles = StyleSheet.create({
  stages: { ...contentColumn, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
