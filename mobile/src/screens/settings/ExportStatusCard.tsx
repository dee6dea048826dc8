import { useTranslation } from "react-i18next";

import type { Schemas } from "../../api/types";
import { Card } from "../../components/Card";
import { IconTile } from "../../components/IconTile";
import { Column, Row } from "../../components/Stack";
import { Text } from "../../components/Text";
import { BYTES_PER_MEGABYTE } from "../../domain/mediaLimits";
import { formatDateTime } from "../../i18n/dates";

const STATUS_TILES = {
  pending: { icon: "hourglass", tone: "warning" },
  ready: { icon: "checkmark-circle", tone: "success" },
  failed: { icon: "alert-circle", tone: "danger" },
} as const;

export function ExportStatusCard({ accountExport }: { accountExport: Schemas["ExportResponse"] }) {
  const { t } = useTranslation();
  const { status, sizeBytes, expiresAt } = accountExport;
  const megabytes = Math.ceil(((sizeBytes ?? 0) / BYTES_PER_MEGABYTE) * 10) / 10;
  return (
    <Card isHighlighted={status === "ready"}>
      <Row gap="md" aria-live="polite" style={{ alignItems: "flex-start" }}>
        <IconTile {...STATUS_TILES[status]} size={44} />
        <Column isFlexible>
          <Text variant="bodyStrong">{t(`export.${status}.title`)}</Text>
          <Text variant="caption" color="textMuted">
            {t(`export.${status}.description`, { megabytes, time: formatDateTime(t, expiresAt) })}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}
