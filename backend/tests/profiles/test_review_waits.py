from datetime import timedelta

from tests.factories.users import HelperFactory
from tests.support.database import fetch_one, update_record
from waijai.clock import get_current_time
from waijai.models.helper_submission import HelperSubmission


def create_approvals(wait_hours, days_ago=1):
    decided_at = get_current_time() - timedelta(days=days_ago)
    for hours in wait_hours:
        submission = fetch_one(HelperSubmission, helper_id=HelperFactory().id)
        submitted_at = decided_at - timedelta(hours=hours)
        update_record(submission, submitted_at=submitted_at, decided_at=decided_at)


def fetch_typical_wait(sign_in, verify_status="pending"):
    client = sign_in(HelperFactory(profile__verify_status=verify_status))
    return client.get("/me/helper-profile").json["typicalWaitHours"]


def test_typical_wait_is_the_median_rounded_up(sign_in):
    create_approvals([2, 5.5, 200])

    assert fetch_typical_wait(sign_in) == 6


def test_two_approvals_give_no_typical_wait(sign_in):
    create_approvals([2, 5])

    assert fetch_typical_wait(sign_in) is None


def test_approvals_before_the_last_30_days_are_ignored(sign_in):
    create_approvals([2, 2, 2])
    create_approvals([90, 90, 90, 90], days_ago=31)

    assert fetch_typical_wait(sign_in) == 2


def test_rejected_profile_has_no_typical_wait(sign_in):
    create_approvals([2, 2, 2])

    assert fetch_typical_wait(sign_in, "rejected") is None
