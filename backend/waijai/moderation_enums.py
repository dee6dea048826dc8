"""Value sets of report decisions and the audit log."""

from typing import Literal

ReportDecision = Literal["dismiss", "warn", "suspend"]
AuditAction = Literal[
    "document_viewed", "profile_approved", "profile_rejected", "reports_dismissed", "user_warned",
    "user_suspended", "user_reinstated", "subscription_granted", "subscription_ended",
    "reference_removed",
]  # fmt: skip
