import type { IconName } from "../../components/Icon";
import type { ReportReason } from "../../domain/reports";

export const REASON_ICONS: Record<ReportReason, IconName> = {
  harassment: "hand-left-outline",
  fraud: "cash-outline",
  unsafe_behaviour: "warning-outline",
  fake_profile: "person-outline",
  unpaid_wages: "wallet-outline",
  withheld_documents: "id-card-outline",
  other: "ellipsis-horizontal",
};
