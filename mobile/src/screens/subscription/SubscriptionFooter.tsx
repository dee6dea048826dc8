import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "../../components/Button";
import { Notice } from "../../components/Notice";
import { Column } from "../../components/Stack";
import { Text } from "../../components/Text";
import { Touchable } from "../../components/Touchable";
import { getFirstRenewalDate, type SubscriptionSummary } from "../../domain/subscriptions";
import { formatDate } from "../../i18n/dates";
import { spacing, touchTargets } from "../../theme/spacing";
import { useOpenLegalPage } from "../common/useOpenLegalPage";
import type { SubscriptionActions } from "./useSubscriptionActions";

interface Props {
  actions: SubscriptionActions;
  summary: SubscriptionSummary | null | undefined;
  isSubscriber: boolean;
}

export function SubscriptionFooter({ actions, summary, isSubscriber }: Props) {
  const { t } = useTranslation();
  const openLegalPage = useOpenLegalPage();
  const plan = actions.billingQuery.currentData?.plan;
  const hasVendor = plan !== null;

  function renderMainAction() {
    const buttonProps = { size: "large", isLoading: actions.isBusy } as const;
    if (summary?.state === "granted" || !hasVendor) {
      return (
        <Button
          size="large"
          variant={isSubscriber ? "secondary" : "primary"}
          icon="mail-outline"
          label={t("subscription.contactUs")}
          onPress={() => openLegalPage("contact")}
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
    <Column>
      <Column gap="sm">
        {actions.errorMessage !== null && <Notice tone="danger" message={actions.errorMessage} />}
        {renderMainAction()}
      </Column>
      <View style={styles.links}>
        {hasVendor && !isSubscriber && (
          <FooterLink label={t("subscription.restore")} onPress={actions.restorePurchase} />
        )}
        <FooterLink label={t("subscription.terms")} onPress={() => openLegalPage("terms")} />
        <FooterLink label={t("subscription.privacy")} onPress={() => openLegalPage("privacy")} />
      </View>
    </Column>
  );
}

function FooterLink({ label, onPress }: { label: string; onPress: () => unknown }) {
  return (
    <Touchable onPress={onPress} style={styles.link}>
      <Text variant="captionStrong" color="primary" align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center" },
  link: {
    justifyContent: "center",
    maxWidth: "100%",
    minHeight: touchTargets.min,
    paddingHorizontal: spacing.md,
  },
});
