"""No response to a family contains a helper's birth year, email or document."""

import re
from uuid import uuid4

import pytest

from tests.factories.discovery import create_swipe
from tests.factories.past_jobs import PAST_JOB_BODY
from tests.factories.users import FamilyFactory, HelperFactory

DOCUMENT_ID = "00000000-0000-4000-8000-00000000d0c5"
PRIVATE_VALUES = re.compile(rf"(?<![\w-])1987(?![\w-])|private@example\.com|{DOCUMENT_ID}")
PRIVATE_FIELD_NAMES = re.compile("birth|email|doc", re.IGNORECASE)
PROTECTED_FIELD_NAMES = re.compile("(?i:national|citizen|ethnic|religio)|^race|Race")
# This describes the signed-in user, who may see their own data.
OWN_ACCOUNT_PATHS = {"/me"}
# A guide entry has the birth month of the family's own child.
OWN_DATA_SCHEMAS = {"Me", "GuideEntryResponse"}


def collect_property_names(node, schemas, visited_names):
    """Return the names of all properties under the OpenAPI `node`, following references."""
    if isinstance(node, list):
        node = dict(enumerate(node))
    if not isinstance(node, dict):
        return set()
    if "$ref" in node:
        name = node["$ref"].rsplit("/", 1)[1]
        if name in visited_names:
            return set()
        return collect_property_names(schemas[name], schemas, visited_names | {name})
    return set(node.get("properties", {})).union(
        *(collect_property_names(child, schemas, visited_names) for child in node.values())
    )


def test_no_response_schema_open_to_families_has_a_private_field(app):
    document = app.extensions["openapi_document"]
    schemas = document["components"]["schemas"]
    family_responses = [
        operation["responses"]
        for path, path_item in document["paths"].items()
        for operation in path_item.values()
        if path not in OWN_ACCOUNT_PATHS
        and any("family" in entry["bearer"] for entry in operation.get("security", []))
    ]

    names = collect_property_names(
        [family_responses, schemas["ServerEvents"]], schemas, OWN_DATA_SCHEMAS
    )

    assert "age" in names
    assert [name for name in names if PRIVATE_FIELD_NAMES.search(name)] == []


def test_no_schema_has_a_field_for_nationality_race_or_religion(app):
    schemas = app.extensions["openapi_document"]["components"]["schemas"]

    names = collect_property_names(schemas, schemas, set())

    assert "languageLevels" in names
    assert [name for name in names if PROTECTED_FIELD_NAMES.search(name)] == []


def test_contact_details_in_her_texts_reach_no_family(sign_in):
    helper, text = HelperFactory(), "Write to private@example.com"
    helper_client = sign_in(helper)
    helper_client.patch("/me/helper-profile/extras", json={"bio": text})
    helper_client.put(f"/me/past-jobs/{uuid4()}", json=PAST_JOB_BODY | {"description": text})

    response = sign_in(FamilyFactory()).put(f"/profile-views/{helper.id}")

    assert response.text.count("Write to") == 2
    assert PRIVATE_VALUES.findall(response.text) == []


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "/feed"),
        ("GET", "/shortlist"),
        ("GET", "/recommendations"),
        ("GET", "/recommendations/{helper_id}/reason"),
        ("PUT", "/profile-views/{helper_id}"),
    ],
)
def test_response_contains_no_private_value(sign_in, method, path):
    family = FamilyFactory()
    liked_helper, _ = (
        HelperFactory(
            email=f"{number}.private@example.com",
            profile__birth_year=1987,
            profile__id_doc_path=f"documents/{DOCUMENT_ID}.jpg",
        )
        for number in range(2)
    )
    create_swipe(family, liked_helper, "like")

    response = sign_in(family).open(path.format(helper_id=liked_helper.id), method=method)

    assert response.status_code == 200
    assert PRIVATE_VALUES.findall(response.text) == []
