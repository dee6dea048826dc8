from tests.support.exports import export_records


def test_admin_search_finds_a_name_of_the_release(sign_in_as):
    items = sign_in_as("admin").get("/admin/users?prefix=THID").json["items"]

    assert [item["user"]["displayName"] for item in items] == ["Thida"]


def test_export_holds_the_messages_of_the_release(sign_in_as):
    messages = export_records(sign_in_as("mali"))["messages"]

    assert {"Emma", "Mali"} <= {message["senderName"] for message in messages}
