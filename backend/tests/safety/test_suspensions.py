from functools import partial

import pytest

from tests.factories.pairs import create_report
from tests.factories.reports import post_decision, post_report
from tests.factories.users import AdminFactory, FamilyFactory, HelperFactory
from tests.support.concurrency import run_in_parallel
from tests.support.database import fetch_all, fetch_one
from waijai.models.audit_entry import AuditEntry
from waijai.models.user import User


def get_status(user):
    return fetch_one(User, id=user.id).status


def create_family_reports(helper, report_count):
    return [create_report(FamilyFactory(), helper) for _ in range(report_count)]


def test_three_reports_from_one_family_suspend_nobody(sign_in):
    client, helper = sign_in(FamilyFactory()), HelperFactory()

    for _ in range(3):
        post_report(client, helper)

    assert get_status(helper) == "active"


def test_second_reporter_does_not_suspend(sign_in):
    helper = HelperFactory()
    create_family_reports(helper, 1)

    post_report(sign_in(FamilyFactory()), helper)

    assert get_status(helper) == "active"


@pytest.mark.parametrize("reporter_count", [3, 6])
def test_simultaneous_reports_suspend_a_helper_exactly_once(sign_in, reporter_count):
    helper = HelperFactory()
    clients = [sign_in(FamilyFactory()) for _ in range(reporter_count)]

    responses = run_in_parallel(*(partial(post_report, client, helper) for client in clients))

    assert {response.status_code for response in responses} == {204}
    assert get_status(helper) == "suspended"
    assert [entry.action for entry in fetch_all(AuditEntry)] == ["user_suspended"]


def test_reporter_with_a_dismissed_report_does_not_count(sign_in):
    family, helper = FamilyFactory(), HelperFactory()
    create_report(family, helper, status="dismissed")
    create_family_reports(helper, 2)

    post_report(sign_in(family), helper)

    assert get_status(helper) == "active"


def test_three_reporters_do_not_suspend_a_family(sign_in):
    family = FamilyFactory()

    for _ in range(3):
        post_report(sign_in(HelperFactory()), family)

    assert get_status(family) == "active"


def test_repeated_report_does_not_undo_a_reinstatement(sign_in):
    family, helper = FamilyFactory(), HelperFactory()
    create_report(family, helper)
    create_family_reports(helper, 2)

    post_report(sign_in(family), helper)

    assert get_status(helper) == "active"


def test_automatic_suspension_disconnects_the_socket(sign_in, connect_socket):
    helper = HelperFactory()
    socket = connect_socket(helper)
    create_family_reports(helper, 2)

    post_report(sign_in(FamilyFactory()), helper)

    assert not socket.is_connected()


@pytest.mark.parametrize(
    ("suspension_source", "decision", "expected_status"),
    [
        ("automatic", "dismiss", "active"),
        ("automatic", "warn", "active"),
        ("automatic", "suspend", "suspended"),
        ("admin", "dismiss", "suspended"),
    ],
)
def test_status_after_all_reports_are_closed(sign_in, suspension_source, decision, expected_status):
    helper = HelperFactory(status="suspended", suspension_source=suspension_source)
    reports = create_family_reports(helper, 3)

    post_decision(sign_in(AdminFactory()), reports[-1], decision)

    assert get_status(helper) == expected_status


def test_automatic_suspension_remains_while_a_report_is_open(sign_in):
    helper = HelperFactory(status="suspended", suspension_source="automatic")
    reports = create_family_reports(helper, 3)

    post_decision(sign_in(AdminFactory()), reports[1], "dismiss")

    assert get_status(helper) == "suspended"


def test_suspending_a_deleted_user_records_it_for_a_new_account(sign_in):
    helper = HelperFactory(status="deleted")

    post_decision(sign_in(AdminFactory()), create_report(FamilyFactory(), helper), "suspend")

    user = fetch_one(User, id=helper.id)
    assert user.status == "deleted"
    assert user.suspension_source == "admin"
