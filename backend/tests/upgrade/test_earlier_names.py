"""Names and references that release 1.0.0 accepted follow the present rules."""

import pytest

from dev.accounts import get_sample_user_id
from tests.support.database import delete_all_rows, fetch_one, restore_snapshot, take_snapshot
from tests.support.reviews import approve_helper
from tests.upgrade.conftest import upgrade_release_rows
from waijai.models.user import User

EMMA_ID, VICTOR_ID, CHAMPA_ID, MALI_ID = map(
    get_sample_user_id, ["emma", "victor", "champa", "mali"]
)
SCRIPT = f"""
    UPDATE public.family_profiles SET display_name = 'Emma 0812345678' WHERE user_id = '{EMMA_ID}';
    UPDATE public.family_profiles SET display_name = 'Deleted user' WHERE user_id = '{VICTOR_ID}';
    UPDATE public.helper_profiles SET display_name = 'Champa Dee', verify_status = 'pending'
    WHERE user_id = '{CHAMPA_ID}';
    UPDATE public.hire_references SET text = 'WhatsApp: mali_2533';
"""


@pytest.fixture(scope="module")
def changed_snapshot(app):
    upgrade_release_rows(app, SCRIPT)
    snapshot = take_snapshot()
    delete_all_rows()
    return snapshot


@pytest.fixture(autouse=True)
def restore_changed_rows(restore_upgraded_rows, changed_snapshot):
    restore_snapshot(changed_snapshot)


def get_agreement_name(client, role):
    (agreement,) = client.get("/agreements").json["items"]
    return agreement[role]["user"]["displayName"]


def test_phone_number_in_a_family_name_is_masked(sign_in_as):
    assert sign_in_as("emma").get("/me").json["family"]["displayName"] == "Emma •••"


def test_phone_number_in_an_agreements_name_is_masked(sign_in_as):
    assert get_agreement_name(sign_in_as("champa"), "family") == "Emma •••"


def test_reserved_family_name_is_cleared(sign_in_as):
    assert sign_in_as("victor").get("/me").json["family"]["displayName"] is None


def test_agreement_has_no_unreviewed_helper_name(sign_in_as):
    assert get_agreement_name(sign_in_as("champa"), "helper") is None


def test_approval_returns_the_helpers_name_to_the_agreement(sign_in_as):
    client = sign_in_as("champa")

    approve_helper(sign_in_as("admin"), fetch_one(User, id=CHAMPA_ID))

    assert get_agreement_name(client, "helper") == "Champa Dee"


def test_messaging_id_in_a_reference_is_masked(sign_in_as):
    items = sign_in_as("mali").get(f"/users/{MALI_ID}/references").json["items"]

    assert {item["text"] for item in items} == {"WhatsApp: •••"}
