"""One entry for each HTTP operation and socket event: a valid request, and who may make it."""

from collections.abc import Callable
from dataclasses import dataclass

from tests.access.account_setups import add_admin_note, add_change_code, add_session
from tests.access.attachment_setups import (
    add_new_attachment_id,
    add_photo_upload,
    add_received_photo,
    add_sent_photo,
)
from tests.access.log_setups import add_log_entry
from tests.access.pay_setups import add_ending_hire, add_paid_hire, add_payable_hire
from tests.access.scenario import (
    add_active_call,
    add_deletion_code,
    add_empty_guide,
    add_expense_request,
    add_export,
    add_free_tier_family,
    add_guide_entry,
    add_hire,
    add_interview,
    add_offer,
    add_past_job,
    add_pending_review,
    add_recommendation,
    add_reference,
    add_report,
    add_ringing_call,
    add_sign_in_code,
    add_worked_hire,
)
from tests.access.support_setups import add_appeal_code, add_support_conversation
from tests.factories.hire_entries import ACCEPT_BODY, EXPENSE_BODY, HOLIDAYS_BODY
from tests.factories.hires import build_offer_body, build_task_body
from tests.factories.household import CHILD_BODY, CONTACT_BODY, NOTE_BODY, build_reference_body
from tests.factories.interviews import ACCEPTANCE_BODY, build_interview_body
from tests.factories.job_posts import JOB_POST_BODY
from tests.factories.past_jobs import PAST_JOB_BODY
from tests.factories.pay import build_payment_body
from tests.support.media import build_photo, build_video
from tests.support.sign_in import FAMILY_SIGN_UP
from tests.support.voice import build_voice

# The roles that may call an operation. The first one makes the valid request.
PUBLIC = ()
FAMILY = ("family",)
HELPER = ("helper",)
ADMIN = ("admin",)
MEMBERS = ("family", "helper")
MEMBERS_AS_HELPER = ("helper", "family")
EVERY_ROLE = ("family", "helper", "admin")

SUCCESS = "2xx"


@dataclass(frozen=True)
class Access:
    """The expected status for a caller with a permitted role."""

    # Another user, who names the pair's records.
    unrelated: int | str
    # A member of the pair whom the other one blocked.
    blocked: int | str
    # A member of the pair who reported the other one.
    reporter: int | str
    # A member of the pair whom the other one reported. Most requests succeed, which tells nothing.
    reported: int | str = SUCCESS


# It concerns only the caller, or is open to every user of the role.
UNRESTRICTED = Access(unrelated=SUCCESS, blocked=SUCCESS, reporter=SUCCESS)
OWNER_ONLY = Access(unrelated=404, blocked=SUCCESS, reporter=SUCCESS)
LISTED_PROFILE = Access(unrelated=SUCCESS, blocked=403, reporter=404)
LISTED_POST = Access(unrelated=SUCCESS, blocked=404, reporter=404)
PAIR_READ = Access(unrelated=404, blocked=SUCCESS, reporter=404)
PAIR_WRITE = Access(unrelated=404, blocked=403, reporter=404)
ATTACHMENT_READ = Access(unrelated=404, blocked=403, reporter=404)
# A report closes the open offer and interview.
PAIR_ANSWER = Access(unrelated=404, blocked=403, reporter=404, reported=409)
TASK_WRITE = Access(unrelated=404, blocked=403, reporter=404, reported=403)
GUIDE_WRITE = Access(unrelated=404, blocked=403, reporter=SUCCESS, reported=403)
GUIDE_DELETION = Access(unrelated=404, blocked=SUCCESS, reporter=SUCCESS, reported=403)
GUIDE_READ = Access(unrelated=404, blocked=403, reporter=SUCCESS)
# A block or a report ends the call, after which no signal is relayed.
LIVE_CALL = Access(unrelated=404, blocked=404, reporter=404, reported=404)


@dataclass(frozen=True)
class Operation:
    roles: tuple[str, ...]
    access: Access = UNRESTRICTED
    # `body` is JSON with `$name` placeholders, or a function that returns the bytes of an upload.
    body: dict | Callable[[], bytes] | None = None
    setup: Callable | None = None


