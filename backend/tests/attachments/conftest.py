import pytest

from tests.factories.hires import create_signed_in_pair
from tests.factories.users import AdminFactory
from tests.support.attachments import send_photo


@pytest.fixture
def pair(sign_in):
    return create_signed_in_pair(sign_in)


@pytest.fixture
def message(pair):
    """The helper's photo."""
    return send_photo(pair.helper_client, pair.chat, text="Lunch")


@pytest.fixture
def admin_client(sign_in):
    return sign_in(AdminFactory())
