"""The mail for unread notifications, delivered to a real SMTP server."""

from typing import get_args

import pytest

from tests.factories.pairs import create_block, create_report
from tests.factories.users import FamilyFactory, HelperFactory
from tests.support.database import update_record
from tests.support.smtp_server import create_mailer, find_free_port
from waijai.enums import UiLanguage
from waijai.services.notifications.mail_texts import MAIL_TEXTS, describe_kind


@pytest.fixture
def helper():
    return HelperFactory(ui_lang="en")


@pytest.fixture
def family():
    return FamilyFactory()


def list_mailed_lines(inbox):
    """Return the notification lines of each mail."""
    return [
        [line for line in message.get_content().splitlines() if line.startswith("•")]
        for message in inbox.messages
    ]


def test_unread_notifications_share_one_mail(notify, run_job_after, clock, inbox, helper, family):
    notify(helper, "profile_approved")
    clock.shift(1)
    notify(helper, "message", family)

    run_job_after(minutes=10)

    assert list_mailed_lines(inbox) == [
        ["• Waijai: Your profile is approved", "• Emma: New message"]
    ]
    assert inbox.messages[0]["To"] == helper.email


def test_no_mail_is_sent_before_ten_minutes(notify, run_job_after, inbox, helper):
    notify(helper, "profile_approved")

    run_job_after(minutes=9.9)

    assert inbox.messages == []


def test_read_notification_is_not_mailed(notify, run_job_after, sign_in, inbox, helper):
    notify(helper, "profile_approved")
    sign_in(helper).post("/notifications/read-all")

    run_job_after(minutes=10)

    assert inbox.messages == []


def test_notification_is_mailed_once(notify, run_job_after, inbox, helper):
    notify(helper, "profile_approved")
    run_job_after(minutes=10)

    run_job_after(minutes=120)

    assert len(inbox.messages) == 1


@pytest.mark.parametrize(("minutes", "expected_count"), [(59, 1), (60, 2)])
def test_second_mail_waits_for_an_hour(
    notify, run_job_after, inbox, helper, family, minutes, expected_count
):
    notify(helper, "message", family)
    run_job_after(minutes=10)
    notify(helper, "message", family)

    run_job_after(minutes=minutes)

    assert len(inbox.messages) == expected_count


def test_further_message_does_not_postpone_the_mail(notify, run_job_after, inbox, helper, family):
    notify(helper, "message", family)
    run_job_after(minutes=8)
    notify(helper, "message", family)

    run_job_after(minutes=2)

    assert len(inbox.messages) == 1


def test_message_after_a_read_one_gets_its_own_delay(
    notify, run_job_after, sign_in, inbox, helper, family
):
    notify(helper, "message", family)
    sign_in(helper).post("/notifications/read-all")
    run_job_after(minutes=8)
    notify(helper, "message", family)

    run_job_after(minutes=2)

    assert inbox.messages == []


@pytest.mark.parametrize(
    ("bangkok_time", "expected_count"),
    [("11T21:59", 1), ("11T22:00", 0), ("12T06:59", 0), ("12T07:00", 1)],
)
def test_no_mail_is_sent_at_night(
    notify, run_job_after, clock, inbox, helper, bangkok_time, expected_count
):
    notify(helper, "profile_approved")
    clock.move_to(f"2027-01-{bangkok_time}:00+07:00", tick=False)

    run_job_after(minutes=0)

    assert len(inbox.messages) == expected_count


def test_run_at_night_keeps_the_mail_for_the_morning(notify, run_job_after, inbox, helper):
    notify(helper, "profile_approved")
    run_job_after(minutes=11 * 60)

    run_job_after(minutes=8 * 60)

    assert len(inbox.messages) == 1


def test_mail_omits_the_text_of_a_message(notify, run_job_after, inbox, helper, family):
    notify(helper, "message", family, text="The door code is secret")

    run_job_after(minutes=10)

    assert "door" not in inbox.messages[0].get_content()


def test_kinds_of_one_category_share_a_line(notify, run_job_after, inbox, helper, family):
    notify(helper, "offer_received", family)
    notify(helper, "offer_withdrawn", family)

    run_job_after(minutes=10)

    assert list_mailed_lines(inbox) == [["• Emma: News about an offer"]]


