import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Button } from "../../components/Button";
import { Notice } from "../../components/Notice";
import { Column } from "../../components/Stack";
import { Text } from "../../components/Text";
import { getFirstRenewalDate, type SubscriptionSummary } from "../../domain/subscriptions";
import { formatDate } from "../../i18n/dates";
import { PlanSummary } from "./PlanSummary";
import type { SubscriptionActions } from "./useSubscriptionActions";

interface Props {
  actions: SubscriptionActions;
  summary: SubscriptionSummary | null | undefined;
  isSubscriber: boolean;
}

/** The price and the action that it applies to, which always show together. */
export function SubscriptionFooter({ actions, summary, isSubscriber }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const plan = actions.billingQuery.currentData?.plan;
  const hasVendor = plan !== null;

  function renderMainAction() {
    const buttonProps = { size: "large", isLoading: actions.isBusy } as const;
    if (summary?.state === "granted" || !hasVendor) {
      return (
        <Button
          size="large"
          variant={isSubscriber ? "secondary" : "primary"}
          icon="chatbubble-outline"
          label={t("subscription.contactUs")}
          onPress={() => navigation.navigate("Support")}
        />
      );
    }
    if (summary?.state === "pastDue" || summary?.state === "unpaid") {
      return (
        <Button
          {...buttonProps}
          label={t("subscription.updatePayment")}
          onPress={actions.manageSubscription}
        />
      );
    }
    if (isSubscriber) {
      return (
        <Button
          {...buttonProps}
          variant="secondary"
          label={t("subscription.manage")}
          onPress={actions.manageSubscription}
        />
      );
    }
    return (
      <>
        <Button
          {...buttonProps}
          label={t("subscription.subscribe")}
          isDisabled={!plan}
          onPress={actions.purchaseSubscription}
        />
        {plan && (
          <Text variant="footnote" color="textMuted" align="center">
            {t("subscription.renewal", {
              price: plan.priceText,
              date: formatDate(t, getFirstRenewalDate(plan)),
            })}
          </Text>
        )}
      </>
    );
  }

  return (
    <Column gap="sm">
      {summary?.state !== "granted" && (
        <PlanSummary billingQuery={actions.billingQuery} isSubscriber={isSubscriber} />
      )}
      {actions.errorMessage !== null && <Notice tone="danger" message={actions.errorMessage} />}
      {renderMainAction()}
    </Column>
  );
}
