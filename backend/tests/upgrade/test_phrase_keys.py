from tests.support.database import fetch_all
from waijai.models.message import Message


def test_earlier_messages_have_no_phrase_key():
    assert {message.phrase_key for message in fetch_all(Message)} == {None}
