from uuid import uuid4

import pytest

from tests.factories.job_posts import create_job_post
from tests.factories.pairs import create_chat, save_record
from tests.factories.reports import post_report
from tests.factories.users import AdminFactory, FamilyFactory, HelperFactory, SubscriberFactory
from tests.support.database import fetch_all, fetch_one
from waijai.models.message import Message
from waijai.models.report import Report


def test_report_is_stored_as_open(sign_in):
    family, helper = FamilyFactory(), HelperFactory()

    post_report(sign_in(family), helper, reason="harassment", details=" Rude messages ")

    report = fetch_one(Report, reporter_id=family.id, target_user_id=helper.id)
    assert report.status == "open"
    assert report.reason == "harassment"
    assert report.details == "Rude messages"


def test_paywalled_family_can_report(sign_in):
    client = sign_in(FamilyFactory(profile__free_views_used=5))

    assert post_report(client, HelperFactory()).status_code == 204


@pytest.mark.parametrize("target_factory", [FamilyFactory, AdminFactory])
def test_family_can_report_only_helpers(sign_in, target_factory):
    assert post_report(sign_in(FamilyFactory()), target_factory()).status_code == 404


def test_retried_report_is_stored_once(sign_in):
    client, helper, report_id = sign_in(FamilyFactory()), HelperFactory(), uuid4()
    post_report(client, helper, id=report_id)

    response = post_report(client, helper, id=report_id)

    assert response.status_code == 204
    assert len(fetch_all(Report)) == 1


def test_id_of_another_users_report_returns_409(sign_in):
    helper, report_id = HelperFactory(), uuid4()
    post_report(sign_in(FamilyFactory()), helper, id=report_id)

    assert post_report(sign_in(FamilyFactory()), helper, id=report_id).status_code == 409


def test_21st_report_in_a_day_returns_429(sign_in):
    client, helper = sign_in(FamilyFactory()), HelperFactory()

    status_codes = [post_report(client, helper).status_code for _ in range(21)]

    assert status_codes == [204] * 20 + [429]


def test_evidence_is_the_last_50_messages_in_order(sign_in):
    family, helper = FamilyFactory(), HelperFactory()
    chat = create_chat(family, helper)
    for number in range(1, 53):
        save_record(
            Message(chat_id=chat.id, sequence_number=number, sender_id=helper.id, text=str(number))
        )

    post_report(sign_in(family), helper)

    texts = [message["text"] for message in fetch_one(Report).evidence]
    assert texts == [str(number) for number in range(3, 53)]


def test_report_copies_the_job_post(sign_in):
    family = SubscriberFactory()
    job_post = create_job_post(family, title="Nanny, pay a deposit", schedule="Weekdays")

    post_report(sign_in(HelperFactory()), family, jobPostId=job_post.id)

    assert fetch_one(Report).job_post_text == "Nanny, pay a deposit\nWeekdays"


def test_job_post_of_another_family_is_not_copied(sign_in):
    job_post = create_job_post(SubscriberFactory())

    post_report(sign_in(HelperFactory()), FamilyFactory(), jobPostId=job_post.id)

    assert fetch_one(Report).job_post_text is None


def test_only_the_reporter_is_told_of_a_report(sign_in, connect_socket):
    family, helper = FamilyFactory(), HelperFactory()
    family_socket, helper_socket = connect_socket(family), connect_socket(helper)

    post_report(sign_in(family), helper)

    assert family_socket.get_events("visibility.updated") == [{"userId": str(helper.id)}]
    assert helper_socket.get_events("visibility.updated") == []


def test_unhiding_keeps_the_report_open(sign_in):
    client, helper = sign_in(FamilyFactory()), HelperFactory()
    post_report(client, helper)

    client.delete(f"/hidden-users/{helper.id}")

    report = fetch_one(Report)
    assert report.is_hiding_target is False
    assert report.status == "open"
