import pytest

from tests.factories.media import create_helper_with_media
from tests.factories.pairs import create_block
from tests.factories.users import AdminFactory, FamilyFactory, HelperFactory
from tests.support.clients import get_error
from tests.support.media import resubmit_profile
from tests.support.reviews import approve_helper
from waijai.extensions import db
from waijai.models.user import User
from waijai.services.profiles import helper_profiles
from waijai.services.safety.suspensions import suspend_user


@pytest.fixture
def family_socket(connect_socket):
    return connect_socket(FamilyFactory())


def pause_listing(client, is_paused=True):
    return client.put("/me/helper-profile/pause", json={"isPaused": is_paused})


def run_suspension(app, user):
    with app.app_context():
        suspend_user(db.session.get_one(User, user.id), admin=None)
        db.session.commit()


def test_salary_change_reaches_families(app, sign_in, family_socket):
    helper = create_helper_with_media(app, verify_status="approved")

    resubmit_profile(sign_in(helper), salaryThb=21_000)

    assert family_socket.get_events("helper.updated") == [{"helperId": str(helper.id)}]


def test_pause_reaches_families(app, sign_in, family_socket):
    helper = create_helper_with_media(app, verify_status="approved")

    pause_listing(sign_in(helper))

    assert family_socket.get_events("helper.updated") == [{"helperId": str(helper.id)}]


def test_unchanged_pause_publishes_nothing(app, sign_in, family_socket):
    pause_listing(sign_in(create_helper_with_media(app, verify_status="approved")), False)

    assert family_socket.get_events("helper.updated") == []


def test_approval_reaches_families(app, sign_in, family_socket):
    helper = create_helper_with_media(app, verify_status="pending")

    approve_helper(sign_in(AdminFactory()), helper)

    assert family_socket.get_events("helper.updated") == [{"helperId": str(helper.id)}]


def test_suspension_reaches_families(app, family_socket):
    helper = HelperFactory()

    run_suspension(app, helper)

    assert family_socket.get_events("helper.updated") == [{"helperId": str(helper.id)}]


def test_account_deletion_reaches_families(sign_in, family_socket):
    helper = HelperFactory()

    sign_in(helper).delete("/me")

    assert family_socket.get_events("helper.updated") == [{"helperId": str(helper.id)}]


def test_suspension_of_a_family_publishes_nothing(app, family_socket):
    run_suspension(app, FamilyFactory())

    assert family_socket.get_events("helper.updated") == []


def test_unapproved_helper_stays_unknown_to_families(app, sign_in, family_socket):
    helper = create_helper_with_media(app, verify_status="pending")

    resubmit_profile(sign_in(helper), salaryThb=21_000)

    assert family_socket.get_events("helper.updated") == []


def test_other_helpers_receive_nothing(app, sign_in, connect_socket):
    other_socket = connect_socket(HelperFactory())

    pause_listing(sign_in(create_helper_with_media(app, verify_status="approved")))

    assert other_socket.get_events("helper.updated") == []


class TestPastTheListingChangeLimit:
    @pytest.fixture
    def helper_client(self, app, sign_in, monkeypatch):
        monkeypatch.setattr(helper_profiles, "LISTING_CHANGE_RATE_LIMIT", "1/hour")
        client = sign_in(create_helper_with_media(app, verify_status="approved"))
        resubmit_profile(client, salaryThb=21_000)
        return client

    def test_save_returns_429(self, helper_client):
        response = resubmit_profile(helper_client, salaryThb=22_000)

        assert get_error(response) == (429, "hourly_limit")

    def test_pause_succeeds(self, helper_client):
        assert pause_listing(helper_client).status_code == 200

    def test_resumption_returns_429(self, helper_client):
        pause_listing(helper_client)

        assert get_error(pause_listing(helper_client, False)) == (429, "hourly_limit")


def test_change_does_not_reach_a_blocked_family(sign_in, connect_socket):
    helper, family = HelperFactory(), FamilyFactory()
    create_block(helper, family)
    blocked_socket = connect_socket(family)

    pause_listing(sign_in(helper))

    assert blocked_socket.get_events("helper.updated") == []


def test_block_does_not_keep_a_change_from_other_families(sign_in, family_socket):
    helper = HelperFactory()
    create_block(helper, FamilyFactory())

    pause_listing(sign_in(helper))

    assert family_socket.get_events("helper.updated") == [{"helperId": str(helper.id)}]
