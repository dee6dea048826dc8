import type { Schemas } from "../../api/types";
import type { IconName } from "../../components/Icon";
import type { Tone } from "../../theme/useTheme";

type AuditEntry = Schemas["AuditEntryResponse"];

export const AUDIT_TILES: Record<AuditEntry["action"], { icon: IconName; tone: Tone }> = {
  document_viewed: { icon: "id-card", tone: "blue" },
  profile_approved: { icon: "checkmark-circle", tone: "success" },
  profile_rejected: { icon: "close-circle", tone: "danger" },
  reports_dismissed: { icon: "flag", tone: "neutral" },
  user_warned: { icon: "warning", tone: "warning" },
  user_suspended: { icon: "pause-circle", tone: "danger" },
  user_reinstated: { icon: "play-circle", tone: "success" },
  subscription_granted: { icon: "gift", tone: "primary" },
  subscription_ended: { icon: "remove-circle", tone: "neutral" },
  support_message_sent: { icon: "chatbubble", tone: "blue" },
  support_closed: { icon: "checkmark-done", tone: "neutral" },
  reference_removed: { icon: "trash", tone: "neutral" },
  attachment_viewed: { icon: "image", tone: "blue" },
  background_check_started: { icon: "hourglass", tone: "warning" },
  note_added: { icon: "create", tone: "purple" },
  note_deleted: { icon: "trash", tone: "neutral" },
  recovery_started: { icon: "key", tone: "warning" },
  recovery_cancelled: { icon: "key", tone: "neutral" },
  recovery_completed: { icon: "key", tone: "success" },
};
