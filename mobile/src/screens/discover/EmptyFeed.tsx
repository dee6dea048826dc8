import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { swipesApi } from "../../api/swipes";
import { Button } from "../../components/Button";
import { PortraitFan } from "../../components/PortraitFan";
import { StateView } from "../../components/StateView";
import { countFilters, type FeedFilters, NO_FILTERS } from "../../domain/feedFilters";
import { feedSettingsChanged } from "../../store/feedSlice";
import { useAppDispatch, useAppSelector } from "../../store/hooks";
import { selectPendingDecisions } from "../../store/swipeSelectors";
import { spacing } from "../../theme/spacing";
import { useIsCompact } from "../../theme/useIsCompact";
import { MatchAlertSwitch } from "../common/MatchAlertSwitch";
import { useOpenJobPostForm } from "../jobs/useOpenJobPostForm";
import { ActiveFilterChips } from "./ActiveFilterChips";
import type { FeedCards } from "./useFeedCards";

export function EmptyFeed({ feedCards }: { feedCards: FeedCards }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const openJobPostForm = useOpenJobPostForm();
  const filters = useAppSelector((state) => state.feed.settings.filters);
  const passCount = swipesApi.useGetPassSummaryQuery(filters).currentData?.passCount ?? 0;
  // A pass in the outbox would reach the server after the request that deletes the passes.
  const hasPasses = useAppSelector(selectPendingDecisions).size === 0 && passCount > 0;
  // On a compact screen, the artwork would push the actions out of view.
  const hasArtwork = !useIsCompact();
  const hasFilters = countFilters(filters) > 0;
  const setFilters = (value: FeedFilters) => dispatch(feedSettingsChanged({ filters: value }));

  return (
    <StateView
      artwork={hasArtwork && <PortraitFan set="empty" />}
      title={t(hasFilters ? "feed.emptyTitle" : "feed.seenAllTitle")}
      message={t(hasFilters ? "feed.emptyMessage" : "feed.seenAllMessage")}
    >
      {hasFilters && (
        <>
          <View style={styles.chips}>
            <ActiveFilterChips filters={filters} onChange={setFilters} />
          </View>
          <Button
            size="large"
            icon="refresh"
            label={t("common.resetFilters")}
            onPress={() => setFilters(NO_FILTERS)}
          />
        </>
      )}
      <MatchAlertSwitch helperFilters={filters} />
      {hasPasses && (
        <Button
          variant={hasFilters ? "tonal" : "primary"}
          label={t("feed.showPassed")}
          onPress={feedCards.restorePassedHelpers}
        />
      )}
      {feedCards.canUndo && (
        <Button
          variant="secondary"
          icon="arrow-undo"
          label={t("feed.undo")}
          onPress={feedCards.undoSwipe}
        />
      )}
      <Button
        variant={hasFilters || hasPasses ? "ghost" : "primary"}
        label={t("feed.postJob")}
        onPress={() => openJobPostForm()}
      />
    </StateView>
  );
}

const styles = StyleSheet.create({
  chips: { marginTop: -spacing.sm, marginBottom: spacing.md },
});
