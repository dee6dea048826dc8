import pytest

from tests.support.database import fetch_all
from waijai.extensions import db
from waijai.models.recommendation_reason import RecommendationReason
from waijai.transactions import release_connection, transaction


@pytest.fixture(autouse=True)
def push_app_context(app):
    with app.app_context():
        yield


def insert_row():
    db.session.add(RecommendationReason(input_hash="hash", text="near you"))
    db.session.flush()


def test_block_commits():
    with transaction():
        insert_row()

    assert len(fetch_all(RecommendationReason)) == 1


def test_exception_rolls_back():
    @transaction()
    def insert_and_fail():
        insert_row()
        raise ValueError("failure after the insert")

    with pytest.raises(ValueError, match="after the insert"):
        insert_and_fail()
    release_connection()

    assert fetch_all(RecommendationReason) == []


def test_nested_transaction_raises():
    with transaction(), pytest.raises(RuntimeError, match="nested"), transaction():
        pass


def test_connection_cannot_be_released_inside_a_transaction():
    with transaction(), pytest.raises(RuntimeError, match="nested"):
        release_connection()
