"""What is published of a reference or a reply, and what is stored."""

import pytest

from tests.factories.household import build_reference_body, create_reference, create_worked_hire
from tests.factories.users import AdminFactory
from tests.support.clients import get_error
from tests.support.database import fetch_all, fetch_one, update_record
from waijai import cli
from waijai.models.family_profile import FamilyProfile
from waijai.models.helper_profile import HelperProfile
from waijai.models.reference import Reference

TEXT = "Call 0800000000"


@pytest.fixture
def hire(pair):
    update_record(fetch_one(FamilyProfile), display_name="Emma Clarke")
    return create_worked_hire(pair.chat)


def post_reference(pair, hire, **values):
    body = build_reference_body(**{"text": TEXT} | values)
    return pair.family_client.post(f"/hires/{hire.id}/references", json=body)


def put_reply(pair, hire, **body):
    reference = create_reference(hire, pair.family.id)
    return pair.helper_client.put(f"/references/{reference.id}/reply", json=body)


def remask_references(app):
    return app.test_cli_runner().invoke(cli.remask_references)


def test_published_reference_is_masked(pair, hire):
    assert post_reference(pair, hire).json["written"]["text"] == "Call •••"


def test_names_in_a_reference_are_not_masked(pair, hire):
    update_record(fetch_one(HelperProfile), display_name="Ma Thida")

    response = post_reference(pair, hire, text="Ma Thida is wonderful")

    assert response.json["written"]["text"] == "Ma Thida is wonderful"


def test_original_is_stored(pair, hire):
    post_reference(pair, hire)

    assert fetch_one(Reference).original_text == "Call 0800000000"


def test_unexpected_mask_returns_409_with_the_published_text(pair, hire):
    response = post_reference(pair, hire, expectedText=TEXT)

    assert get_error(response) == (409, "text_masked")
    assert response.json["error"]["details"] == {"publishedText": "Call •••"}
    assert fetch_all(Reference) == []


def test_expected_mask_is_published(pair, hire):
    assert post_reference(pair, hire, expectedText="Call •••").status_code == 201


def test_reply_masks_contact_details_and_the_authors_name(pair, hire):
    response = put_reply(pair, hire, text="Emma Clarke: 0800000000")

    assert response.json["reply"] == "•••: •••"


def test_unexpected_mask_of_a_reply_returns_409(pair, hire):
    assert get_error(put_reply(pair, hire, text=TEXT, expectedText=TEXT)) == (409, "text_masked")


def test_remasking_repairs_the_text_and_clears_its_translations(app, pair, hire):
    create_reference(
        hire, pair.family.id, original_text="Kind", text="•••", text_translations={"th": "•••"}
    )

    remask_references(app)

    reference = fetch_one(Reference)
    assert reference.text == "Kind"
    assert reference.text_translations == {}


def test_remasking_keeps_the_former_name_of_a_renamed_author_masked(app, pair, hire):
    put_reply(pair, hire, text="Thank you, Emma Clarke")
    update_record(fetch_one(FamilyProfile), display_name="Anna")

    result = remask_references(app)

    assert result.output == "Changed 0 references.\n"


def test_remasking_does_not_restore_a_removed_reference(app, pair, hire, sign_in):
    reference = create_reference(hire, pair.family.id)
    sign_in(AdminFactory()).delete(f"/admin/references/{reference.id}")

    remask_references(app)

    assert fetch_one(Reference).text == ""


def test_authors_deletion_erases_what_was_masked(pair, hire):
    put_reply(pair, hire, text="Thank you, Emma Clarke")

    pair.family_client.delete("/me")

    reference = fetch_one(Reference)
    assert reference.original_reply == "Thank you, •••"
    assert reference.author_name == ""
