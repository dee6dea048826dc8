from tests.factories.messages import build_message_body
from tests.factories.pairs import create_chat
from tests.factories.users import FamilyFactory
from tests.support.database import fetch_one
from waijai.models.notification import Notification


def build_phrase_body(chat, phrase_key="thanks"):
    return build_message_body(chat, "Thank you very much.", phraseKey=phrase_key)


def test_phrase_key_reaches_recipient(connect_socket, family, helper, chat):
    helper_socket = connect_socket(helper)

    connect_socket(family).emit("message.send", build_phrase_body(chat))

    assert helper_socket.get_events("message.new")[0]["message"]["phraseKey"] == "thanks"


def test_phrase_keeps_senders_text(connect_socket, family, chat):
    acknowledgement = connect_socket(family).emit("message.send", build_phrase_body(chat))

    assert acknowledgement["body"]["text"] == "Thank you very much."


def test_notification_has_phrase_key(connect_socket, family, chat):
    connect_socket(family).emit("message.send", build_phrase_body(chat))

    assert fetch_one(Notification).data["phraseKey"] == "thanks"


def test_unknown_phrase_key_returns_422(connect_socket, family, chat):
    acknowledgement = connect_socket(family).emit("message.send", build_phrase_body(chat, "other"))

    assert acknowledgement["status"] == 422


def test_paywalled_family_gets_no_phrase_key(connect_socket, sign_in, helper):
    family = FamilyFactory(profile__free_views_used=5)
    connect_socket(helper).emit("message.send", build_phrase_body(create_chat(family, helper)))

    (notification,) = sign_in(family).get("/notifications").json["items"]

    assert "phraseKey" not in notification["data"]
