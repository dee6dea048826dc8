import { useTranslation } from "react-i18next";

import type { OwnProfile } from "../../api/helperProfile";
import { Column } from "../../components/Stack";
import { Text } from "../../components/Text";
import { useMe } from "../../store/hooks";
import { radii, spacing } from "../../theme/spacing";
import { useTheme } from "../../theme/useTheme";
import { AutoTranslatedText } from "../common/AutoTranslatedText";

interface Props {
  profile: Pick<OwnProfile, "rejectionReason" | "reviewNote">;
  /** Titles the notice with the reason, where the screen does not already show it. */
  isReasonShown?: boolean;
}

export function RejectionNotice({
  profile: { rejectionReason, reviewNote },
  isReasonShown,
}: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const me = useMe();
  if (!rejectionReason || (!isReasonShown && !reviewNote)) return null;
  return (
    <Column
      gap="xs"
      style={{ padding: spacing.md, borderRadius: radii.md, backgroundColor: colors.dangerMuted }}
    >
      <Text variant="captionStrong" color="danger">
        {t(isReasonShown ? `rejectionReasons.${rejectionReason}` : "verification.note")}
      </Text>
      {reviewNote !== null && (
        <AutoTranslatedText variant="caption" source="review_note" id={me.id} text={reviewNote} />
      )}
    </Column>
  );
}
