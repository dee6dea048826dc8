import pytest

from tests.factories.messages import build_message_body
from tests.support.database import fetch_one
from waijai.models.message import Message

ZAWGYI_TEXT = "ေက်းဇူးတင္ပါတယ္"
UNICODE_TEXT = "ကျေးဇူးတင်ပါတယ်"


@pytest.fixture(params=["socket", "http"])
def send_text(request, sign_in, connect_socket, family, chat):
    """Send a text over each transport and return (status, body)."""

    def send_body(text):
        body = build_message_body(chat, text)
        if request.param == "http":
            response = sign_in(family).post("/messages", json=body)
            return response.status_code, response.json
        acknowledgement = connect_socket(family).emit("message.send", body)
        return acknowledgement["status"], acknowledgement["body"]

    return send_body


def test_2000_emoji_are_accepted(send_text):
    status, message = send_text("😀" * 2000)

    assert status == 200
    assert message["text"] == "😀" * 2000


def test_2001_emoji_return_422(send_text):
    status, body = send_text("😀" * 2001)

    assert status == 422
    assert list(body["error"]["details"]) == ["text"]


def test_phone_number_is_never_refused(send_text):
    assert send_text("โทร๐๘๐-๐๐๐-๐๐๐๐ค่ะ")[0] == 200


@pytest.mark.parametrize("text", ["a\x00b", "a\ud83db"], ids=["nul", "lone_surrogate"])
def test_unstorable_character_is_removed(send_text, text):
    status, message = send_text(text)

    assert status == 200
    assert message["text"] == "ab"


@pytest.mark.parametrize(
    "text",
    ["", "  \u200b \u200b", "\x00", "\u3164", "\u2800\u2800", "\u200e\u2003\ufe0f", "\x07\u00ad"],
    ids=ascii,
)
def test_blank_text_returns_422(send_text, text):
    assert send_text(text)[0] == 422


@pytest.mark.parametrize("text", ["\u2764\ufe0f", "\U0001f469\u200d\U0001f37c", "."], ids=ascii)
def test_one_visible_character_keeps_its_invisible_modifiers(send_text, text):
    assert send_text(text)[1]["text"] == text


def test_zawgyi_is_shown_as_unicode(send_text):
    assert send_text(ZAWGYI_TEXT)[1]["text"] == UNICODE_TEXT


def test_zawgyi_original_is_stored(send_text):
    send_text(ZAWGYI_TEXT)

    assert fetch_one(Message).zawgyi_text == ZAWGYI_TEXT


def test_zawgyi_is_translated_as_unicode(send_text, sign_in, helper):
    _, message = send_text(ZAWGYI_TEXT)

    response = sign_in(helper).post(
        "/translations", json={"source": "message", "id": message["id"]}
    )

    assert response.json["text"] == f"[th] {UNICODE_TEXT}"


def test_unicode_burmese_is_unchanged(send_text):
    assert send_text(UNICODE_TEXT)[1]["text"] == UNICODE_TEXT
