import { useTranslation } from "react-i18next";

import { Icon } from "../../components/Icon";
import { Row } from "../../components/Stack";
import { Text } from "../../components/Text";
import { formatTime } from "../../i18n/dates";

export const DELIVERY_ICONS = {
  pending: "time-outline",
  sent: "checkmark",
  read: "checkmark-done",
  failed: "alert-circle",
} as const;

/** The state of the user's own message. `sentAt` is known once the server has stored it. */
export function DeliveryMark({
  status,
  sentAt,
}: {
  status: keyof typeof DELIVERY_ICONS;
  sentAt?: string;
}) {
  const { t } = useTranslation();
  const label = status === "pending" ? t("common.pending") : t(`chat.delivery.${status}`);
  return (
    <Row gap="xs" accessible aria-label={sentAt ? `${formatTime(sentAt)} · ${label}` : label}>
      <Text variant="footnote" color="onPrimary">
        {sentAt ? formatTime(sentAt) : label}
      </Text>
      <Icon name={DELIVERY_ICONS[status]} size={15} color="onPrimary" />
    </Row>
  );
}

export function ReceivedTime({ sentAt }: { sentAt: string }) {
  return (
    <Text variant="footnote" color="textFaint">
      {formatTime(sentAt)}
    </Text>
  );
}