@pytest.mark.parametrize(
    ("kind", "expected_text"),
    [
        ("hire_entry", "News about leave, holidays or pay"),
        ("hire_ended", "News about your hire"),
        ("notice_given", "News about your hire"),
        ("pay_marked_paid", "News about a pay statement"),
    ],
)
def test_mail_names_the_kind_of_a_hire_notification(kind, expected_text):
    assert describe_kind(kind, "en") == expected_text


def test_kind_without_a_category_is_an_update():
    assert describe_kind("a_later_kind", "en") == "New update"


def test_mail_is_in_the_language_of_its_reader(notify, run_job_after, inbox, family):
    notify(HelperFactory(ui_lang="th"), "message", family)

    run_job_after(minutes=10)

    assert inbox.messages[0]["Subject"] == "มีข่าวใหม่ถึงคุณใน Waijai"
    assert list_mailed_lines(inbox) == [["• Emma: ข้อความใหม่"]]


@pytest.mark.parametrize("language", get_args(UiLanguage))
def test_every_language_has_every_text(language):
    assert MAIL_TEXTS[language].keys() == MAIL_TEXTS["en"].keys()


@pytest.mark.parametrize("toggle", ["push_enabled", "notify_messages", "notify_by_mail"])
def test_toggle_silences_the_mail(notify, run_job_after, inbox, helper, family, toggle):
    notify(helper, "message", family)
    update_record(helper, **{toggle: False})

    run_job_after(minutes=10)

    assert inbox.messages == []


def test_silenced_notification_does_not_use_up_the_hour(notify, run_job_after, inbox, family):
    helper = HelperFactory(ui_lang="en", notify_messages=False)
    notify(helper, "message", family)
    run_job_after(minutes=10)
    notify(helper, "liked", family)

    run_job_after(minutes=10)

    assert list_mailed_lines(inbox) == [["• Emma: Liked your profile"]]


@pytest.mark.parametrize(
    "restrict",
    [
        pytest.param(create_block, id="reader_blocks"),
        pytest.param(lambda reader, actor: create_block(actor, reader), id="actor_blocks"),
        pytest.param(create_report, id="reader_reports"),
        pytest.param(
            lambda _, actor: update_record(actor, status="suspended"), id="actor_suspended"
        ),
        pytest.param(
            lambda reader, _: update_record(reader, status="suspended"), id="reader_suspended"
        ),
    ],
)
def test_later_restriction_cancels_the_mail(notify, run_job_after, inbox, helper, family, restrict):
    notify(helper, "message", family)
    restrict(helper, family)

    run_job_after(minutes=10)

    assert inbox.messages == []


def test_refused_mail_is_retried_after_five_minutes(notify, run_job_after, inbox, helper):
    notify(helper, "profile_approved")
    inbox.reply = "451 Try again later"
    run_job_after(minutes=10)
    inbox.reply = "250 OK"

    run_job_after(minutes=5)

    assert list_mailed_lines(inbox) == [["• Waijai: Your profile is approved"]]


def test_mail_is_retried_after_an_outage(
    app, notify, run_job_after, replace_adapters, inbox, helper
):
    working_mailer = app.extensions["adapters"].mailer
    notify(helper, "profile_approved")
    replace_adapters(mailer=create_mailer(find_free_port()))
    run_job_after(minutes=10)
    replace_adapters(mailer=working_mailer)

    run_job_after(minutes=5)

    assert len(inbox.messages) == 1


def test_retries_end_after_a_day(notify, run_job_after, inbox, helper):
    notify(helper, "profile_approved")
    inbox.reply = "550 No such user"
    run_job_after(minutes=10)
    inbox.reply = "250 OK"

    run_job_after(minutes=24 * 60)

    assert inbox.messages == []


@pytest.mark.parametrize("fault", [{"closes_before_reply": True}, {"quit_reply": "421 Closing"}])
def test_fault_after_delivery_sends_no_second_mail(notify, run_job_after, inbox, helper, fault):
    notify(helper, "profile_approved")
    vars(inbox).update(fault)
    run_job_after(minutes=10)

    run_job_after(minutes=120)

    assert len(inbox.messages) == 1
