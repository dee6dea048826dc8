import pytest

from tests.factories.users import AdminFactory


@pytest.fixture
def admin_client(sign_in):
    return sign_in(AdminFactory(email="reviewer@example.com"))
