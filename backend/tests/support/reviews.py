"""An admin's decisions on a helper's first submission, unless `changes` names another."""

from datetime import timedelta

from waijai.clock import get_bangkok_date

DOCUMENT_CHECKS = ("isNameMatched", "isIdentityMatched", "isAdult", "isVideoFreeOfContacts")
CHECKS = (*DOCUMENT_CHECKS, "isBackgroundClear")


def format_day(offset_days):
    return (get_bangkok_date() + timedelta(days=offset_days)).isoformat()


def approve_helper(client, helper, **changes):
    body = {
        "submissionNumber": 1,
        **dict.fromkeys(CHECKS, True),
        "backgroundCheckedOn": format_day(0),
        "workPermitExpiresOn": None,
    }
    return client.post(f"/admin/reviews/{helper.id}/approval", json=body | changes)


def defer_helper(client, helper, **changes):
    body = {
        "submissionNumber": 1,
        **dict.fromkeys(DOCUMENT_CHECKS, True),
        "workPermitExpiresOn": None,
    }
    return client.post(f"/admin/reviews/{helper.id}/background-check", json=body | changes)


def reject_helper(client, helper, **changes):
    body = {"submissionNumber": 1, "reason": "id_unreadable", "note": "Too dark"}
    return client.post(f"/admin/reviews/{helper.id}/rejection", json=body | changes)
