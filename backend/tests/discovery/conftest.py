import pytest

from tests.factories.hires import create_signed_in_pair


@pytest.fixture
def pair(sign_in):
    return create_signed_in_pair(sign_in)
