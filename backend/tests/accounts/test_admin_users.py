from datetime import timedelta

import pytest

from tests.factories.users import AdminFactory, FamilyFactory, HelperFactory, SubscriberFactory
from tests.support.clients import get_error
from tests.support.database import fetch_all
from waijai.clock import get_bangkok_date
from waijai.models.audit_entry import AuditEntry


@pytest.fixture
def admin_client(sign_in):
    return sign_in(AdminFactory(email="admin@example.com"))


def put_grant(admin_client, family, day_count=30):
    ends_on = get_bangkok_date() + timedelta(days=day_count)
    return admin_client.put(
        f"/admin/users/{family.id}/subscription", json={"endsOn": ends_on.isoformat()}
    )


@pytest.mark.parametrize(
    ("query", "expected_names"),
    [
        ({}, ["น้ำฝน", "Mali", "Emma"]),
        ({"prefix": "MA"}, ["Mali"]),
        ({"prefix": "emm"}, ["Emma"]),
        ({"prefix": "น้ำ"}, ["น้ำฝน"]),
        ({"prefix": "Smith@"}, ["Emma"]),
        ({"prefix": "%"}, []),
        ({"group": "family"}, ["Emma"]),
        ({"group": "helper"}, ["น้ำฝน", "Mali"]),
        ({"group": "suspended"}, ["น้ำฝน"]),
    ],
)
def test_search_finds_members(admin_client, query, expected_names):
    FamilyFactory(email="smith@example.com", profile__display_name="Emma")
    HelperFactory(profile__display_name="Mali")
    HelperFactory(profile__display_name="น้ำฝน", status="suspended")
    HelperFactory(status="deleted")

    items = admin_client.get("/admin/users", query_string=query).json["items"]

    assert [item["user"]["displayName"] for item in items] == expected_names


@pytest.mark.parametrize(
    ("display_name", "search_text"),
    [
        ("Emma Clarke", "clar"),
        ("Emma Clarke", "Clarke Emma"),
        ("Emma Clarke", "Emma\u3000Clarke"),
        ("Emma Clarke", "Ｃｌａｒｋｅ"),
        ("Anne-Marie D'Arc", "marie d'arc"),
        ("น้ำฝน ใจดี", "ใจดี"),
        ("မေသူ အောင်", "အောင်"),
        ("山田 花子", "山田\u3000花子"),
        ("山田\u3000花子", "花子"),
        ("山田\u3000花子", "山田花子"),
        ("山田花子", "山田\u3000花子"),
        ("エマ・スミス", "スミス"),
    ],
)
def test_search_finds_any_word_in_any_spacing(admin_client, display_name, search_text):
    HelperFactory(profile__display_name=display_name)
    FamilyFactory(profile__display_name="Emma Stone")

    items = admin_client.get("/admin/users", query_string={"prefix": search_text}).json["items"]

    assert [item["user"]["displayName"] for item in items] == [display_name]


@pytest.mark.parametrize("search_text", ["'", "\\", "a & !b:*", "-", "\ufdfa" * 254], ids=len)
def test_search_treats_query_syntax_as_text(admin_client, search_text):
    FamilyFactory(profile__display_name="\ufdfa" * 60)

    response = admin_client.get("/admin/users", query_string={"prefix": search_text})

    assert response.status_code == 200


def test_prefix_finds_names_and_emails_together(admin_client):
    FamilyFactory(email="martin@example.com", profile__display_name="Emma")
    FamilyFactory(profile__display_name="Maria")
    HelperFactory(profile__display_name="Bua")
    HelperFactory(email="mali@example.com", profile__display_name="Mali")

    items = admin_client.get("/admin/users?prefix=ma").json["items"]

    assert [item["user"]["displayName"] for item in items] == ["Mali", "Maria", "Emma"]


def test_admin_account_cannot_be_managed(admin_client):
    assert admin_client.get(f"/admin/users/{AdminFactory().id}").status_code == 404


def test_helper_account_has_no_access_section(admin_client):
    account = admin_client.get(f"/admin/users/{HelperFactory().id}").json

    assert account["verifyStatus"] == "approved"
    assert account["access"] is None


def test_reinstated_user_can_use_the_app(admin_client, sign_in):
    helper = HelperFactory(status="suspended", suspension_source="admin")

    admin_client.delete(f"/admin/users/{helper.id}/suspension")

    assert sign_in(helper).get("/me").status_code == 200


def test_reinstating_a_deleted_user_does_not_restore_the_account(admin_client):
    helper = HelperFactory(status="deleted", suspension_source="admin")

    admin_client.delete(f"/admin/users/{helper.id}/suspension")

    account = admin_client.get(f"/admin/users/{helper.id}").json
    assert account["status"] == "deleted"
    assert account["suspensionSource"] is None


@pytest.mark.parametrize("resource", ["suspension", "subscription"])
def test_removing_what_does_not_exist_is_not_audited(admin_client, resource):
    response = admin_client.delete(f"/admin/users/{FamilyFactory().id}/{resource}")

    assert response.status_code == 204
    assert fetch_all(AuditEntry) == []


def test_grant_lasts_through_its_bangkok_date(admin_client):
    family = FamilyFactory(profile__free_views_used=5)

    put_grant(admin_client, family, day_count=0)

    assert admin_client.get(f"/admin/users/{family.id}").json["access"] == {
        "entitlement": "subscriber",
        "periodEnd": f"{get_bangkok_date()}T16:59:59Z",
        "isGrant": True,
    }


@pytest.mark.parametrize("day_count", [-1, 367])
def test_grant_outside_the_next_year_returns_422(admin_client, day_count):
    assert put_grant(admin_client, FamilyFactory(), day_count).status_code == 422


def test_grant_during_an_active_purchase_returns_409(admin_client):
    assert get_error(put_grant(admin_client, SubscriberFactory())) == (409, "subscription_paid")


def test_grant_to_a_helper_returns_404(admin_client):
    assert put_grant(admin_client, HelperFactory()).status_code == 404


def test_ending_a_subscription_removes_access(admin_client):
    family = SubscriberFactory()

    admin_client.delete(f"/admin/users/{family.id}/subscription")

    access = admin_client.get(f"/admin/users/{family.id}").json["access"]
    assert access["entitlement"] == "free_tier"


def test_audit_log_lists_actions_newest_first_with_their_admin(admin_client):
    family = FamilyFactory()
    put_grant(admin_client, family)
    admin_client.delete(f"/admin/users/{family.id}/subscription")

    items = admin_client.get("/admin/audit-entries").json["items"]

    assert [(item["action"], item["adminEmail"]) for item in items] == [
        ("subscription_ended", "admin@example.com"),
        ("subscription_granted", "admin@example.com"),
    ]


def test_audit_log_filters_by_target(admin_client):
    family = FamilyFactory()
    put_grant(admin_client, family)
    put_grant(admin_client, FamilyFactory())

    items = admin_client.get(f"/admin/audit-entries?targetUserId={family.id}").json["items"]

    assert [item["target"]["id"] for item in items] == [str(family.id)]
