"""A request with several faults is refused for the first: 404, 403 blocked, 402, 422, then 409."""

import pytest

from tests.factories.hires import create_signed_in_pair, revoke_entitlement
from tests.factories.pairs import create_block, create_hire
from tests.factories.users import FamilyFactory

INVALID_BODY = {}


@pytest.fixture
def pair(sign_in):
    return create_signed_in_pair(sign_in)


@pytest.fixture(params=["offer", "task"])
def conflicting_path(request, pair):
    """A path at which a valid body gets 409: an offer during a hire, or a task after it."""
    if request.param == "offer":
        create_hire(pair.chat)
        return f"/chats/{pair.chat.id}/offers"
    return f"/hires/{create_hire(pair.chat, status='ended').id}/tasks"


def test_422_precedes_409(pair, conflicting_path):
    assert pair.family_client.post(conflicting_path, json=INVALID_BODY).status_code == 422


def test_402_precedes_422(pair, conflicting_path):
    revoke_entitlement(pair.family)

    assert pair.family_client.post(conflicting_path, json=INVALID_BODY).status_code == 402


def test_403_blocked_precedes_402(pair, conflicting_path):
    revoke_entitlement(pair.family)
    create_block(pair.helper, pair.family)

    assert pair.family_client.post(conflicting_path, json=INVALID_BODY).status_code == 403


def test_404_precedes_403_blocked(sign_in, pair, conflicting_path):
    other_family = FamilyFactory(profile__free_views_used=5)
    create_block(pair.helper, other_family)

    assert sign_in(other_family).post(conflicting_path, json=INVALID_BODY).status_code == 404
