from tests.factories.messages import build_message_body


def test_partial_read_leaves_the_notification_unread(sign_in, connect_socket, family, helper, chat):
    sign_in(helper).post("/messages", json=build_message_body(chat))
    sign_in(helper).post("/messages", json=build_message_body(chat))

    connect_socket(family).emit("read", {"chatId": str(chat.id), "sequenceNumber": 1})

    assert sign_in(family).get("/notifications").json["items"][0]["isRead"] is False
