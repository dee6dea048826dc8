from datetime import datetime, timedelta

import pytest

from tests.factories.hires import revoke_entitlement
from tests.factories.interviews import ACCEPTANCE_BODY, INTERVIEW_TIME, build_interview_body
from tests.support.database import fetch_all
from waijai.models.hire import Hire

TRIAL = {"mode": "trial_day", "trialHours": 6, "trialPayThb": 350, "location": "Noble Condo"}


def propose_trial(pair, **values):
    body = build_interview_body(**TRIAL | values)
    return pair.helper_client.post(f"/chats/{pair.chat.id}/interviews", json=body)


def accept_trial(pair):
    path = f"/interviews/{propose_trial(pair).json['id']}/accept"
    return pair.family_client.post(path, json=ACCEPTANCE_BODY).json


def test_trial_day_keeps_its_fields_even_below_the_minimum_wage(pair):
    trial_day = propose_trial(pair).json

    assert {name: trial_day[name] for name in TRIAL} == TRIAL


@pytest.mark.parametrize(
    ("name", "value"),
    [("trialHours", None), ("trialHours", 25), ("trialPayThb", 0), ("location", None)],
)
def test_invalid_trial_day_names_its_field(pair, name, value):
    assert list(propose_trial(pair, **{name: value}).json["error"]["details"]) == [name]


def test_another_mode_ignores_the_trial_fields(pair):
    assert propose_trial(pair, mode="video").json["trialPayThb"] is None


def test_trial_day_stays_open_for_its_hours(pair):
    expires_at = datetime.fromisoformat(accept_trial(pair)["expiresAt"])

    assert expires_at - INTERVIEW_TIME == timedelta(hours=6)


def test_trial_day_creates_no_hire(pair):
    accept_trial(pair)

    assert fetch_all(Hire) == []


def test_paywalled_family_does_not_get_the_location(pair):
    propose_trial(pair)
    revoke_entitlement(pair.family)

    (item,) = pair.family_client.get("/interviews").json["items"]

    assert item["interview"]["location"] is None
