import pytest
from sqlalchemy import delete

from tests.factories.job_posts import create_job_post
from tests.factories.pairs import create_block, create_report
from tests.factories.users import FamilyFactory, HelperFactory, SubscriberFactory
from tests.support.concurrency import run_during_transaction
from waijai.clock import get_current_time
from waijai.models.job_post import JobPost


def fetch_board_titles(client, query_string=""):
    return [post["title"] for post in client.get(f"/job-board?{query_string}").json["items"]]


def assert_post_is_hidden(client, post):
    assert fetch_board_titles(client) == []
    assert client.get(f"/job-board/{post.id}").status_code == 404


def test_post_detail_names_the_family_and_its_household(sign_in):
    post = create_job_post(SubscriberFactory(profile__household_note="Two children, one cat"))

    detail = sign_in(HelperFactory()).get(f"/job-board/{post.id}").json

    assert detail["familyName"] == "Emma"
    assert detail["householdNote"] == "Two children, one cat"


def test_unapproved_helper_can_browse(sign_in):
    create_job_post(SubscriberFactory(), title="Cook")
    client = sign_in(HelperFactory(profile__verify_status="pending"))

    assert fetch_board_titles(client) == ["Cook"]


def test_family_gets_403(sign_in):
    assert sign_in(SubscriberFactory()).get("/job-board").status_code == 403


def test_closed_post_is_hidden(sign_in):
    post = create_job_post(SubscriberFactory(), status="closed")

    assert_post_is_hidden(sign_in(HelperFactory()), post)


def test_post_of_free_tier_family_is_hidden(sign_in):
    post = create_job_post(FamilyFactory())

    assert_post_is_hidden(sign_in(HelperFactory()), post)


def test_post_of_lapsed_subscriber_is_hidden(sign_in):
    family = SubscriberFactory(
        subscription__status="cancelled", subscription__period_end=get_current_time()
    )

    assert_post_is_hidden(sign_in(HelperFactory()), create_job_post(family))


def test_post_of_suspended_family_is_hidden(sign_in):
    post = create_job_post(SubscriberFactory(status="suspended"))

    assert_post_is_hidden(sign_in(HelperFactory()), post)


def test_post_of_reported_family_is_hidden(sign_in):
    family, helper = SubscriberFactory(), HelperFactory()
    create_report(helper, family)

    assert_post_is_hidden(sign_in(helper), create_job_post(family))


def test_post_of_blocking_family_is_hidden(sign_in):
    family, helper = SubscriberFactory(), HelperFactory()
    create_block(family, helper)

    assert_post_is_hidden(sign_in(helper), create_job_post(family))


@pytest.mark.parametrize(
    ("query_string", "expected_titles"),
    [
        ("", ["Maid", "Cook", "Nanny"]),
        ("districts=1004,1014", ["Maid", "Cook"]),
        ("tasks=cleaning,childcare", ["Maid", "Nanny"]),
        ("liveIn=yes", ["Maid", "Cook"]),
        ("liveIn=no", ["Maid", "Nanny"]),
        ("salaryMin=18000", ["Cook", "Nanny"]),
        ("salaryMin=18001", ["Cook"]),
        ("tasks=cooking&liveIn=no", ["Nanny"]),
    ],
)
def test_filters_select_posts_newest_first(sign_in, query_string, expected_titles):
    family = SubscriberFactory()
    create_job_post(family, title="Nanny")
    create_job_post(
        family, title="Cook", tasks=["cooking"], district="1004", live_in="yes", salary_max=20_000
    )
    create_job_post(
        family,
        title="Maid",
        tasks=["cleaning"],
        district="1014",
        live_in="either",
        salary_max=15_000,
    )

    assert fetch_board_titles(sign_in(HelperFactory()), query_string) == expected_titles


def test_family_id_selects_that_familys_posts(sign_in):
    family = SubscriberFactory()
    create_job_post(family, title="Nanny")
    create_job_post(SubscriberFactory(), title="Cook")

    assert fetch_board_titles(sign_in(HelperFactory()), f"familyId={family.id}") == ["Nanny"]


def test_family_id_does_not_reveal_a_post_that_is_off_the_board(sign_in):
    family = FamilyFactory()
    create_job_post(family)

    assert fetch_board_titles(sign_in(HelperFactory()), f"familyId={family.id}") == []


def test_cursor_continues_the_board(sign_in):
    for title in ("First", "Second", "Third"):
        create_job_post(SubscriberFactory(), title=title)
    client = sign_in(HelperFactory())

    cursor = client.get("/job-board?limit=2").json["nextCursor"]

    assert fetch_board_titles(client, f"cursor={cursor}") == ["First"]


def test_board_runs_two_statements(sign_in, record_statements):
    for _ in range(3):
        create_job_post(SubscriberFactory())
    client = sign_in(HelperFactory())

    with record_statements() as statements:
        client.get("/job-board")

    assert len(statements) == 2


def test_block_hides_only_that_familys_post(sign_in):
    blocked_family, helper = SubscriberFactory(), HelperFactory()
    create_job_post(blocked_family, title="Nanny")
    create_job_post(SubscriberFactory(), title="Cook")
    create_block(helper, blocked_family)

    assert fetch_board_titles(sign_in(helper)) == ["Cook"]


def test_opening_a_chat_from_a_post_that_is_being_deleted_returns_404(sign_in):
    post = create_job_post(SubscriberFactory())
    client = sign_in(HelperFactory())

    (response,) = run_during_transaction(
        delete(JobPost), lambda: client.post("/chats", json={"jobPostId": str(post.id)})
    )

    assert response.status_code == 404


def test_translating_a_post_that_is_being_deleted_returns_404(sign_in):
    body = {"source": "job_post_title", "id": str(create_job_post(SubscriberFactory()).id)}
    client = sign_in(HelperFactory())

    (response,) = run_during_transaction(
        delete(JobPost), lambda: client.post("/translations", json=body)
    )

    assert response.status_code == 404
