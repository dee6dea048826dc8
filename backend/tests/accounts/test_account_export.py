import pytest

from tests.factories.hires import build_task_body, create_signed_in_pair
from tests.factories.job_posts import create_job_post
from tests.factories.media import create_helper_with_media
from tests.factories.messages import build_message_body
from tests.factories.pairs import create_block, create_hire, create_report, save_record
from tests.factories.users import FamilyFactory
from waijai.extensions import db
from waijai.models.profile_view import ProfileView
from waijai.models.swipe import Swipe
from waijai.services.account_export import EXPORTED_TABLES

EXPORTED_AS_OBJECTS = {"family_profiles", "helper_profiles"}
# Admins' actions, and rows that exist only during a call.
NOT_EXPORTED = {"audit_entries", "call_participants"}


@pytest.fixture
def pair(sign_in):
    return create_signed_in_pair(sign_in)


def test_every_table_with_a_reference_to_a_user_is_accounted_for():
    table_names = {
        table.name
        for table in db.metadata.tables.values()
        if any(key.target_fullname == "users.id" for key in table.foreign_keys)
    }
    exported_names = {table.model.__tablename__ for table in EXPORTED_TABLES}

    assert table_names == exported_names | EXPORTED_AS_OBJECTS | NOT_EXPORTED


def test_family_export_contains_its_records(pair):
    create_job_post(pair.family, title="Weekend nanny")
    hire = create_hire(pair.chat)
    pair.family_client.post(f"/hires/{hire.id}/tasks", json=build_task_body())

    export = pair.family_client.get("/me/export").json

    records = export["records"]
    assert export["account"]["email"] == pair.family.email
    assert records["jobPosts"][0]["title"] == "Weekend nanny"
    assert records["offers"][0]["startDate"] == "2027-02-01"
    assert records["tasks"][0]["dueTime"] == "16:00:00"


def test_helper_export_contains_the_submitted_profile(app, sign_in):
    helper = create_helper_with_media(app, birth_year=1990)

    export = sign_in(helper).get("/me/export").json

    assert export["helperProfile"]["submission"]["birthYear"] == 1990


def test_export_contains_only_the_users_own_messages(pair):
    for client, text in [(pair.family_client, "Question"), (pair.helper_client, "Answer")]:
        client.post("/messages", json=build_message_body(pair.chat, text))

    messages = pair.family_client.get("/me/export").json["records"]["messages"]

    assert [message["text"] for message in messages] == ["Question"]


def test_export_does_not_reveal_what_others_recorded_about_the_user(pair):
    family = FamilyFactory()
    create_report(family, pair.helper)
    create_block(family, pair.helper)
    save_record(Swipe(family_id=family.id, helper_id=pair.helper.id, decision="pass"))
    save_record(ProfileView(family_id=family.id, helper_id=pair.helper.id))

    assert str(family.id) not in pair.helper_client.get("/me/export").text


def test_export_contains_no_records_of_other_pairs(pair, sign_in):
    create_hire(pair.chat)

    records = sign_in(FamilyFactory()).get("/me/export").json["records"]

    assert [name for name, rows in records.items() if rows] == ["authSessions"]


def test_eleventh_export_in_an_hour_returns_429(pair):
    status_codes = [pair.family_client.get("/me/export").status_code for _ in range(11)]

    assert status_codes == [200] * 10 + [429]
