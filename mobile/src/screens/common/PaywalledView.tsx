import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";

import { showPaywall } from "../../api/globalErrors";
import { useGetSubscriptionQuery } from "../../api/subscriptions";
import { PortraitFan } from "../../components/PortraitFan";
import { StateView } from "../../components/StateView";
import { summarizeSubscription } from "../../domain/subscriptions";
import { formatDate } from "../../i18n/dates";
import { useAppDispatch } from "../../store/hooks";

const MIN_ARTWORK_WINDOW_WIDTH = 360;

/** Replaces content that needs a subscription, and says why the family has no access. */
export function PaywalledView({ onSubscribed }: { onSubscribed: () => unknown }) {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const dispatch = useAppDispatch();
  const { data: subscription, isLoading } = useGetSubscriptionQuery();
  const summary = subscription && summarizeSubscription(subscription);

  function getTexts() {
    if (summary?.state === "ended" || summary?.state === "unpaid") {
      const date = formatDate(t, summary.date);
      return {
        title: t(`subscription.states.${summary.state}.title`),
        message: t(`subscription.states.${summary.state}.detail`, { date }),
      };
    }
    const message = isLoading ? undefined : t("states.paywalledMessage");
    return { title: t("states.paywalledTitle"), message };
  }

  async function openPaywall() {
    if (await dispatch(showPaywall())) onSubscribed();
  }

  return (
    <StateView
      {...getTexts()}
      icon="lock-closed"
      artwork={width >= MIN_ARTWORK_WINDOW_WIDTH ? <PortraitFan set="paywall" /> : undefined}
      action={{ label: t("states.paywalledAction"), onPress: openPaywall }}
    />
  );
}
