"""Every operation open to a family, by the entitlement that it needs.

A row is a request and its body. "EMIT <event>" is a socket event, and `{name}` is the id of a
record that `create_placeholder_value` in test_paywall.py makes.
"""

from tests.factories.hire_entries import ACCEPT_BODY, EXPENSE_BODY, HOLIDAYS_BODY
from tests.factories.hires import build_offer_body, build_task_body, build_tick_body
from tests.factories.household import CHILD_BODY, CONTACT_BODY, NOTE_BODY, build_reference_body
from tests.factories.interviews import ACCEPTANCE_BODY, build_interview_body
from tests.factories.job_posts import JOB_POST_BODY
from tests.factories.pay import build_payment_body

MESSAGE_BODY = {"chatId": "{chat}", "clientId": "{new_id}", "text": "Hello"}

NEEDS_SUBSCRIPTION = [
    ("EMIT call.invite", {"callId": "{new_id}", "chatId": "{chat}"}),
]

NEEDS_FREE_VIEWS_OR_SUBSCRIPTION = [
    ("PUT /profile-views/{unviewed_helper}", None),
    ("PUT /swipes/{unviewed_helper}", {"decision": "like"}),
    ("GET /recommendations", None),
    ("GET /recommendations/{unviewed_helper}/reason", None),
    ("POST /chats", {"helperId": "{helper}"}),
    ("GET /chats/{chat}/messages", None),
    ("POST /messages", MESSAGE_BODY),
    ("EMIT message.send", MESSAGE_BODY),
    ("PUT /chats/{chat}/photos/{new_id}", None),
    ("PUT /chats/{chat}/voice-recordings/{new_id}", None),
    ("POST /attachment-messages", MESSAGE_BODY | {"attachmentId": "{photo_upload}"}),
    ("GET /me/attachments/{received_photo}/full", None),
    ("GET /me/attachments/{received_photo}/thumbnail", None),
    ("EMIT read", {"chatId": "{chat}", "sequenceNumber": 1}),
    ("POST /translations", {"source": "message", "id": "{message}"}),
    ("POST /chats/{chat}/interviews", build_interview_body(id="{new_id}")),
    ("POST /interviews/{received_interview}/accept", ACCEPTANCE_BODY),
    ("POST /interviews/{received_interview}/decline", None),
    ("POST /interviews/{received_interview}/cancel", None),
    ("GET /chats/{chat}/offers", None),
    ("GET /chats/{chat}/offer-defaults", None),
    ("POST /hires/{hire}/copy-previous", None),
    ("POST /chats/{chat}/offers", build_offer_body()),
    ("POST /offers/{received_offer}/accept", None),
    ("POST /offers/{received_offer}/counter", build_offer_body(salaryThb=15_000)),
    ("POST /offers/{received_offer}/decline", None),
    ("POST /offers/{sent_offer}/revise", build_offer_body(salaryThb=15_000)),
    ("POST /offers/{sent_offer}/withdraw", None),
    ("GET /hires/{hire}/tasks", None),
    ("GET /hires/{hire}/completions", None),
    ("POST /hires/{hire}/tasks", build_task_body()),
    ("PUT /tasks/{task}", build_task_body(version=1)),
    ("POST /tasks/{task}/ticks", build_tick_body(date="{today}")),
    ("DELETE /tasks/{task}", None),
    ("PUT /hires/{scheduled_hire}/holidays", HOLIDAYS_BODY),
    ("POST /hires/{scheduled_hire}/entries", EXPENSE_BODY | {"id": "{new_id}"}),
    ("POST /hires/{claimed_hire}/entries/{claim}/actions", ACCEPT_BODY),
    ("GET /hires/{hire}/log", None),
    (
        "PUT /hires/{hire}/log/{new_id}",
        {"version": 1, "kind": "meal", "occurredAt": "{today}T00:00:00+07:00"},
    ),
    ("PUT /hires/{logged_hire}/log/{log_entry}/photo", {"attachmentId": "{photo_upload}"}),
    ("PUT /hires/{hire}/guide/children/{new_id}", CHILD_BODY),
    ("PUT /hires/{hire}/guide/notes/{new_id}", NOTE_BODY),
    ("PUT /hires/{hire}/guide/contacts/{new_id}", CONTACT_BODY),
    ("GET /users/{unviewed_helper}/references", None),
    ("POST /job-posts", JOB_POST_BODY | {"id": "{new_id}"}),
    ("PUT /job-posts/{job_post}", JOB_POST_BODY),
    ("PUT /job-posts/{job_post}/status", {"status": "open"}),
]

