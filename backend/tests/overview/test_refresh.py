"""When the stored figures change."""

from datetime import timedelta

from tests.factories.media import create_helper_with_media
from tests.factories.users import FamilyFactory
from tests.overview.support import parse_time
from tests.support.reviews import approve_helper


def test_first_request_needs_no_job(admin_client):
    FamilyFactory()

    assert admin_client.get("/admin/overview").json["funnel"]["signUpCount"] == 1


def test_request_returns_the_stored_figures_and_their_time(admin_client, run_job, time_machine):
    run_job("refresh_overview")
    time_machine.shift(timedelta(minutes=5))
    FamilyFactory()

    overview = admin_client.get("/admin/overview").json

    assert overview["computedAt"] == "2027-01-13T05:00:00Z"
    assert overview["funnel"]["signUpCount"] == 0


def test_week_is_completed_by_the_first_refresh_after_it(run_job, time_machine, fetch_last_weeks):
    run_job("refresh_overview")
    FamilyFactory(created_at=parse_time("2027-01-17T23:55"))

    time_machine.move_to("2027-01-18T00:05+07:00")

    assert fetch_last_weeks("familySignUpCount") == [0, 1, 0]


def test_deletion_does_not_change_a_finished_week(
    app, admin_client, sign_in, run_job, time_machine, fetch_last_weeks
):
    submitted_at = parse_time("2027-01-13T10:00")
    helper = create_helper_with_media(app, verify_status="pending", submitted_at=submitted_at)
    approve_helper(admin_client, helper)
    time_machine.shift(timedelta(weeks=1))
    run_job("refresh_overview")

    assert sign_in(helper).delete("/me").status_code == 204

    assert fetch_last_weeks("medianWaitMinutes") == [None, 120, None]
