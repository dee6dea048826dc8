"""Each figure of the weeks that start on 28 December, 4 January and 11 January."""

from tests.factories.media import create_helper_with_media
from tests.factories.messages import create_text_message
from tests.factories.pairs import create_chat, create_hire, create_report
from tests.factories.reports import post_decision
from tests.factories.support import create_support_message
from tests.factories.users import FamilyFactory, HelperFactory
from tests.overview.support import parse_time, schedule_interview, start_chat
from tests.support.reviews import approve_helper, reject_helper


def submit_profile(app, time_text):
    submitted_at = parse_time(time_text)
    return create_helper_with_media(app, verify_status="pending", submitted_at=submitted_at)


def test_weeks_are_the_last_twelve_bangkok_mondays(fetch_new_overview):
    start_dates = [week["startDate"] for week in fetch_new_overview()["weeks"]]

    assert start_dates == [
        "2026-10-26", "2026-11-02", "2026-11-09", "2026-11-16", "2026-11-23", "2026-11-30",
        "2026-12-07", "2026-12-14", "2026-12-21", "2026-12-28", "2027-01-04", "2027-01-11",
    ]  # fmt: skip


def test_week_changes_at_midnight_in_bangkok(fetch_last_weeks):
    FamilyFactory(created_at=parse_time("2027-01-03T23:59:59"))
    FamilyFactory.create_batch(2, created_at=parse_time("2027-01-04T00:00:00"))

    assert fetch_last_weeks("familySignUpCount") == [1, 2, 0]


def test_sign_ups_are_counted_by_role(fetch_last_weeks):
    FamilyFactory()
    HelperFactory.create_batch(2)

    assert fetch_last_weeks("familySignUpCount") == [0, 0, 1]
    assert fetch_last_weeks("helperSignUpCount") == [0, 0, 2]


def test_approvals_leave_out_rejections(app, admin_client, fetch_last_weeks):
    approve_helper(admin_client, submit_profile(app, "2027-01-05"))
    reject_helper(admin_client, submit_profile(app, "2027-01-05"))

    assert fetch_last_weeks("approvalCount") == [0, 0, 1]


def test_median_wait_is_that_of_the_weeks_approvals(app, admin_client, fetch_last_weeks):
    for time_text in ("2027-01-13T11:00", "2027-01-13T10:00", "2027-01-13T09:00", "2027-01-05"):
        approve_helper(admin_client, submit_profile(app, time_text))
    reject_helper(admin_client, submit_profile(app, "2027-01-01"))

    assert fetch_last_weeks("medianWaitMinutes") == [None, None, 150]


def test_deleted_helper_still_counts_as_a_sign_up_and_an_approval(
    app, admin_client, sign_in, fetch_last_weeks
):
    helper = submit_profile(app, "2027-01-12")
    approve_helper(admin_client, helper)

    assert sign_in(helper).delete("/me").status_code == 204

    assert fetch_last_weeks("helperSignUpCount") == [0, 0, 1]
    assert fetch_last_weeks("approvalCount") == [0, 0, 1]


def test_family_counts_only_in_the_week_of_its_first_message(fetch_last_weeks):
    family = FamilyFactory()
    chat = start_chat(family, "2026-12-29")
    create_text_message(chat, family.id, sent_at=parse_time("2027-01-05"))
    start_chat(family, "2027-01-12")

    assert fetch_last_weeks("firstChatCount") == [1, 0, 0]


def test_chat_without_a_message_is_not_counted(fetch_last_weeks):
    create_chat(FamilyFactory(), HelperFactory())

    assert fetch_last_weeks("firstChatCount") == [0, 0, 0]


def test_family_counts_in_the_week_of_its_first_uncancelled_interview(fetch_last_weeks):
    chat = start_chat(FamilyFactory(), "2026-12-28")
    schedule_interview(chat, "2026-12-30", status="cancelled")
    schedule_interview(chat, "2027-01-06")
    schedule_interview(chat, "2027-01-12")

    assert fetch_last_weeks("firstInterviewCount") == [0, 1, 0]


def test_upcoming_interview_is_not_counted(fetch_last_weeks):
    schedule_interview(start_chat(FamilyFactory(), "2027-01-11"), "2027-01-14")

    assert fetch_last_weeks("firstInterviewCount") == [0, 0, 0]


def test_family_counts_only_in_the_week_of_its_first_hire(fetch_last_weeks):
    family = FamilyFactory()
    create_hire(create_chat(family, HelperFactory()), started_at=parse_time("2027-01-05"))
    create_hire(create_chat(family, HelperFactory()), started_at=parse_time("2027-01-12"))

    assert fetch_last_weeks("firstHireCount") == [0, 1, 0]


def test_active_hires_are_those_at_the_end_of_each_week(fetch_last_weeks):
    create_hire(create_chat(FamilyFactory(), HelperFactory()), started_at=parse_time("2027-01-05"))
    create_hire(
        create_chat(FamilyFactory(), HelperFactory()),
        status="ended",
        started_at=parse_time("2026-11-01"),
        ended_at=parse_time("2027-01-12"),
    )

    assert fetch_last_weeks("activeHireCount") == [1, 2, 1]


def test_report_is_open_until_the_week_of_its_decision(admin_client, fetch_last_weeks):
    report = create_report(FamilyFactory(), HelperFactory(), created_at=parse_time("2026-12-30"))
    create_report(FamilyFactory(), HelperFactory(), created_at=parse_time("2027-01-05"))

    post_decision(admin_client, report, "dismiss")

    assert fetch_last_weeks("openReportCount") == [1, 2, 1]


def test_support_is_unanswered_until_the_week_of_its_answer(fetch_last_weeks):
    create_support_message(FamilyFactory(), sent_at=parse_time("2027-01-05"))
    create_support_message(
        HelperFactory(), sent_at=parse_time("2026-12-30"), wait_ended_at=parse_time("2027-01-12")
    )
    create_support_message(HelperFactory(), sent_at=parse_time("2026-12-30"), starts_wait=False)

    assert fetch_last_weeks("unansweredSupportCount") == [1, 2, 1]
