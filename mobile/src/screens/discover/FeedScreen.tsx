import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { useLayoutEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { shortlistApi } from "../../api/shortlist";
import { Button } from "../../components/Button";
import { Screen } from "../../components/Screen";
import { StateView } from "../../components/StateView";
import type { ScreenProps } from "../../navigation/types";
import { connectSocket } from "../../realtime/connection";
import { selectIsOffline } from "../../store/connectionSlice";
import { feedSettingsChanged } from "../../store/feedSlice";
import { useAppDispatch, useAppSelector } from "../../store/hooks";
import { mediaColors } from "../../theme/colors";
import { AppearanceContext } from "../../theme/useTheme";
import { ErrorView } from "../common/QueryView";
import { DiscoverHeader, type DiscoverView } from "./DiscoverHeader";
import { EmptyFeed } from "./EmptyFeed";
import { FeedFilterSheet } from "./FeedFilterSheet";
import { FeedHint } from "./FeedHint";
import { FeedSkeleton } from "./FeedSkeleton";
import { FeedStack } from "./FeedStack";
import { TopTenList } from "./TopTenList";
import { useFeedCards } from "./useFeedCards";

export function FeedScreen({ navigation }: ScreenProps<"Feed">) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const feedCards = useFeedCards();
  // Stores the shortlist for offline use, even if its tab is never opened.
  shortlistApi.useGetShortlistInfiniteQuery(undefined, { selectFromResult: () => ({}) });
  const [view, setView] = useState<DiscoverView>("forYou");
  const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false);
  const isHintDismissed = useAppSelector((state) => state.feed.settings.isHintDismissed);
  const isOffline = useAppSelector(selectIsOffline);
  const helper = feedCards.current?.helper;
  const isLoading = !helper && !feedCards.isEmpty && !feedCards.error;
  const isOverVideo = view === "forYou" && !isOffline && (helper !== undefined || isLoading);

  useLayoutEffect(() => {
    const tabBarStyle = isOverVideo ? { backgroundColor: mediaColors.background } : undefined;
    navigation.getParent()?.setOptions({ tabBarStyle });
  }, [navigation, isOverVideo]);

  function retryLoading() {
    dispatch(connectSocket());
    return feedCards.refetch();
  }

  function renderPage() {
    if (view === "topTen") return <TopTenList />;
    if (isOffline || feedCards.error?.status === 0) {
      return (
        <StateView
          icon="cloud-offline-outline"
          tone="warning"
          title={t("states.offlineTitle")}
          message={t("feed.offlineMessage")}
          action={{ label: t("common.retry"), icon: "refresh", onPress: retryLoading }}
        >
          <Button
            variant="ghost"
            label={t("feed.openShortlist")}
            onPress={() => navigation.navigate("Tabs", { screen: "ShortlistTab" })}
          />
        </StateView>
      );
    }
    if (feedCards.error) return <ErrorView error={feedCards.error} onRetry={retryLoading} />;
    return <EmptyFeed feedCards={feedCards} />;
  }

  const header = (
    <DiscoverHeader
      view={view}
      isOverVideo={isOverVideo}
      onViewChange={setView}
      onOpenFilters={() => setIsFilterSheetOpen(true)}
    />
  );
  return (
    <>
      {isOverVideo ? (
        <AppearanceContext value="dark">
          <View style={styles.videoPage}>
            {isFocused && <StatusBar style="light" />}
            {helper ? <FeedStack feedCards={feedCards} helper={helper} /> : <FeedSkeleton />}
            {helper && !isHintDismissed && (
              <FeedHint
                onDismiss={() => dispatch(feedSettingsChanged({ isHintDismissed: true }))}
              />
            )}
            <View style={[styles.floatingHeader, { top: insets.top }]}>{header}</View>
          </View>
        </AppearanceContext>
      ) : (
        <Screen>
          {header}
          {renderPage()}
        </Screen>
      )}
      {isFilterSheetOpen && <FeedFilterSheet onClose={() => setIsFilterSheetOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  videoPage: { flex: 1, backgroundColor: mediaColors.background },
  floatingHeader: { position: "absolute", width: "100%" },
});