MESSAGE = {"chatId": "$chat_id", "clientId": "$new_id", "text": "Hello"}
OFFER = build_offer_body(id="$new_id")
TASK = build_task_body(id="$new_id")
TICK = {"clientId": "$new_id", "date": "$today", "isDone": True, "tappedAt": "$now"}
CALL = {"callId": "$call_id"}
CODE = {"email": "$email", "code": "$code"}
HELPER_PROFILE = {
    "displayName": "Mali",
    "birthYear": 1992,
    "roleType": "both",
    "skills": ["cleaning"],
    "languages": ["th"],
    "experienceYears": 6,
    "salaryThb": 16_000,
    "liveIn": "no",
    "district": "1039",
    "videoId": "$video_id",
    "documentId": "$document_id",
    "bgConsent": True,
    "isReviewConfirmed": True,
}
CHECKLIST = {
    "submissionNumber": 1,
    "isNameMatched": True,
    "isIdentityMatched": True,
    "isAdult": True,
    "isVideoFreeOfContacts": True,
    "workPermitExpiresOn": None,
}
APPROVAL = CHECKLIST | {"isBackgroundClear": True, "backgroundCheckedOn": "$today"}
REJECTION = {"submissionNumber": 1, "reason": "other", "note": "Please try again."}

SUPPORT_MESSAGE = {"clientId": "$new_id", "text": "Hello"}
SUPPORT_READ = Operation(EVERY_ROLE, OWNER_ONLY, setup=add_support_conversation)

