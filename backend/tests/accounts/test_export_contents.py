import tracemalloc
from pathlib import PurePath
from uuid import uuid4

import pytest
from sqlalchemy import insert

from tests.factories.hires import build_offer_body, build_task_body, create_signed_in_pair
from tests.factories.household import create_reference
from tests.factories.job_posts import create_job_post
from tests.factories.media import create_helper_with_media
from tests.factories.messages import build_message_body
from tests.factories.pairs import (
    create_block,
    create_hire,
    create_offer,
    create_report,
    save_record,
)
from tests.factories.users import FamilyFactory
from tests.support.database import fetch_one, session, update_record
from tests.support.exports import (
    build_requested_exports,
    export_archive,
    export_records,
    export_text,
)
from tests.support.sign_in import sign_up
from waijai.clock import get_current_time
from waijai.extensions import db
from waijai.models.audit_entry import AuditEntry
from waijai.models.family_profile import FamilyProfile
from waijai.models.message import Message
from waijai.models.profile_view import ProfileView
from waijai.models.subscription import Subscription
from waijai.models.swipe import Swipe
from waijai.models.user import User
from waijai.services.account_data.export_tables import EXPORTED_TABLES

NOT_EXPORTED = {
    "account_exports": "describes the archive itself",
    "account_mails": "holds a mail only until it is sent",
    "account_recoveries": "would tell whoever took over the account its owner's new address",
    "admin_notes": "is internal, and may name reporters",
    "call_participants": "exists only during a call",
    "email_codes": "holds only hashes, for an hour",
    "former_mailboxes": "holds only hashes",
    "overview_snapshots": "names no user",
    "overview_weeks": "names no user",
    "recommendation_reasons": "names no user",
}


@pytest.fixture
def pair(sign_in):
    return create_signed_in_pair(sign_in)


def send_text(client, pair, text):
    assert client.post("/messages", json=build_message_body(pair.chat, text)).status_code == 200


def list_message_texts(client):
    return [message["text"] for message in export_records(client)["messages"]]


def lapse_subscription(family):
    session.query(Subscription).filter_by(family_id=family.id).delete()
    update_record(fetch_one(FamilyProfile, user_id=family.id), free_views_used=5)


def test_every_table_is_exported_or_has_a_reason_not_to_be():
    exported_names = {table.model.__tablename__ for table in EXPORTED_TABLES}

    assert set(db.metadata.tables) == exported_names | set(NOT_EXPORTED)


def test_family_export_contains_its_records(pair):
    create_job_post(pair.family, title="Weekend nanny")
    hire = create_hire(pair.chat)
    pair.family_client.post(f"/hires/{hire.id}/tasks", json=build_task_body())

    records = export_records(pair.family_client)

    assert records["users"][0]["email"] == pair.family.email
    assert records["jobPosts"][0]["title"] == "Weekend nanny"
    assert records["offers"][0]["startDate"] == "2027-02-01"
    assert records["tasks"][0]["dueTime"] == "16:00:00"


def test_helper_export_contains_the_profile(app, sign_in):
    helper = create_helper_with_media(app, birth_year=1990)

    assert export_records(sign_in(helper))["helperProfiles"][0]["birthYear"] == 1990


def test_helper_export_contains_her_video_and_id(app, sign_in):
    archive = export_archive(sign_in(create_helper_with_media(app)))

    paths = [PurePath(name) for name in archive.namelist() if name.startswith("media/")]

    assert {("documents", ".jpg"), ("videos", ".mp4")} <= {
        (path.parent.name, path.suffix) for path in paths
    }


def test_export_contains_the_acceptance_of_the_terms(client, sign_in, time_machine):
    time_machine.move_to("2027-01-05T03:00:00Z", tick=False)
    sign_up(client)

    consents = export_records(sign_in(fetch_one(User)))["consents"]

    assert consents == [{"subject": "terms", "givenAt": "2027-01-05T03:00:00Z"}]


def test_helper_export_contains_the_consent_to_a_background_check(pair):
    consents = export_records(pair.helper_client)["consents"]

    assert "background_check" in [consent["subject"] for consent in consents]


def test_messages_of_both_users_are_in_order_with_their_senders_names(pair):
    send_text(pair.family_client, pair, "Question")
    send_text(pair.helper_client, pair, "ได้ค่ะ")
    send_text(pair.family_client, pair, "Thanks")
    # An updated row moves to the end of PostgreSQL's physical order.
    update_record(fetch_one(Message, text="Question"), translations={"th": "คำถาม"})

    messages = export_records(pair.helper_client)["messages"]

    assert [(message["senderName"], message["text"]) for message in messages] == [
        ("Emma", "Question"),
        ("Mali", "ได้ค่ะ"),
        ("Emma", "Thanks"),
    ]


def test_paywalled_family_gets_no_received_message_text(pair):
    send_text(pair.family_client, pair, "Question")
    send_text(pair.helper_client, pair, "ေက်းဇူးတင္ပါတယ္")
    lapse_subscription(pair.family)

    records = export_records(pair.family_client)

    assert [(message["text"], message["zawgyiText"]) for message in records["messages"]] == [
        ("Question", None),
        (None, None),
    ]
    assert records["export"]["isReceivedTextWithheld"]


