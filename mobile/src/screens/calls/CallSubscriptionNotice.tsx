import { useTranslation } from "react-i18next";

import { showPaywall } from "../../api/globalErrors";
import type { UserSummary } from "../../api/types";
import { Notice } from "../../components/Notice";
import { getUserName } from "../../i18n/labels";
import { useAppDispatch } from "../../store/hooks";
import { useNeedsCallSubscription } from "./useStartCall";

/** Tells a family without a subscription that `otherUser` cannot call it. Others see nothing. */
export function CallSubscriptionNotice({ otherUser }: { otherUser: UserSummary }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  if (!useNeedsCallSubscription()) return null;
  const openPaywall = () =>
    dispatch(showPaywall({ helperName: otherUser.displayName ?? undefined }));
  return (
    <Notice
      icon="videocam-off-outline"
      message={t("calls.subscriptionNotice", { name: getUserName(t, otherUser) })}
      action={{ label: t("subscription.subscribe"), onPress: openPaywall }}
    />
  );
}
