import { useState } from "react";
import { useTranslation } from "react-i18next";

import {
  useEndUserSubscriptionMutation,
  useGrantUserSubscriptionMutation,
} from "../../api/moderation";
import type { Schemas } from "../../api/types";
import { ConfirmActionSheet } from "../../components/ConfirmActionSheet";
import { DateTimeField } from "../../components/DateTimeField";
import { IconTile } from "../../components/IconTile";
import { ListGroup, ListRow } from "../../components/List";
import { addDays, getBangkokToday } from "../../domain/dates";
import { formatDate } from "../../i18n/dates";

const DEFAULT_GRANT_DAYS = 30;

interface Props {
  userId: string;
  name: string;
  access: Schemas["FamilyAccess"];
}

/** A family's access, with the admin's actions to grant and end it. */
export function SubscriptionControls({ userId, name, access }: Props) {
  const { t } = useTranslation();
  const [grantSubscription] = useGrantUserSubscriptionMutation();
  const [endSubscription] = useEndUserSubscriptionMutation();
  const [openSheet, setOpenSheet] = useState<"grant" | "end" | null>(null);
  const [endsOn, setEndsOn] = useState(() => addDays(getBangkokToday(), DEFAULT_GRANT_DAYS));

  const { entitlement, periodEnd, isGrant } = access;
  const isSubscriber = entitlement === "subscriber";
  const subscriptionSource = isGrant ? "granted" : "purchased";
  const grantLabel = t(isGrant ? "users.changeGrant" : "users.grant");

  return (
    <>
      <ListGroup title={t("more.Subscription")}>
        <ListRow
          leading={<IconTile icon="sparkles" tone={isSubscriber ? "success" : "neutral"} />}
          label={t(`users.access.${isSubscriber ? subscriptionSource : entitlement}`)}
          description={
            periodEnd ? t("users.accessUntil", { date: formatDate(t, periodEnd) }) : undefined
          }
        />
        {(!isSubscriber || isGrant) && (
          <ListRow icon="gift-outline" label={grantLabel} onPress={() => setOpenSheet("grant")} />
        )}
        {isSubscriber && (
          <ListRow
            isDestructive
            icon="close-circle-outline"
            label={t("users.endAccess")}
            hasChevron={false}
            onPress={() => setOpenSheet("end")}
          />
        )}
      </ListGroup>
      <ConfirmActionSheet
        isVisible={openSheet === "grant"}
        title={grantLabel}
        message={t("users.grantMessage", { name })}
        confirmLabel={t("common.save")}
        onConfirm={() => grantSubscription({ userId, endsOn }).unwrap()}
        onClose={() => setOpenSheet(null)}
      >
        <DateTimeField
          mode="date"
          label={t("users.grantEndDate")}
          hint={t("validation.grantEndDate")}
          value={endsOn}
          minimumDate={getBangkokToday()}
          onChange={setEndsOn}
        />
      </ConfirmActionSheet>
      <ConfirmActionSheet
        isVisible={openSheet === "end"}
        isDestructive
        title={t("users.endAccess")}
        message={t("users.endAccessMessage", { name })}
        confirmLabel={t("users.endAccess")}
        onConfirm={() => endSubscription(userId).unwrap()}
        onClose={() => setOpenSheet(null)}
      />
    </>
  );
}
