"""A hire from release 1.0.0 has no weekdays until the pair agrees on them."""

import pytest

from tests.factories.terms import build_scheduled_offer_body


@pytest.fixture
def helper_client(sign_in_as):
    return sign_in_as("champa")


@pytest.fixture
def hire(helper_client):
    return helper_client.get("/hires").json["items"][0]


def test_no_weekdays_are_invented(hire):
    assert (hire["terms"]["weekdays"], hire["terms"]["startTime"]) == (None, None)


def test_agreed_weekdays_give_the_hire_its_calendar(sign_in_as, helper_client, hire):
    body = build_scheduled_offer_body(startDate="2027-02-01")
    helper_client.post(f"/chats/{hire['offer']['chatId']}/offers", json=body)

    sign_in_as("emma").post(f"/offers/{body['id']}/accept")

    days_off = helper_client.get(f"/hires/{hire['id']}/tasks").json["calendar"]["daysOff"]
    assert {"date": "2027-02-06", "reason": "rest_day"} in days_off
