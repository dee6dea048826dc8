from sqlalchemy import select

from tests.factories.users import AdminFactory
from tests.support.clients import get_error
from tests.support.concurrency import run_with_row_contention
from tests.support.database import fetch_one
from tests.support.sign_in import EMAIL, get_latest_code
from waijai.models.user import User


def test_only_admin_cannot_delete_the_account(sign_in):
    AdminFactory(status="deleted", email=None)

    assert get_error(sign_in(AdminFactory()).delete("/me")) == (409, "last_admin")


def test_one_of_two_admins_can_delete_the_account(sign_in):
    AdminFactory()

    assert sign_in(AdminFactory()).delete("/me").status_code == 204


def test_concurrent_deletions_leave_one_admin(sign_in):
    first_client, second_client = sign_in(AdminFactory()), sign_in(AdminFactory())

    responses = run_with_row_contention(
        select(User), lambda: first_client.delete("/me"), lambda: second_client.delete("/me")
    )

    assert sorted(response.status_code for response in responses) == [204, 409]


def test_deletion_page_explains_the_refusal(client):
    AdminFactory(email=EMAIL)
    client.post("/legal/delete-account", data={"email": EMAIL})

    response = client.post(
        "/legal/delete-account/confirm", data={"email": EMAIL, "code": get_latest_code(client)}
    )

    assert "This is the only admin account." in response.text
    assert fetch_one(User).status == "active"
