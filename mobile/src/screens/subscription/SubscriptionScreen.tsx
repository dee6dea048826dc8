import { LinearGradient } from "expo-linear-gradient";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { paywallClosed } from "../../api/globalErrors";
import { meApi } from "../../api/me";
import { useGetSubscriptionQuery } from "../../api/subscriptions";
import { IconButton } from "../../components/IconButton";
import { Notice } from "../../components/Notice";
import { Screen, ScrollBody } from "../../components/Screen";
import { Column } from "../../components/Stack";
import { Text } from "../../components/Text";
import { useToast } from "../../components/Toast";
import { summarizeSubscription } from "../../domain/subscriptions";
import { getErrorMessage } from "../../i18n/labels";
import type { ScreenProps } from "../../navigation/types";
import { useAppDispatch, useAppSelector, useMe } from "../../store/hooks";
import { spacing } from "../../theme/spacing";
import { useTheme } from "../../theme/useTheme";
import { BenefitList } from "./BenefitList";
import { PurchaseLinks } from "./PurchaseLinks";
import { StatusCard, StatusCardSkeleton } from "./StatusCard";
import { SubscriptionFooter } from "./SubscriptionFooter";
import { SubscriptionIntro } from "./SubscriptionIntro";
import { useSubscriptionActions } from "./useSubscriptionActions";

// In a shorter window, or with larger text, a pinned footer would leave little room to read.
const MIN_PINNED_FOOTER_WINDOW_HEIGHT = 600;

/** The subscription's status, and the paywall while `session.paywall` is set. */
export function SubscriptionScreen({ navigation }: ScreenProps<"Subscription">) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { height, fontScale } = useWindowDimensions();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const paywall = useAppSelector((state) => state.session.paywall);
  const isSubscriber = useMe().family?.entitlement === "subscriber";
  // Access can lapse without an event, so the stored entitlement may be stale.
  meApi.useGetMeQuery();
  const { data: subscription, error, isFetching, refetch } = useGetSubscriptionQuery();
  const summary = subscription && summarizeSubscription(subscription);

  const actions = useSubscriptionActions(() => {
    showToast(t("subscription.welcome"));
    if (paywall && navigation.isFocused()) navigation.goBack();
  });

  useEffect(() => () => void dispatch(paywallClosed()), [dispatch]);

  const footer = (
    <SubscriptionFooter actions={actions} summary={summary} isSubscriber={isSubscriber} />
  );
  const canRestore = !isSubscriber && actions.billingQuery.currentData?.plan !== null;
  const isFooterPinned = height / fontScale >= MIN_PINNED_FOOTER_WINDOW_HEIGHT;

  return (
    <Screen footer={isFooterPinned && footer}>
      <LinearGradient colors={[colors.primaryMuted, colors.background]} style={styles.gradient} />
      <ScrollBody>
        <SubscriptionIntro
          helperName={paywall?.helperName}
          isSubscriber={isSubscriber}
          hasStatus={Boolean(summary)}
        />
        {summary && <StatusCard summary={summary} />}
        {isSubscriber && !subscription && isFetching && <StatusCardSkeleton />}
        {error && !isFetching && (
          <Notice
            message={getErrorMessage(t, error)}
            action={{ label: t("common.retry"), onPress: refetch }}
          />
        )}
        <BenefitList />
        {!isFooterPinned && footer}
        <Column>
          <Text variant="caption" color="textMuted" align="center">
            {t("subscription.wagesAreSeparate")}
          </Text>
          <PurchaseLinks onRestore={canRestore ? actions.restorePurchase : undefined} />
        </Column>
      </ScrollBody>
      <View style={[styles.closeButton, { top: insets.top + spacing.md }]}>
        <IconButton
          icon="close"
          variant="surface"
          label={t("common.close")}
          onPress={navigation.goBack}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  gradient: { position: "absolute", top: 0, left: 0, right: 0, height: 380 },
  closeButton: { position: "absolute", right: spacing.lg },
});