ALWAYS_FREE = [
    ("GET /feed", None),
    ("PUT /swipes/{unviewed_helper}", {"decision": "pass"}),
    ("DELETE /swipes/{helper}", None),
    ("GET /passes", None),
    ("DELETE /passes", None),
    ("PUT /profile-views/{helper}", None),
    ("GET /shortlist", None),
    ("PUT /swipes/{helper}", {"decision": "pass"}),
    ("GET /chats", None),
    ("GET /chats/{chat}", None),
    ("GET /chats/{chat}/deleted-attachments", None),
    ("DELETE /messages/{sent_photo_message}/attachment", None),
    ("GET /interviews", None),
    ("GET /labour-law", None),
    ("POST /terms-preview", build_offer_body(startTime="08:00")),
    ("GET /hires", None),
    ("GET /hires/{hire}/setup", None),
    ("GET /agreements", None),
    ("GET /hires/{hire}/agreement", None),
    ("GET /hires/{hire}/offers", None),
    ("POST /hires/{hire}/end", None),
    ("PUT /hires/{hire}/notice", {"lastWorkingDay": "{today}"}),
    ("DELETE /hires/{hire}/notice", None),
    ("GET /hires/{paid_hire}/statements", None),
    ("PUT /hires/{payable_hire}/statements/{month}/payment", build_payment_body(paidOn="{today}")),
    ("PUT /hires/{paid_hire}/statements/{month}/paid-amount", {"paidThb": 14_000}),
    ("PUT /hires/{ending_hire}/statements/{month}/leave-bonus", None),
    ("GET /hires/{scheduled_hire}/calendar", None),
    ("GET /hires/{scheduled_hire}/holidays", None),
    ("POST /hires/{scheduled_hire}/entry-previews", EXPENSE_BODY),
    ("DELETE /hires/{logged_hire}/log/{log_entry}", None),
    ("DELETE /hires/{logged_hire}/log/{log_entry}/photo", None),
    ("GET /hires/{hire}/guide", None),
    ("DELETE /hires/{hire}/guide/entries/{new_id}", None),
    ("GET /hires/{hire}/references", None),
    ("POST /hires/{worked_hire}/references", build_reference_body()),
    ("PUT /references/{received_reference}/reply", {"text": "Thank you"}),
    ("GET /users/{helper}/references", None),
    (
        "POST /references/{received_reference}/reports",
        {"id": "{new_id}", "part": "text", "reason": "other"},
    ),
    ("GET /job-posts", None),
    ("PUT /job-posts/{job_post}/status", {"status": "closed"}),
    ("DELETE /job-posts/{job_post}", None),
    ("POST /users/{helper}/reports", {"id": "{new_id}", "reason": "fraud"}),
    ("DELETE /hidden-users/{helper}", None),
    ("PUT /blocks/{helper}", None),
    ("DELETE /blocks/{helper}", None),
    ("GET /restricted-users", None),
    ("GET /notifications", None),
    ("GET /notifications/unread-count", None),
    ("POST /notifications/read", {"notificationIds": ["{new_id}"]}),
    ("POST /notifications/read-all", None),
    ("GET /subscription", None),
    ("PUT /subscription", {"receipt": "test-receipt:active:order-1"}),
    ("GET /me", None),
    ("PATCH /me", {"uiLang": "th"}),
    ("PUT /me/family-profile", {"displayName": "Emma", "district": "1039"}),
    ("PUT /me/push-token", {"token": "device-1"}),
    ("POST /me/export", None),
    ("GET /me/export", None),
    ("GET /me/export/archive", None),
    ("DELETE /me", None),
    ("DELETE /auth/session", None),
]

# These continue a call, which only a subscriber's `call.invite` can have started.
LIVE_CALL_EVENTS = ["call.accept", "call.signal", "call.heartbeat", "call.sync", "call.end"]
