import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { toApiError } from "../../adapters/apiErrors";
import { profileViewsApi } from "../../api/profileViews";
import { IconButton } from "../../components/IconButton";
import { Notice } from "../../components/Notice";
import { Screen } from "../../components/Screen";
import { Skeleton, SkeletonBlock } from "../../components/Skeleton";
import { Column, Row } from "../../components/Stack";
import { Text } from "../../components/Text";
import type { ScreenProps } from "../../navigation/types";
import { selectIsInCall } from "../../store/callSlice";
import { selectIsOffline } from "../../store/connectionSlice";
import { useAppSelector, useMe } from "../../store/hooks";
import { contentColumn, radii, spacing } from "../../theme/spacing";
import { useTheme } from "../../theme/useTheme";
import { ErrorView, isPermanentError } from "../common/QueryView";
import { ReportSheet } from "../safety/ReportSheet";
import { FreeViewsBadge } from "./FreeViewsBadge";
import { HelperProfileBody, POSTER_HEIGHT_FRACTION } from "./HelperProfileBody";
import { formatWorkSummary } from "./helperSummary";
import { StatusBarScrim } from "./MediaScrim";
import { ProfileActions } from "./ProfileActions";

const TOP_BAR_HEIGHT = 64;

export function ProfileDetailScreen({ navigation, route }: ScreenProps<"ProfileDetail">) {
  const { t, i18n } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isInCall = useAppSelector(selectIsInCall);
  const isOffline = useAppSelector(selectIsOffline);
  const isFreeTier = useMe().family?.entitlement === "free_tier";
  const lastError = profileViewsApi.endpoints.openHelperProfile.useQueryState(route.params).error;
  const query = profileViewsApi.useOpenHelperProfileQuery(route.params, {
    // A repeated 402 would open the paywall again.
    refetchOnReconnect: toApiError(lastError)?.status !== 402,
  });
  const [isReportOpen, setIsReportOpen] = useState(false);
  const [isVideoInView, setIsVideoInView] = useState(true);
  const error = toApiError(query.error);
  const profileView = isPermanentError(error) ? undefined : query.currentData;
  const helper = profileView?.helper;
  const displayName = helper?.displayName ?? route.params.helperName ?? null;
  const isOverVideo = profileView !== undefined && isVideoInView;
  const topBarBottom = insets.top + TOP_BAR_HEIGHT;

  function renderBody() {
    if (profileView) {
      return (
        <HelperProfileBody
          helper={profileView.helper}
          isVideoSuspended={isInCall}
          onVideoScroll={(height) => setIsVideoInView(height > topBarBottom + radii.xl)}
        >
          {isOffline && (
            <View style={styles.offlineNotice}>
              <Notice
                icon="cloud-offline-outline"
                title={t("states.offlineTitle")}
                message={t("states.showingSaved")}
              />
            </View>
          )}
          <FreeViewsBadge />
          {isFreeTier && (
            <Text variant="footnote" color="textMuted">
              {t("helperProfile.freeTierLimit")}
            </Text>
          )}
        </HelperProfileBody>
      );
    }
    return error ? <ErrorView error={error} onRetry={query.refetch} /> : <ProfileSkeleton />;
  }

  return (
    <Screen
      footer={
        profileView && <ProfileActions key={profileView.helper.id} profileView={profileView} />
      }
    >
      <View
        style={[
          styles.page,
          { marginTop: -insets.top, paddingTop: profileView ? 0 : topBarBottom },
        ]}
      >
        {renderBody()}
        {isOverVideo && <StatusBarScrim />}
        {isOverVideo && isFocused && <StatusBar style="light" />}
        <View
          style={[
            styles.topBar,
            { paddingTop: insets.top },
            !isOverVideo && { backgroundColor: colors.background },
          ]}
        >
          <Row gap="md" style={styles.topBarContent}>
            <IconButton
              variant={isOverVideo ? "media" : "neutral"}
              icon="chevron-back"
              label={t("common.back")}
              onPress={navigation.goBack}
            />
            <Column isFlexible>
              {!isOverVideo && (
                <Text variant="h3" numberOfLines={1} maxFontSizeMultiplier={1.2}>
                  {helper ? `${helper.displayName}, ${helper.age}` : displayName}
                </Text>
              )}
              {!isOverVideo && helper && (
                <Text
                  variant="footnote"
                  color="textMuted"
                  numberOfLines={1}
                  maxFontSizeMultiplier={1.2}
                >
                  {formatWorkSummary(t, i18n.language, helper)}
                </Text>
              )}
            </Column>
            <IconButton
              variant={isOverVideo ? "media" : "plain"}
              icon="flag-outline"
              label={t("common.report")}
              onPress={() => setIsReportOpen(true)}
            />
          </Row>
        </View>
      </View>
      <ReportSheet
        isVisible={isReportOpen}
        target={{ id: route.params.helperId, displayName }}
        onClose={() => setIsReportOpen(false)}
        onHidden={navigation.goBack}
      />
    </Screen>
  );
}

function ProfileSkeleton() {
  const posterHeight = useWindowDimensions().height * POSTER_HEIGHT_FRACTION - TOP_BAR_HEIGHT;
  return (
    <Skeleton>
      <SkeletonBlock height={posterHeight} radius={radii.lg} />
      <SkeletonBlock width="45%" height={30} />
      <SkeletonBlock width="30%" />
      <SkeletonBlock height={48} radius={radii.md} />
      <SkeletonBlock height={170} radius={radii.lg} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  offlineNotice: { width: "100%" },
  topBar: { position: "absolute", top: 0, width: "100%" },
  topBarContent: { ...contentColumn, height: TOP_BAR_HEIGHT, paddingHorizontal: spacing.lg },
});
