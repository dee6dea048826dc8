from tests.factories.job_posts import create_job_post
from tests.factories.pairs import create_hire
from tests.factories.users import FamilyFactory, HelperFactory
from tests.overview.support import parse_time, schedule_interview, start_chat


def test_funnel_counts_each_family_once_a_step(fetch_new_overview):
    _, chatting, interviewing, hiring = FamilyFactory.create_batch(
        4, created_at=parse_time("2026-10-26")
    )
    start_chat(chatting, "2026-11-02")
    schedule_interview(start_chat(chatting, "2026-11-03"), "2027-01-20")
    schedule_interview(start_chat(interviewing, "2026-11-02"), "2026-11-05")
    for chat in (start_chat(hiring, "2026-11-02"), start_chat(hiring, "2026-12-01")):
        schedule_interview(chat, "2026-12-05")
        create_hire(chat)

    assert fetch_new_overview()["funnel"] == {
        "signUpCount": 4,
        "chatCount": 3,
        "interviewCount": 2,
        "hireCount": 1,
    }


def test_funnel_leaves_out_a_family_from_before_the_twelve_weeks(fetch_new_overview):
    start_chat(FamilyFactory(created_at=parse_time("2026-10-25T23:59")), "2027-01-12")

    assert set(fetch_new_overview()["funnel"].values()) == {0}


def test_districts_start_with_the_largest_shortage(fetch_new_overview):
    for district in ("1004", "1033", "1033", "1039"):
        HelperFactory(profile__district=district)
    for district in ("1014", "1039", "1039", "1039"):
        create_job_post(FamilyFactory(), district=district)

    assert fetch_new_overview()["districts"] == [
        {"district": "1039", "helperCount": 1, "openPostCount": 3},
        {"district": "1014", "helperCount": 0, "openPostCount": 1},
        {"district": "1004", "helperCount": 1, "openPostCount": 0},
        {"district": "1033", "helperCount": 2, "openPostCount": 0},
    ]


def test_districts_leave_out_unlisted_helpers(fetch_new_overview):
    HelperFactory(profile__verify_status="pending")
    HelperFactory(profile__is_paused=True)
    HelperFactory(status="suspended")

    assert fetch_new_overview()["districts"] == []


def test_districts_leave_out_closed_posts_and_suspended_families(fetch_new_overview):
    create_job_post(FamilyFactory(), status="closed")
    create_job_post(FamilyFactory(status="suspended"))

    assert fetch_new_overview()["districts"] == []
