from datetime import timedelta

import pytest

from tests.factories.household import create_reference, create_worked_hire
from tests.factories.pairs import create_block, create_chat
from tests.factories.users import FamilyFactory, HelperFactory
from tests.support.database import update_record
from waijai.clock import get_current_time


@pytest.fixture
def helper(time_machine):
    time_machine.move_to("2027-01-10T12:00Z")
    return HelperFactory()


@pytest.fixture
def employer():
    return FamilyFactory(profile__display_name="Haruka")


@pytest.fixture
def open_profile(sign_in, helper):
    return lambda: sign_in(FamilyFactory()).put(f"/profile-views/{helper.id}")


@pytest.fixture
def list_hires(open_profile):
    return lambda: open_profile().json["helper"]["completedHires"]


def create_ended_hire(family, helper, day_count=420):
    hire = create_worked_hire(create_chat(family, helper), day_count)
    update_record(hire, status="ended", ended_at=get_current_time())
    return hire


def test_ended_hire_has_its_length_and_rating(employer, helper, list_hires):
    create_reference(create_ended_hire(employer, helper), employer.id, rating=4)

    assert list_hires() == [{"workedDayCount": 420, "endYear": 2027, "rating": 4}]


def test_profile_identifies_neither_the_family_nor_the_hire(employer, helper, open_profile):
    hire = create_ended_hire(employer, helper)

    text = open_profile().text

    assert [value for value in ("Haruka", str(employer.id), str(hire.id)) if value in text] == []


def test_active_hire_is_not_listed(employer, helper, list_hires):
    create_worked_hire(create_chat(employer, helper))

    assert list_hires() == []


def test_hire_of_13_days_is_not_listed(employer, helper, list_hires):
    create_ended_hire(employer, helper, day_count=13)

    assert list_hires() == []


def test_hire_by_a_suspended_family_is_not_listed(employer, helper, list_hires):
    create_ended_hire(employer, helper)
    update_record(employer, status="suspended")

    assert list_hires() == []


def test_block_leaves_the_hire_listed(employer, helper, list_hires):
    create_ended_hire(employer, helper)
    create_block(employer, helper)

    assert len(list_hires()) == 1


def test_hire_survives_the_deletion_of_its_family(sign_in, employer, helper, list_hires):
    create_ended_hire(employer, helper)
    sign_in(employer).delete("/me")

    assert len(list_hires()) == 1


def test_hidden_reference_gives_no_rating(employer, helper, list_hires):
    published_at = get_current_time() + timedelta(days=1)
    create_reference(create_ended_hire(employer, helper), employer.id, published_at=published_at)

    assert list_hires()[0]["rating"] is None


def test_her_reference_of_the_family_gives_no_rating(employer, helper, list_hires):
    create_reference(create_ended_hire(employer, helper), helper.id)

    assert list_hires()[0]["rating"] is None
