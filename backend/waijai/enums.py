"""Value sets shared by models and schemas."""

from typing import Literal

Role = Literal["family", "helper", "admin"]
UserStatus = Literal["active", "suspended", "deleted"]
UiLanguage = Literal["en", "th", "ja", "zh", "fr", "my", "lo"]
Language = Literal[
    "en", "th", "ja", "zh", "fr", "my", "lo", "km", "vi", "fil", "id", "ms", "ko", "hi",
    "ne", "bn", "ta", "ar", "he", "ru", "de", "es", "it", "pt", "nl", "sv", "tr",
]  # fmt: skip

RoleType = Literal["nanny", "maid", "both"]
LiveIn = Literal["yes", "no", "either"]
Skill = Literal[
    "infant_care", "toddler_care", "homework_help", "elder_care", "first_aid", "thai_cooking",
    "international_cooking", "cleaning", "laundry", "shopping", "pet_care", "driving",
]  # fmt: skip
ChildAge = Literal["baby", "toddler", "preschool", "school_age"]
Pet = Literal["dog", "cat", "other"]
LanguageLevel = Literal["basic", "everyday", "fluent", "native"]
VerifyStatus = Literal["draft", "pending", "approved", "rejected"]
# "superseded": the helper changed or withdrew it before a decision.
SubmissionStatus = Literal["pending", "approved", "rejected", "superseded"]
RejectionReason = Literal[
    "name_mismatch", "birth_year_mismatch", "video_unclear", "video_contact_details",
    "face_mismatch", "id_unreadable", "id_not_accepted", "work_permit_missing",
    "background_check_failed", "other",
]  # fmt: skip
VideoRendition = Literal["720p", "360p", "poster"]

Entitlement = Literal["subscriber", "free_tier", "paywalled"]
SubscriptionStatus = Literal["none", "active", "past_due", "cancelled"]
SwipeDecision = Literal["like", "pass"]
JobPostStatus = Literal["open", "closed"]

MessageKind = Literal[
    "text",
    "photo",
    "voice",
    "offer",
    "offer_answer",
    "hire_ended",
    "call",
    "interview",
    "interview_answer",
    "job_post",
    "hire_entry",
]
OfferStatus = Literal["sent", "countered", "accepted", "declined", "withdrawn"]
HireStatus = Literal["active", "ended"]
HireEntryKind = Literal[
    "annual_leave", "sick_leave", "personal_leave", "unpaid_leave", "family_away", "extra_hours",
    "expense", "bonus", "advance",
]  # fmt: skip
HireEntryStatus = Literal["pending", "accepted", "declined", "withdrawn", "cancelled"]
# "recorded": the entry applied at once. "requested": it awaits the other member's answer.
HireEntryEvent = Literal[
    "recorded", "requested", "accepted", "declined", "withdrawn", "cancellation_requested",
    "cancellation_declined", "cancellation_withdrawn", "cancelled", "excess_paid",
]  # fmt: skip
ExpenseCategory = Literal["transport", "food", "household", "child", "medicine", "other"]
TaskCategory = Literal["cleaning", "childcare", "cooking", "laundry", "shopping", "other"]
Recurrence = Literal["once", "workdays", "daily", "weekly"]
SkipReason = Literal["no_time", "no_supplies", "not_needed", "unwell", "other"]
CallStatus = Literal["ringing", "active", "ended", "missed"]
CallEndReason = Literal["declined", "busy", "unreachable", "cancelled", "failed"]
InterviewMode = Literal["video", "in_person", "trial_day"]
InterviewStatus = Literal["proposed", "scheduled", "declined", "cancelled"]
GuideEntryKind = Literal["child", "note", "contact"]
GuideNoteTopic = Literal["rules", "food", "cleaning", "appliances", "pets", "other"]
LogEntryKind = Literal[
    "arrival", "departure", "meal", "nap", "nappy", "medicine", "play", "photo", "note",
]  # fmt: skip
LogDetail = Literal[
    "ate_all", "ate_some", "ate_nothing", "milk", "wet", "dirty", "dry", "outside", "inside",
    "reading",
]  # fmt: skip
ReferencePart = Literal["text", "reply"]

ReportReason = Literal[
    "harassment", "fraud", "unsafe_behaviour", "fake_profile", "unpaid_wages",
    "withheld_documents", "other",
]  # fmt: skip
SupportStatus = Literal["unanswered", "answered", "closed"]
ReportStatus = Literal["open", "dismissed", "actioned"]
ReportDecision = Literal["dismiss", "warn", "suspend"]
AuditAction = Literal[
    "document_viewed", "profile_approved", "profile_rejected", "reports_dismissed", "user_warned",
    "user_suspended", "user_reinstated", "subscription_granted", "subscription_ended",
    "reference_removed", "note_added", "note_deleted", "recovery_started", "recovery_cancelled",
    "recovery_completed", "attachment_viewed", "background_check_started",
    "support_message_sent", "support_closed",
]  # fmt: skip

NotificationKind = Literal[
    "message", "missed_call", "liked", "profile_approved", "profile_rejected",
    "work_permit_expiring", "helpers_matched", "jobs_matched",
    "offer_received", "offer_declined", "offer_withdrawn", "hire_started", "hire_ended",
    "task_added", "task_edited", "task_deleted", "task_done", "task_reopened",
    "interview_proposed", "interview_scheduled", "interview_declined", "interview_cancelled",
    "guide_updated", "reference_received", "reference_reply", "warning",
    "terms_accepted", "task_skipped",
    "tasks_changed", "interview_auto_cancelled", "reinstated", "hire_entry", "holidays_changed",
    "pay_due", "pay_marked_paid", "pay_corrected", "pay_received", "pay_disputed",
    "pay_leave_bonus", "notice_given", "notice_withdrawn", "log_medicine", "log_summary",
    "support_message",
]  # fmt: skip
