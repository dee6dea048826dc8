"""An offer's weekdays and times, its defaults, and the figures that the server adds to it."""

from datetime import date

import pytest

from tests.factories.job_posts import create_job_post
from tests.factories.terms import build_scheduled_offer_body
from tests.support.database import update_record

NO_SCHEDULE = {"weekdays": None, "startTime": None, "hoursPerDay": None}


def post_offer(pair, **values):
    body = build_scheduled_offer_body(**values)
    return pair.family_client.post(f"/chats/{pair.chat.id}/offers", json=body)


def get_defaults(pair):
    return pair.family_client.get(f"/chats/{pair.chat.id}/offer-defaults").json


def test_weekdays_are_sorted(pair):
    assert post_offer(pair, weekdays=[6, 1, 3], daysPerWeek=3).json["weekdays"] == [1, 3, 6]


def test_end_time_includes_the_break(pair):
    assert post_offer(pair).json["endTime"] == "17:00"


@pytest.mark.parametrize(("rate_thb", "expected"), [(None, 94), (120, 120)])
def test_extra_hour_rate(pair, rate_thb, expected):
    assert post_offer(pair, extraHourRateThb=rate_thb).json["extraHourRateThb"] == expected


@pytest.mark.parametrize(
    ("values", "expected_field"),
    [
        ({"weekdays": [1, 2]}, "weekdays"),
        ({"weekdays": [1, 1, 2, 3, 4]}, "weekdays"),
        ({"weekdays": []}, "weekdays"),
        ({"startTime": None}, "startTime"),
        ({"extraHourRateThb": 0}, "extraHourRateThb"),
    ],
)
def test_invalid_schedule_names_its_field(pair, values, expected_field):
    response = post_offer(pair, **values)

    assert (response.status_code, list(response.json["error"]["details"])) == (
        422,
        [expected_field],
    )


def test_offer_carries_its_warnings(pair):
    assessment = post_offer(pair, salaryThb=9_000).json["assessment"]

    assert assessment["warnings"] == [{"code": "belowMinimumWage", "limit": 400}]


def test_agreement_has_the_accepted_schedule(pair):
    hire = pair.helper_client.post(f"/offers/{post_offer(pair).json['id']}/accept").json

    terms = pair.helper_client.get(f"/hires/{hire['id']}/agreement").json["terms"]

    assert terms["weekdays"] == [1, 2, 3, 4, 5]
    assert (terms["startTime"], terms["endTime"]) == ("08:00", "17:00")
    assert terms["extraHourRateThb"] == 94


def test_preview_has_the_default_rate_of_a_draft(pair):
    preview = pair.helper_client.post("/terms-preview", json=build_scheduled_offer_body()).json

    assert preview["assessment"]["defaultExtraHourRateThb"] == 94


def test_labour_law_has_the_full_time_minimum(pair):
    assert pair.helper_client.get("/labour-law").json["minimumFullTimeSalaryThb"] == 12_000


def test_defaults_without_a_post_come_from_the_profile(pair):
    assert get_defaults(pair) == NO_SCHEDULE | {
        "salaryThb": 15_000,
        "liveIn": False,
        "startDate": None,
    }


def test_defaults_keep_the_salary_inside_the_range_of_the_post(pair):
    create_job_post(pair.family, salary_min=16_000, live_in="yes")

    assert get_defaults(pair) == NO_SCHEDULE | {
        "salaryThb": 16_000,
        "liveIn": True,
        "startDate": "2027-03-01",
    }


def test_defaults_prefer_the_post_of_the_chat_to_a_newer_one(pair):
    post = create_job_post(pair.family, start_date=date(2027, 4, 1))
    update_record(pair.chat, job_post_id=post.id)
    create_job_post(pair.family)

    assert get_defaults(pair)["startDate"] == "2027-04-01"
