import pytest

from tests.factories.pairs import create_chat
from tests.factories.users import HelperFactory, SubscriberFactory


@pytest.fixture
def family():
    return SubscriberFactory()


@pytest.fixture
def helper():
    return HelperFactory()


@pytest.fixture
def chat(family, helper):
    return create_chat(family, helper)
