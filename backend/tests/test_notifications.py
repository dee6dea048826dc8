from datetime import timedelta

import pytest

from tests.factories.pairs import create_block, create_report
from tests.factories.users import FamilyFactory, HelperFactory
from tests.support.database import fetch_all, fetch_one
from waijai.clock import get_current_time
from waijai.extensions import db
from waijai.models.auth_session import AuthSession
from waijai.models.notification import Notification
from waijai.services.notifications.notification_inbox import mark_chat_notifications_read
from waijai.services.notifications.notifications import create_notification


@pytest.fixture
def notify_user(app):
    def store_notification(user, kind, actor=None, **data):
        with app.app_context():
            create_notification(user.id, kind, actor_id=actor and actor.id, data=data)
            db.session.commit()

    return store_notification


def list_items(client):
    return client.get("/notifications").json["items"]


def get_unread_count(client):
    return client.get("/notifications/unread-count").json["unreadCount"]


def test_inbox_pages_newest_first(notify_user, sign_in):
    helper = HelperFactory()
    for kind in ("profile_rejected", "profile_approved", "warning"):
        notify_user(helper, kind)
    client = sign_in(helper)

    first_page = client.get("/notifications?limit=2").json
    second_page = client.get(f"/notifications?cursor={first_page['nextCursor']}").json

    assert [item["kind"] for item in first_page["items"]] == ["warning", "profile_approved"]
    assert [item["kind"] for item in second_page["items"]] == ["profile_rejected"]


def test_inbox_uses_three_statements(notify_user, sign_in, record_statements):
    helper = HelperFactory()
    for family in FamilyFactory.create_batch(3):
        notify_user(helper, "liked", family)
    client = sign_in(helper)

    with record_statements() as statements:
        items = list_items(client)

    assert [item["actor"]["displayName"] for item in items] == ["Emma"] * 3
    assert len(statements) == 3


def test_inbox_omits_the_notifications_of_other_users(notify_user, sign_in):
    notify_user(HelperFactory(), "warning")

    assert list_items(sign_in(HelperFactory())) == []


@pytest.mark.parametrize("hide_actor", [create_report, create_block])
def test_reported_or_blocked_actor_vanishes_from_inbox_and_count(notify_user, sign_in, hide_actor):
    helper, family = HelperFactory(), FamilyFactory()
    notify_user(helper, "liked", family)
    client = sign_in(helper)

    hide_actor(helper, family)

    assert list_items(client) == []
    assert get_unread_count(client) == 0


def test_reported_actor_creates_no_notification(notify_user):
    helper, family = HelperFactory(), FamilyFactory()
    create_report(helper, family)

    notify_user(helper, "liked", family)

    assert fetch_all(Notification) == []


def test_new_message_replaces_the_read_row_of_its_chat(notify_user, sign_in):
    helper, family = HelperFactory(), FamilyFactory()
    client = sign_in(helper)
    notify_user(helper, "message", family, text="First")
    client.post("/notifications/read-all")

    notify_user(helper, "message", family, text="Second")

    (item,) = list_items(client)
    assert item["data"] == {"text": "Second"}
    assert item["isRead"] is False


def test_reading_one_notification_lowers_the_count(notify_user, sign_in):
    helper = HelperFactory()
    notify_user(helper, "warning")
    notify_user(helper, "profile_approved")
    client = sign_in(helper)

    client.post("/notifications/read", json={"notificationIds": [list_items(client)[0]["id"]]})

    assert get_unread_count(client) == 1


def test_reading_the_notification_of_another_user_changes_nothing(notify_user, sign_in):
    notify_user(HelperFactory(), "warning")
    body = {"notificationIds": [str(fetch_one(Notification).id)]}

    sign_in(HelperFactory()).post("/notifications/read", json=body)

    assert fetch_one(Notification).is_read is False


def test_reading_the_inbox_tells_the_other_devices(notify_user, sign_in, connect_socket):
    helper = HelperFactory()
    notify_user(helper, "warning")
    socket = connect_socket(helper)

    sign_in(helper).post("/notifications/read-all")

    assert socket.get_events("notification.read") == [{}]


def test_reading_a_chat_reads_only_the_notifications_of_its_timeline(app, notify_user):
    helper, family = HelperFactory(), FamilyFactory()
    for kind in ("message", "missed_call", "offer_received", "interview_proposed", "task_added"):
        notify_user(helper, kind, family)

    with app.app_context():
        mark_chat_notifications_read(helper.id, family.id)
        db.session.commit()

    assert [item.kind for item in fetch_all(Notification, is_read=False)] == ["task_added"]


@pytest.mark.parametrize(
    ("toggle", "kind"),
    [
        ("notify_messages", "message"),
        ("notify_messages", "support_message"),
        ("notify_tasks", "task_added"),
        ("notify_matches", "liked"),
        ("push_enabled", "warning"),
    ],
)
def test_toggle_silences_the_push_but_keeps_the_notification(notify_user, adapters, toggle, kind):
    helper = HelperFactory(**{toggle: False})

    notify_user(helper, kind, FamilyFactory())

    assert adapters.push_gateway.sent_pushes == []
    assert fetch_one(Notification).kind == kind


@pytest.mark.parametrize(
    ("push_enabled", "expected_counts"),
    [(True, {"push": 1, "notification.new": 0}), (False, {"push": 0, "notification.new": 1})],
)
def test_notification_is_sent_once(notify_user, connect_socket, push_enabled, expected_counts):
    helper = HelperFactory(push_enabled=push_enabled)
    socket = connect_socket(helper)

    notify_user(helper, "profile_approved")

    assert {name: len(socket.get_events(name)) for name in expected_counts} == expected_counts


def test_push_names_its_recipient(notify_user, connect_socket):
    helper = HelperFactory()
    socket = connect_socket(helper)

    notify_user(helper, "profile_approved")

    (push,) = socket.get_events("push")
    assert push["userId"] == str(helper.id)
    assert push["notification"]["kind"] == "profile_approved"


def test_notifications_are_deleted_after_90_days(notify_user, run_job, time_machine):
    helper = HelperFactory()
    notify_user(helper, "profile_approved")
    time_machine.move_to(get_current_time() + timedelta(days=91))
    notify_user(helper, "warning")

    run_job("delete_old_notifications")

    assert fetch_one(Notification).kind == "warning"


def test_push_token_is_stored_on_the_session(sign_in):
    sign_in(HelperFactory()).put("/me/push-token", json={"token": "device:token"})

    assert fetch_one(AuthSession).push_token == "device:token"


def test_push_token_with_a_control_character_returns_422(sign_in):
    response = sign_in(HelperFactory()).put("/me/push-token", json={"token": "a\x00"})

    assert response.status_code == 422


def test_unread_pushes_omit_read_and_silenced_notifications(notify_user, sign_in):
    helper = HelperFactory(notify_messages=False)
    client = sign_in(helper)
    notify_user(helper, "profile_rejected")
    client.post("/notifications/read-all")
    notify_user(helper, "message", FamilyFactory())
    notify_user(helper, "profile_approved")

    items = client.get("/notifications?onlyUnreadPushes=true").json["items"]

    assert [item["kind"] for item in items] == ["profile_approved"]
