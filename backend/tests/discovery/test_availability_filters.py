"""The filters that read a helper's optional facts, in the feed and in the top ten."""

from datetime import date

import pytest

from tests.factories.users import FamilyFactory, HelperFactory


@pytest.fixture(params=["/feed", "/recommendations"])
def count_matches(request, sign_in, time_machine):
    time_machine.move_to("2027-01-10T12:00Z")
    client = sign_in(FamilyFactory())
    return lambda **query: len(client.get(request.param, query_string=query).json["items"])


@pytest.mark.parametrize(
    ("available_from", "expected_count"), [(date(2027, 5, 1), 1), (date(2027, 5, 2), 0), (None, 1)]
)
def test_available_by_hides_only_a_later_start(count_matches, available_from, expected_count):
    HelperFactory(profile__available_from=available_from)

    assert count_matches(availableBy="2027-05-01") == expected_count


def test_past_available_by_means_today(count_matches):
    HelperFactory(profile__available_from=date(2027, 1, 10))

    assert count_matches(availableBy="2026-12-01") == 1


@pytest.mark.parametrize(("districts", "expected_count"), [("1039", 1), ("1004", 0)])
def test_district_filter_matches_a_travel_district(count_matches, districts, expected_count):
    HelperFactory(profile__district="1047", profile__travel_districts=["1039"])

    assert count_matches(districts=districts) == expected_count