OPERATIONS = {
    "check_liveness": Operation(PUBLIC),
    "check_readiness": Operation(PUBLIC),
    # Accounts
    "request_sign_in_code": Operation(PUBLIC, body={"email": "$new_id@example.com"}),
    "sign_in_with_code": Operation(PUBLIC, body=CODE, setup=add_sign_in_code),
    "sign_in_with_google": Operation(
        PUBLIC, body={"idToken": "test-google:$new_id@gmail.com", "signUp": FAMILY_SIGN_UP}
    ),
    "request_deletion_code": Operation(PUBLIC, body={"email": "$new_id@example.com"}),
    "confirm_deletion": Operation(PUBLIC, body=CODE, setup=add_deletion_code),
    "delete_me": Operation(EVERY_ROLE),
    "start_export": Operation(EVERY_ROLE),
    "get_export": Operation(EVERY_ROLE),
    "download_export": Operation(EVERY_ROLE, OWNER_ONLY, setup=add_export),
    "sign_out": Operation(EVERY_ROLE),
    "list_sessions": Operation(EVERY_ROLE),
    "sign_out_device": Operation(EVERY_ROLE, OWNER_ONLY, setup=add_session),
    "request_email_change_code": Operation(EVERY_ROLE, body={"email": "$new_id@example.com"}),
    "change_email": Operation(EVERY_ROLE, body=CODE, setup=add_change_code),
    "get_me": Operation(EVERY_ROLE),
    "update_preferences": Operation(EVERY_ROLE, body={"uiLang": "th"}),
    "update_family_profile": Operation(FAMILY, body={"displayName": "Anna", "district": "1001"}),
    # Helper profiles and their review
    "get_own_helper_profile": Operation(HELPER),
    "get_profile_preview": Operation(HELPER),
    "submit_helper_profile": Operation(HELPER, Access(422, SUCCESS, SUCCESS), HELPER_PROFILE),
    "set_listing_pause": Operation(HELPER, body={"isPaused": True}),
    "update_profile_extras": Operation(HELPER, body={"bio": "I love cooking"}),
    "save_past_job": Operation(HELPER, OWNER_ONLY, PAST_JOB_BODY, add_past_job),
    "delete_past_job": Operation(HELPER, setup=add_past_job),
    "upload_video": Operation(HELPER, OWNER_ONLY, build_video),
    "get_uploaded_video": Operation(HELPER, OWNER_ONLY),
    "upload_document": Operation(HELPER, OWNER_ONLY, build_photo),
    "list_review_queue": Operation(ADMIN, setup=add_pending_review),
    "get_profile_review": Operation(ADMIN, setup=add_pending_review),
    "get_id_document": Operation(ADMIN, setup=add_pending_review),
    "approve_profile": Operation(ADMIN, body=APPROVAL, setup=add_pending_review),
    "start_background_check": Operation(ADMIN, body=CHECKLIST, setup=add_pending_review),
    "reject_profile": Operation(ADMIN, body=REJECTION, setup=add_pending_review),
    # Discovery
    "get_feed": Operation(FAMILY),
    "get_recommendations": Operation(FAMILY),
    "explain_recommendation": Operation(FAMILY, LISTED_PROFILE, setup=add_recommendation),
    "open_helper_profile": Operation(FAMILY, LISTED_PROFILE),
    "set_swipe": Operation(FAMILY, LISTED_PROFILE, {"decision": "like"}),
    "undo_swipe": Operation(FAMILY),
    "get_pass_summary": Operation(FAMILY),
    "clear_passes": Operation(FAMILY),
    "get_shortlist": Operation(FAMILY),
    "set_shortlist_note": Operation(FAMILY, LISTED_PROFILE, {"text": "Call on Monday"}),
    "get_match_alert": Operation(MEMBERS),
    "set_helper_alert": Operation(FAMILY, body={"roleType": "nanny"}),
    "set_job_alert": Operation(HELPER, body={"liveIn": "yes"}),
    "delete_match_alert": Operation(MEMBERS),
    # Subscriptions and job posts
    "get_subscription": Operation(FAMILY),
    "submit_receipt": Operation(FAMILY, body={"receipt": "test-receipt:active:$new_id"}),
    "list_job_posts": Operation(FAMILY),
    "list_job_answers": Operation(FAMILY, OWNER_ONLY),
    "create_job_post": Operation(FAMILY, body=JOB_POST_BODY | {"id": "$new_id"}),
    "update_job_post": Operation(FAMILY, OWNER_ONLY, JOB_POST_BODY),
    "set_job_post_status": Operation(FAMILY, OWNER_ONLY, {"status": "closed"}),
    "delete_job_post": Operation(FAMILY, OWNER_ONLY),
    "list_job_board": Operation(HELPER),
    "get_job_board_post": Operation(HELPER, LISTED_POST),
    # Chat
    "open_chat": Operation(MEMBERS, LISTED_PROFILE, {"helperId": "$helper_id"}),
    "list_chats": Operation(MEMBERS),
    "get_chat": Operation(MEMBERS, PAIR_READ),
    "list_messages": Operation(MEMBERS, PAIR_READ),
    "send_message": Operation(MEMBERS, PAIR_WRITE, MESSAGE),
    "message.send": Operation(MEMBERS, PAIR_WRITE, MESSAGE),
    "read": Operation(MEMBERS, PAIR_READ, {"chatId": "$chat_id", "sequenceNumber": 1}),
    "create_translation": Operation(
        EVERY_ROLE, PAIR_READ, {"source": "message", "id": "$message_id"}
    ),
    # Attachments
    "upload_voice": Operation(MEMBERS, PAIR_WRITE, build_voice, add_new_attachment_id),
    "upload_photo": Operation(MEMBERS, PAIR_WRITE, build_photo, add_new_attachment_id),
    "send_attachment_message": Operation(
        MEMBERS, PAIR_WRITE, MESSAGE | {"attachmentId": "$attachment_id"}, add_photo_upload
    ),
    "get_attachment": Operation(EVERY_ROLE, ATTACHMENT_READ, setup=add_received_photo),
    "get_attachment_thumbnail": Operation(EVERY_ROLE, ATTACHMENT_READ, setup=add_received_photo),
    "delete_message_attachment": Operation(MEMBERS, OWNER_ONLY, setup=add_sent_photo),
    "list_deleted_attachments": Operation(MEMBERS, PAIR_READ),
    # Support
    "get_support_conversation": SUPPORT_READ,
    "list_support_messages": SUPPORT_READ,
    "list_deleted_support_photos": SUPPORT_READ,
    "send_support_message": Operation(
        EVERY_ROLE, OWNER_ONLY, SUPPORT_MESSAGE, add_support_conversation
    ),
    "mark_support_read": Operation(
        EVERY_ROLE, OWNER_ONLY, {"sequenceNumber": 1}, add_support_conversation
    ),
    "upload_support_photo": Operation(
        EVERY_ROLE, OWNER_ONLY, build_photo, add_support_conversation
    ),
    "delete_support_photo": Operation(EVERY_ROLE, OWNER_ONLY, setup=add_support_conversation),
    "list_support_inbox": Operation(ADMIN, setup=add_support_conversation),
    "close_support_conversation": Operation(
        ADMIN, body={"sequenceNumber": 1}, setup=add_support_conversation
    ),
    "request_appeal_code": Operation(PUBLIC, body={"email": "$new_id@example.com"}),
    "submit_appeal": Operation(PUBLIC, body=CODE | SUPPORT_MESSAGE, setup=add_appeal_code),
    # Interviews
    "list_open_interviews": Operation(MEMBERS, setup=add_interview),
    "create_interview": Operation(MEMBERS, PAIR_WRITE, build_interview_body(id="$new_id")),
    "accept_interview": Operation(MEMBERS_AS_HELPER, PAIR_ANSWER, ACCEPTANCE_BODY, add_interview),
    "decline_interview": Operation(MEMBERS_AS_HELPER, PAIR_ANSWER, setup=add_interview),
    "cancel_interview": Operation(MEMBERS, PAIR_WRITE, setup=add_interview),
    # Offers, hires and tasks
    "list_chat_offers": Operation(MEMBERS, PAIR_READ, setup=add_offer),
    "get_labour_law": Operation(MEMBERS),
    "preview_terms": Operation(MEMBERS, body=OFFER | {"startTime": "08:00"}),
    "get_offer_defaults": Operation(FAMILY, PAIR_READ),
    "create_offer": Operation(MEMBERS, PAIR_WRITE, OFFER),
    "create_counter_offer": Operation(MEMBERS_AS_HELPER, PAIR_ANSWER, OFFER, add_offer),
    "revise_offer": Operation(MEMBERS, PAIR_ANSWER, OFFER, add_offer),
    "accept_offer": Operation(MEMBERS_AS_HELPER, PAIR_ANSWER, setup=add_offer),
    "decline_offer": Operation(MEMBERS_AS_HELPER, PAIR_ANSWER, setup=add_offer),
    "withdraw_offer": Operation(MEMBERS, PAIR_WRITE, setup=add_offer),
    "list_hires": Operation(MEMBERS, setup=add_hire),
    "list_hire_offers": Operation(MEMBERS, OWNER_ONLY, setup=add_hire),
    "list_agreements": Operation(MEMBERS, setup=add_hire),
    "get_agreement": Operation(MEMBERS, OWNER_ONLY, setup=add_hire),
    "end_hire": Operation(MEMBERS, OWNER_ONLY, setup=add_hire),
    "get_hire_setup": Operation(FAMILY, OWNER_ONLY, setup=add_hire),
    "copy_previous_hire": Operation(FAMILY, TASK_WRITE, setup=add_hire),
    "list_tasks": Operation(MEMBERS, OWNER_ONLY, setup=add_hire),
    "list_completions": Operation(MEMBERS, OWNER_ONLY, setup=add_hire),
    "create_task": Operation(MEMBERS, TASK_WRITE, TASK, add_hire),
    "update_task": Operation(MEMBERS, TASK_WRITE, TASK | {"version": 1}, add_hire),
    "delete_task": Operation(MEMBERS, TASK_WRITE, setup=add_hire),
    "tick_task": Operation(MEMBERS, TASK_WRITE, TICK, add_hire),
    # Pay statements and notice
    "list_pay_statements": Operation(MEMBERS, OWNER_ONLY, setup=add_paid_hire),
    "record_payment": Operation(
        FAMILY, OWNER_ONLY, build_payment_body(paidOn="$today"), add_payable_hire
    ),
    "correct_paid_amount": Operation(FAMILY, OWNER_ONLY, {"paidThb": 14_000}, add_paid_hire),
    "record_received_amount": Operation(HELPER, OWNER_ONLY, {"receivedThb": 0}, add_paid_hire),
    "add_leave_bonus": Operation(FAMILY, OWNER_ONLY, setup=add_ending_hire),
    "give_notice": Operation(MEMBERS, OWNER_ONLY, {"lastWorkingDay": "$today"}, add_payable_hire),
    "withdraw_notice": Operation(MEMBERS, OWNER_ONLY, setup=add_payable_hire),
    # Calendars
    "get_calendar": Operation(MEMBERS, OWNER_ONLY, setup=add_expense_request),
    "list_holidays": Operation(MEMBERS, OWNER_ONLY, setup=add_expense_request),
    "choose_holidays": Operation(FAMILY, TASK_WRITE, HOLIDAYS_BODY, add_expense_request),
    "preview_hire_entry": Operation(MEMBERS, OWNER_ONLY, EXPENSE_BODY, add_expense_request),
    "create_hire_entry": Operation(
        MEMBERS, TASK_WRITE, EXPENSE_BODY | {"id": "$new_id"}, add_expense_request
    ),
    "apply_entry_action": Operation(MEMBERS, TASK_WRITE, ACCEPT_BODY, add_expense_request),
    # Day logs. tests/day_logs/test_restrictions.py covers the helper, to whom a log closes.
    "get_log_week": Operation(MEMBERS, OWNER_ONLY, setup=add_log_entry),
    "save_log_entry": Operation(
        MEMBERS, TASK_WRITE, {"version": 2, "kind": "meal", "occurredAt": "$now"}, add_log_entry
    ),
    "delete_log_entry": Operation(MEMBERS, GUIDE_DELETION, setup=add_log_entry),
    "attach_log_photo": Operation(
        MEMBERS, TASK_WRITE, {"attachmentId": "$upload_id"}, add_log_entry
    ),
    "delete_log_photo": Operation(MEMBERS, GUIDE_DELETION, setup=add_log_entry),
    # Household guides and references
    "get_guide": Operation(MEMBERS_AS_HELPER, GUIDE_READ, setup=add_guide_entry),
    "save_guide_child": Operation(FAMILY, GUIDE_WRITE, CHILD_BODY, add_guide_entry),
    "save_guide_note": Operation(FAMILY, GUIDE_WRITE, NOTE_BODY, add_empty_guide),
    "save_guide_contact": Operation(FAMILY, GUIDE_WRITE, CONTACT_BODY, add_empty_guide),
    "delete_guide_entry": Operation(FAMILY, GUIDE_DELETION, setup=add_guide_entry),
    "list_references": Operation(EVERY_ROLE, LISTED_PROFILE, setup=add_reference),
    "get_hire_references": Operation(MEMBERS, OWNER_ONLY, setup=add_reference),
    "create_reference": Operation(
        MEMBERS_AS_HELPER, PAIR_WRITE, build_reference_body(id="$new_id"), add_worked_hire
    ),
    "reply_to_reference": Operation(
        MEMBERS_AS_HELPER, OWNER_ONLY, {"text": "Thank you"}, add_reference
    ),
    "report_reference": Operation(
        MEMBERS_AS_HELPER,
        OWNER_ONLY,
        {"id": "$new_id", "part": "text", "reason": "other"},
        add_reference,
    ),
    "remove_reference": Operation(ADMIN, setup=add_reference),
    "remove_reference_reply": Operation(ADMIN, setup=add_reference),
    # Calls and notifications
    "call.invite": Operation(MEMBERS, PAIR_WRITE, {"callId": "$new_id", "chatId": "$chat_id"}),
    "call.accept": Operation(MEMBERS_AS_HELPER, OWNER_ONLY, CALL, add_ringing_call),
    "call.end": Operation(MEMBERS, OWNER_ONLY, CALL | {"hasFailed": False}, add_active_call),
    "call.heartbeat": Operation(MEMBERS, OWNER_ONLY, CALL, add_active_call),
    "call.sync": Operation(MEMBERS, body=CALL, setup=add_active_call),
    "call.signal": Operation(
        MEMBERS, LIVE_CALL, CALL | {"signal": {"type": "offer", "sdp": "v=0"}}, add_active_call
    ),
    "register_push_token": Operation(MEMBERS, body={"token": "$new_id"}),
    "list_notifications": Operation(MEMBERS),
    "get_unread_notification_count": Operation(MEMBERS),
    "mark_notifications_read": Operation(MEMBERS, body={"notificationIds": ["$notification_id"]}),
    "mark_inbox_read": Operation(MEMBERS),
    # Reports, blocks and moderation
    "create_report": Operation(MEMBERS, body={"id": "$new_id", "reason": "fraud"}),
    "unhide_user": Operation(MEMBERS),
    "create_block": Operation(MEMBERS),
    "delete_block": Operation(MEMBERS),
    "list_restricted_users": Operation(MEMBERS),
    "get_queue_stats": Operation(ADMIN),
    "list_report_queue": Operation(ADMIN, setup=add_report),
    "list_user_reports": Operation(ADMIN, setup=add_report),
    "decide_reports": Operation(
        ADMIN, body={"decision": "warn", "lastReportId": "$report_id"}, setup=add_report
    ),
    "create_evidence_translation": Operation(ADMIN, body={"text": "A post"}, setup=add_report),
    "get_overview": Operation(ADMIN),
    "search_users": Operation(ADMIN),
    "get_user_account": Operation(ADMIN),
    "list_user_hires": Operation(ADMIN, setup=add_hire),
    "list_user_job_posts": Operation(ADMIN),
    "list_admin_notes": Operation(ADMIN, setup=add_admin_note),
    "create_admin_note": Operation(ADMIN, body={"id": "$new_id", "text": "Called her"}),
    "delete_admin_note": Operation(ADMIN, setup=add_admin_note),
    "start_account_recovery": Operation(ADMIN, body={"email": "$new_id@example.com"}),
    "cancel_account_recovery": Operation(ADMIN),
    "create_warning": Operation(ADMIN, body={"id": "$new_id", "reason": "fraud"}),
    "set_suspension": Operation(ADMIN, body={"reason": "fraud"}),
    "reinstate_user": Operation(ADMIN),
    "grant_user_subscription": Operation(
        ADMIN, body={"endsOn": "$today"}, setup=add_free_tier_family
    ),
    "end_user_subscription": Operation(ADMIN),
    "list_audit_entries": Operation(ADMIN),
}