@pytest.mark.parametrize(
    ("status", "expected_notes"), [("sent", None), ("accepted", "Sundays off")]
)
def test_paywalled_family_gets_the_notes_of_only_an_accepted_offer(pair, status, expected_notes):
    create_offer(pair.chat, from_id=pair.helper.id, notes="Sundays off", status=status)
    lapse_subscription(pair.family)

    assert export_records(pair.family_client)["offers"][0]["notes"] == expected_notes


def test_paywalled_family_gets_no_text_of_the_helpers_task(pair):
    hire = create_hire(pair.chat)
    pair.helper_client.post(f"/hires/{hire.id}/tasks", json=build_task_body())
    lapse_subscription(pair.family)

    assert [task["title"] for task in export_records(pair.family_client)["tasks"]] == [None]


def test_helper_keeps_the_texts_of_a_paywalled_family(pair):
    send_text(pair.family_client, pair, "Question")
    lapse_subscription(pair.family)

    assert list_message_texts(pair.helper_client) == ["Question"]


@pytest.mark.parametrize(
    ("is_hiding_target", "expected_texts"), [(True, ["Before"]), (False, ["Before", "After"])]
)
def test_message_after_a_report_is_left_out_while_its_sender_is_hidden(
    pair, is_hiding_target, expected_texts
):
    send_text(pair.family_client, pair, "Before")
    report = create_report(pair.helper, pair.family)
    send_text(pair.family_client, pair, "After")
    update_record(report, is_hiding_target=is_hiding_target)

    assert list_message_texts(pair.helper_client) == expected_texts


def test_offer_after_a_report_is_left_out(pair):
    report = create_report(pair.helper, pair.family, is_hiding_target=False)
    response = pair.family_client.post(
        f"/chats/{pair.chat.id}/offers", json=build_offer_body(notes="A threat")
    )
    update_record(report, is_hiding_target=True)

    assert response.status_code == 201
    assert "A threat" not in export_text(pair.helper_client)


def test_reference_published_after_a_report_has_no_text(pair):
    hire = create_hire(pair.chat)
    create_report(pair.helper, pair.family)
    create_reference(hire, pair.family.id, text="A threat", published_at=get_current_time())

    assert "A threat" not in export_text(pair.helper_client)


def test_reply_after_a_report_has_no_text(pair):
    hire = create_hire(pair.chat)
    create_report(pair.helper, pair.family)
    create_reference(hire, pair.helper.id, reply="A threat", replied_at=get_current_time())

    assert "A threat" not in export_text(pair.helper_client)


def test_unmasked_reference_goes_only_to_its_author(pair):
    create_reference(create_hire(pair.chat), pair.family.id, original_text="Call 0812345678")

    assert "0812345678" in export_text(pair.family_client)
    assert "0812345678" not in export_text(pair.helper_client)


def test_reported_user_keeps_the_name_of_the_time_of_the_report(pair):
    send_text(pair.family_client, pair, "Hello")
    create_report(pair.helper, pair.family, target_name="Emma")
    update_record(fetch_one(FamilyProfile), display_name="A threat")

    assert "A threat" not in export_text(pair.helper_client)


def test_export_does_not_reveal_what_others_recorded_about_the_user(pair):
    family = FamilyFactory()
    create_report(family, pair.helper)
    create_block(family, pair.helper)
    save_record(Swipe(family_id=family.id, helper_id=pair.helper.id, decision="pass"))
    save_record(ProfileView(family_id=family.id, helper_id=pair.helper.id))

    assert str(family.id) not in export_text(pair.helper_client)


def test_export_lists_admins_actions_except_those_on_reports(pair):
    for action in ("document_viewed", "reports_dismissed"):
        save_record(AuditEntry(target_user_id=pair.helper.id, action=action))

    entries = export_records(pair.helper_client)["auditEntries"]

    assert [entry["action"] for entry in entries] == ["document_viewed"]


def test_export_contains_no_records_of_other_pairs(pair, sign_in):
    create_hire(pair.chat)
    send_text(pair.family_client, pair, "Hello")

    records = export_records(sign_in(FamilyFactory()))

    assert [name for name, rows in records.items() if rows] == [
        "export",
        "users",
        "authSessions",
        "familyProfiles",
    ]


def test_20_megabytes_of_messages_are_exported_in_under_10(app, pair):
    message = {"chat_id": pair.chat.id, "sender_id": pair.helper.id}
    rows = [
        message | {"sequence_number": number, "text": uuid4().hex * 62} for number in range(10_000)
    ]
    session.execute(insert(Message), rows)
    pair.family_client.post("/me/export")

    tracemalloc.start()
    build_requested_exports(app)
    _, peak_bytes = tracemalloc.get_traced_memory()
    tracemalloc.stop()

    assert peak_bytes < 10_000_000
