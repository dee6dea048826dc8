from datetime import date
from uuid import uuid4

import pytest

from tests.factories.household import create_guide_entry
from tests.factories.pairs import create_hire, create_report


@pytest.fixture(autouse=True)
def _set_today(time_machine):
    time_machine.move_to("2027-04-05T05:00:00+00:00")


@pytest.fixture
def hire(pair):
    return create_hire(pair.chat)


def save_child(pair, hire, child_id=None, **body):
    path = f"/hires/{hire.id}/guide/children/{child_id or uuid4()}"
    return pair.family_client.put(path, json={"name": "Leo"} | body)


def test_birth_month_is_stored_as_its_first_day(pair, hire):
    (child,) = save_child(pair, hire, birthMonth="2026-02-17").json["entries"]

    assert child["birthMonth"] == "2026-02-01"


@pytest.mark.parametrize(("month", "expected_years"), [(4, 2), (5, 1)])
def test_age_follows_the_birth_month(pair, hire, month, expected_years):
    create_guide_entry(hire, birth_month=date(2025, month, 1), age_years=0)

    (child,) = pair.helper_client.get(f"/hires/{hire.id}/guide").json["entries"]

    assert child["ageYears"] == expected_years


@pytest.mark.parametrize("birth_month", ["2027-05-01", "2009-04-01", None])
def test_future_adult_or_missing_birth_month_returns_422(pair, hire, birth_month):
    response = save_child(pair, hire, birthMonth=birth_month)

    assert response.status_code == 422
    assert list(response.json["error"]["details"]) == ["birthMonth"]


@pytest.mark.parametrize(("age_years", "expected_month"), [(1, "2026-02-01"), (3, None)])
def test_age_in_years_replaces_the_birth_month_only_if_it_differs(
    pair, hire, age_years, expected_month
):
    entry = create_guide_entry(hire, birth_month=date(2026, 2, 1))

    (child,) = save_child(pair, hire, entry.id, ageYears=age_years).json["entries"]

    assert child["birthMonth"] == expected_month


def test_reported_helper_gets_no_birth_month(pair, hire):
    create_guide_entry(hire, birth_month=date(2026, 2, 1))
    create_report(pair.family, pair.helper)

    (child,) = pair.helper_client.get(f"/hires/{hire.id}/guide").json["entries"]

    assert child["birthMonth"] is None
