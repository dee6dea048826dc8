"""A request that writes to a session or its user while another request revokes them."""

from datetime import timedelta

import pytest
from sqlalchemy import select

from tests.factories.users import FamilyFactory
from tests.support.clients import get_error
from tests.support.concurrency import run_in_parallel, run_with_row_contention
from tests.support.database import fetch_all, fetch_one, update_record
from tests.support.sign_in import EMAIL, obtain_code, verify_code
from waijai.clock import get_current_time
from waijai.models.auth_session import AuthSession
from waijai.models.user import User
from waijai.services.accounts import sessions


@pytest.fixture
def revoke_after_next_read(monkeypatch):
    """Run `revoke` after the next request has read its session, and before it writes."""

    def install_revocation(revoke):
        def revoke_then_get_time():
            monkeypatch.setattr(sessions, "get_current_time", get_current_time)
            run_in_parallel(revoke)
            return get_current_time()

        monkeypatch.setattr(sessions, "get_current_time", revoke_then_get_time)

    return install_revocation


@pytest.mark.parametrize("revocation_path", ["/auth/session", "/me"])
def test_activity_update_of_a_revoked_session_returns_401(
    sign_in, revoke_after_next_read, revocation_path
):
    client = sign_in(FamilyFactory())
    update_record(fetch_one(AuthSession), last_used_at=get_current_time() - timedelta(hours=1))
    revoking_client = client.application.test_client()
    revoking_client.environ_base = client.environ_base
    revoke_after_next_read(lambda: revoking_client.delete(revocation_path))

    assert get_error(client.get("/me")) == (401, "invalid_token")


def test_sign_in_concurrent_with_a_deletion_leaves_no_session(client, sign_in):
    deleting_client = sign_in(FamilyFactory(email=EMAIL))
    code = obtain_code(client)

    run_with_row_contention(
        select(User), lambda: deleting_client.delete("/me"), lambda: verify_code(client, code)
    )

    assert fetch_all(AuthSession) == []
