"""Who reads published references, and how they are reported and removed."""

from uuid import uuid4

import pytest

from tests.factories.household import build_reference_body, create_reference, create_worked_hire
from tests.factories.job_posts import create_job_post
from tests.factories.pairs import create_block, create_chat
from tests.factories.reports import post_report
from tests.factories.users import AdminFactory, FamilyFactory, HelperFactory
from tests.support.clients import get_error
from tests.support.database import fetch_all, fetch_one, update_record
from waijai.models.audit_entry import AuditEntry
from waijai.models.report import Report
from waijai.models.user import User


@pytest.fixture
def hire(pair):
    return create_worked_hire(pair.chat)


@pytest.fixture
def reference(pair, hire):
    """The family's reference of the helper, with her reply."""
    return create_reference(hire, pair.family.id, reply="Thank you", replied_at=hire.started_at)


@pytest.fixture
def reader_client(sign_in):
    return sign_in(FamilyFactory())


@pytest.fixture
def admin_client(sign_in):
    return sign_in(AdminFactory())


def list_references(client, subject):
    return client.get(f"/users/{subject.id}/references")


def report_reference(client, reference, part="text"):
    body = {"id": uuid4(), "part": part, "reason": "other"}
    return client.post(f"/references/{reference.id}/reports", json=body)


def test_page_has_the_count_and_average_of_all_references(pair, reference, reader_client):
    other_family = FamilyFactory()
    other_hire = create_worked_hire(create_chat(other_family, pair.helper))
    create_reference(other_hire, other_family.id, rating=4)

    page = reader_client.get(f"/users/{pair.helper.id}/references?limit=1").json

    assert len(page["items"]) == 1
    assert page["totalCount"] == 2
    assert page["averageRating"] == 4.5


def test_list_does_not_identify_the_author(pair, reference, reader_client):
    text = list_references(reader_client, pair.helper).text

    assert reference.text in text
    assert [
        value for value in ("Emma", pair.family.id, reference.hire_id) if str(value) in text
    ] == []


def test_helper_reads_a_familys_references_only_while_it_has_a_post(pair, sign_in):
    client = sign_in(HelperFactory())
    status_without_post = list_references(client, pair.family).status_code
    create_job_post(pair.family)

    assert status_without_post == 404
    assert list_references(client, pair.family).status_code == 200


def test_helper_reads_the_references_of_a_family_that_she_chats_with(pair):
    assert list_references(pair.helper_client, pair.family).status_code == 200


def test_blocked_helper_cannot_read_the_familys_references(pair):
    create_job_post(pair.family)
    create_block(pair.family, pair.helper)

    assert get_error(list_references(pair.helper_client, pair.family)) == (403, "blocked")


def test_family_cannot_read_another_familys_references(pair, reader_client):
    assert list_references(reader_client, pair.family).status_code == 404


def test_blocking_the_author_leaves_the_reference_published(pair, reference, reader_client):
    create_block(pair.helper, pair.family)

    assert list_references(reader_client, pair.helper).json["totalCount"] == 1


def test_reference_of_a_suspended_author_is_not_listed(pair, reference, reader_client):
    update_record(pair.family, status="suspended")

    assert list_references(reader_client, pair.helper).json["totalCount"] == 0


def test_reader_translates_the_reply(reference, reader_client):
    body = {"source": "reference_reply", "id": reference.id}

    assert reader_client.post("/translations", json=body).json["text"] == "[en] Thank you"


@pytest.mark.parametrize(
    ("part", "writer_role", "expected_text"),
    [("text", "family", "Kind and punctual"), ("reply", "helper", "Thank you")],
)
def test_report_reaches_admins_under_the_writer(
    pair, reference, reader_client, admin_client, part, writer_role, expected_text
):
    report_reference(reader_client, reference, part)

    writer = getattr(pair, writer_role)
    (report,) = admin_client.get(f"/admin/users/{writer.id}/reports").json["items"]
    assert report["reference"] == {"id": str(reference.id), "part": part, "text": expected_text}


def test_report_does_not_hide_the_author(pair, reference):
    report_reference(pair.helper_client, reference)

    assert pair.helper_client.get(f"/chats/{pair.chat.id}").status_code == 200


def test_reports_on_a_reference_do_not_count_toward_a_suspension(pair, reference, sign_in):
    for family in FamilyFactory.create_batch(3):
        report_reference(sign_in(family), reference, "reply")

    post_report(sign_in(FamilyFactory()), pair.helper)

    assert fetch_one(User, id=pair.helper.id).status == "active"


def test_writer_cannot_report_their_own_text(pair, reference):
    assert get_error(report_reference(pair.family_client, reference)) == (403, "own_text")


def test_report_on_a_missing_reply_returns_404(pair, hire, reader_client):
    reference = create_reference(hire, pair.family.id)

    assert report_reference(reader_client, reference, "reply").status_code == 404


def test_removal_of_an_unknown_reference_returns_404(admin_client):
    assert admin_client.delete(f"/admin/references/{uuid4()}").status_code == 404


def test_report_keeps_its_copy_when_the_author_is_deleted(pair, reference, reader_client):
    report_reference(reader_client, reference)

    pair.family_client.delete("/me")

    assert fetch_one(Report).reference_text == "Kind and punctual"


def test_removal_unlists_the_reference(pair, reference, admin_client):
    admin_client.delete(f"/admin/references/{reference.id}")

    assert list_references(pair.helper_client, pair.helper).json["totalCount"] == 0


def test_repeated_removal_is_logged_once(reference, admin_client):
    admin_client.delete(f"/admin/references/{reference.id}")
    admin_client.delete(f"/admin/references/{reference.id}")

    assert [entry.action for entry in fetch_all(AuditEntry)] == ["reference_removed"]


def test_author_cannot_replace_a_removed_reference(pair, hire, reference, admin_client):
    admin_client.delete(f"/admin/references/{reference.id}")

    response = pair.family_client.post(f"/hires/{hire.id}/references", json=build_reference_body())

    assert get_error(response) == (409, "reference_exists")


def test_removing_the_reply_keeps_the_reference(pair, reference, admin_client):
    admin_client.delete(f"/admin/references/{reference.id}/reply")

    (item,) = list_references(admin_client, pair.helper).json["items"]
    assert item["text"] == "Kind and punctual"
    assert item["reply"] == ""
