import { useTranslation } from "react-i18next";

import type { OwnProfile } from "../../api/helperProfile";
import { Avatar } from "../../components/Avatar";
import { Icon } from "../../components/Icon";
import { Notice } from "../../components/Notice";
import { ScrollBody } from "../../components/Screen";
import { Skeleton, SkeletonBlock } from "../../components/Skeleton";
import { Column, Row } from "../../components/Stack";
import { Text } from "../../components/Text";
import type { Submission } from "../../domain/helperProfile";
import { radii } from "../../theme/spacing";
import { NotificationPermissionCard } from "../notifications/NotificationPermissionCard";
import { VerifyStatusBadge } from "../common/VerifyStatusBadge";
import { ExtrasSuggestion } from "./extras/ExtrasSuggestion";
import { VerificationTimeline } from "./VerificationTimeline";

const AVATAR_SIZE = 64;
const HOURS_PER_DAY = 24;

interface Props {
  /** The profile is pending or rejected. */
  profile: OwnProfile;
  submission: Submission;
  onRefresh: () => unknown;
}

export function VerificationStatus({ profile, submission, onRefresh }: Props) {
  const { t } = useTranslation();
  const { rejectionReason } = profile;
  const { displayName, video } = submission;
  const status = rejectionReason ? "rejected" : "pending";
  const outcome = rejectionReason === "background_check_failed" ? "checkFailed" : status;
  const isVideoReady = video.status === "ready";

  return (
    <ScrollBody onRefresh={onRefresh}>
      <Column gap="sm">
        <Row gap="md">
          <Avatar
            user={{ displayName, posterUrl: isVideoReady ? video.posterUrl : null }}
            size={AVATAR_SIZE}
          />
          <Column gap="xs" isFlexible>
            <Row>
              <VerifyStatusBadge status={status} />
            </Row>
            <Text role="heading" variant="h3">
              {t(`verification.heading.${outcome}`, { name: displayName })}
            </Text>
          </Column>
        </Row>
        <Text variant="caption" color="textMuted">
          {t(`verification.message.${outcome}`)}
        </Text>
        {profile.typicalWaitHours !== null && <TypicalWait hours={profile.typicalWaitHours} />}
      </Column>
      {video.status === "converting" && (
        <Notice tone="neutral" icon="hourglass-outline" message={t("ownProfile.preparingVideo")} />
      )}
      <VerificationTimeline profile={profile} submittedAt={submission.submittedAt} />
      {status === "pending" && <ExtrasSuggestion extras={profile.extras} />}
      {status === "pending" && <NotificationPermissionCard reason="review" />}
      <Row gap="xs" style={{ justifyContent: "center" }}>
        <Icon name="lock-closed" size={14} color="textMuted" />
        <Text variant="footnote" color="textMuted">
          {t("capture.idPrivacy")}
        </Text>
      </Row>
    </ScrollBody>
  );
}

function TypicalWait({ hours }: { hours: number }) {
  const { t } = useTranslation();
  const message =
    hours < HOURS_PER_DAY
      ? t("verification.waitHours", { count: hours })
      : t("verification.waitDays", { count: Math.round(hours / HOURS_PER_DAY) });
  return (
    <Row gap="xs">
      <Icon name="time-outline" size={16} />
      <Text variant="captionStrong">{message}</Text>
    </Row>
  );
}

export function VerificationSkeleton() {
  return (
    <Skeleton>
      <Row gap="lg">
        <SkeletonBlock width={AVATAR_SIZE} height={AVATAR_SIZE} radius={radii.pill} />
        <Column gap="md" isFlexible>
          <SkeletonBlock width="35%" />
          <SkeletonBlock width="70%" height={20} />
          <SkeletonBlock width="90%" />
        </Column>
      </Row>
      <SkeletonBlock height={260} radius={radii.lg} />
      <SkeletonBlock height={48} radius={radii.md} />
    </Skeleton>
  );
}
