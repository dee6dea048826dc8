import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { OwnProfile } from "../../api/helperProfile";
import { Card } from "../../components/Card";
import type { IconName } from "../../components/Icon";
import { IconTile } from "../../components/IconTile";
import { Column, Row } from "../../components/Stack";
import { Text } from "../../components/Text";
import { formatDateTime, formatShortDate } from "../../i18n/dates";
import { spacing } from "../../theme/spacing";
import { type Tone, useTheme } from "../../theme/useTheme";
import { RejectionNotice } from "./RejectionNotice";

interface Props {
  profile: OwnProfile;
  submittedAt: string;
}

export function VerificationTimeline({ profile, submittedAt }: Props) {
  const { t } = useTranslation();
  const { rejectionReason, reviewedAt } = profile;
  const hasFailedCheck = rejectionReason === "background_check_failed";
  const checkStartedAt = profile.submission?.backgroundCheckStartedAt;
  return (
    <Card style={styles.card}>
      <Stage
        icon="checkmark"
        tone="success"
        title={t("verification.submitted")}
        description={formatDateTime(t, submittedAt)}
      />
      {rejectionReason && reviewedAt ? (
        <Stage
          icon="alert"
          tone="danger"
          title={t(`rejectionReasons.${rejectionReason}`)}
          description={formatDateTime(t, reviewedAt)}
          isLast={hasFailedCheck}
        >
          <RejectionNotice profile={profile} />
        </Stage>
      ) : (
        <Stage
          icon={checkStartedAt ? "checkmark" : "time-outline"}
          tone={checkStartedAt ? "success" : "warning"}
          title={t("verification.review")}
          description={t(checkStartedAt ? "verification.reviewDone" : "verification.reviewHint")}
        />
      )}
      {!hasFailedCheck && (
        <>
          <Stage
            icon="search-outline"
            tone={checkStartedAt ? "warning" : "neutral"}
            title={t("verification.background")}
            description={
              checkStartedAt
                ? t("verification.backgroundStarted", { date: formatShortDate(t, checkStartedAt) })
                : t("verification.backgroundHint")
            }
          />
          <Stage
            icon="eye-outline"
            tone="neutral"
            title={t("verification.visible")}
            description={t("verification.visibleHint")}
            isLast
          />
        </>
      )}
    </Card>
  );
}

interface StageProps {
  icon: IconName;
  tone: Tone;
  title: string;
  description: string;
  isLast?: boolean;
  children?: ReactNode;
}

function Stage({ icon, tone, title, description, isLast, children }: StageProps) {
  const { colors } = useTheme();
  return (
    <Row gap="md" style={styles.stage}>
      <Column style={styles.indicator}>
        <IconTile icon={icon} tone={tone} size={36} isRound />
        {!isLast && <View style={[styles.line, { backgroundColor: colors.border }]} />}
      </Column>
      <Column gap="sm" isFlexible style={!isLast && styles.bottomPadding}>
        <Column>
          <Text variant="bodyStrong" color={tone === "neutral" ? "textMuted" : "text"}>
            {title}
          </Text>
          <Text variant="caption" color="textMuted">
            {description}
          </Text>
        </Column>
        {children}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0 },
  stage: { alignItems: "stretch" },
  indicator: { alignItems: "center" },
  line: { flex: 1, width: 2 },
  bottomPadding: { paddingBottom: spacing.lg },
});
