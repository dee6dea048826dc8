import pytest

from tests.factories.users import AdminFactory, HelperFactory


@pytest.fixture
def helper():
    return HelperFactory(ui_lang="lo", chat_lang="lo")


@pytest.fixture
def admin():
    return AdminFactory(chat_lang="en")


@pytest.fixture
def helper_client(sign_in, helper):
    return sign_in(helper)


@pytest.fixture
def admin_client(sign_in, admin):
    return sign_in(admin)
