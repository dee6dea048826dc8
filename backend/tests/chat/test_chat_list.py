from tests.factories.messages import build_message_body, create_text_message
from tests.factories.pairs import (
    create_block,
    create_chat,
    create_hire,
    create_offer,
    create_report,
)
from tests.factories.users import FamilyFactory, HelperFactory
from tests.support.database import update_record


def get_chat_ids(page):
    return [item["id"] for item in page["items"]]


def test_list_shows_last_message_and_unread_count(sign_in, family, helper, chat):
    for text in ("First", "Second"):
        sign_in(helper).post("/messages", json=build_message_body(chat, text))

    (item,) = sign_in(family).get("/chats").json["items"]

    assert item["lastMessage"]["text"] == "Second"
    assert item["unreadCount"] == 2


def test_pending_helper_has_no_poster(sign_in, family):
    create_chat(family, HelperFactory(profile__verify_status="pending"))

    (item,) = sign_in(family).get("/chats").json["items"]

    assert item["otherUser"]["posterUrl"] is None
    assert item["otherUser"]["isVerified"] is False


def test_chat_with_newest_message_is_first(sign_in, family, helper, chat):
    later_chat = create_chat(family, HelperFactory())
    sign_in(helper).post("/messages", json=build_message_body(chat))

    assert get_chat_ids(sign_in(family).get("/chats").json) == [str(chat.id), str(later_chat.id)]


def test_next_page_continues_list(sign_in, family, chat):
    create_chat(family, HelperFactory())
    client = sign_in(family)
    cursor = client.get("/chats?limit=1").json["nextCursor"]

    second_page = client.get("/chats", query_string={"limit": 1, "cursor": cursor}).json

    assert get_chat_ids(second_page) == [str(chat.id)]
    assert second_page["nextCursor"] is None


def test_total_unread_count_covers_all_pages(sign_in, family, chat):
    update_record(chat, unread_family=2)
    update_record(create_chat(family, HelperFactory()), unread_family=3)

    assert sign_in(family).get("/chats?limit=1").json["totalUnreadCount"] == 5


def test_empty_chat_is_listed_only_for_its_creator(sign_in, family, helper):
    chat_id = sign_in(family).post("/chats", json={"helperId": str(helper.id)}).json["id"]

    assert get_chat_ids(sign_in(family).get("/chats").json) == [chat_id]
    assert get_chat_ids(sign_in(helper).get("/chats").json) == []


def test_report_hides_chat_and_its_unread_count(sign_in, family, helper, chat):
    update_record(chat, unread_family=2)
    create_report(family, helper)

    page = sign_in(family).get("/chats").json

    assert page["items"] == []
    assert page["totalUnreadCount"] == 0


def test_reported_user_still_sees_open_chat(sign_in, family, helper, chat):
    create_report(family, helper)

    assert sign_in(helper).get(f"/chats/{chat.id}").json["availability"] == "open"


def test_list_names_sender_of_open_offer(sign_in, family, helper, chat):
    create_offer(chat)

    (item,) = sign_in(helper).get("/chats").json["items"]

    assert item["openOfferFromId"] == str(family.id)


def test_list_names_active_hire(sign_in, family, chat):
    hire = create_hire(chat)

    (item,) = sign_in(family).get("/chats").json["items"]

    assert item["activeHireId"] == str(hire.id)
    assert item["openOfferFromId"] is None


def test_paywalled_family_still_lists_chats(sign_in, helper):
    family = FamilyFactory(profile__free_views_used=5)
    chat = create_chat(family, helper)

    assert get_chat_ids(sign_in(family).get("/chats").json) == [str(chat.id)]


def test_statement_count_does_not_grow_with_chats(sign_in, record_statements, family):
    for _ in range(5):
        create_text_message(create_chat(family, HelperFactory()), family.id)
    client = sign_in(family)

    with record_statements() as statements:
        client.get("/chats")

    assert len(statements) == 4


def test_helper_is_told_that_family_is_paywalled(sign_in, helper):
    chat = create_chat(FamilyFactory(profile__free_views_used=5), helper)

    assert sign_in(helper).get(f"/chats/{chat.id}").json["availability"] == "paywalled"


def test_block_ends_chat_for_blocked_user(sign_in, family, helper, chat):
    create_block(family, helper)

    assert sign_in(helper).get(f"/chats/{chat.id}").json["availability"] == "blocked"


def test_chat_with_deleted_user_is_unavailable(sign_in, family, helper, chat):
    update_record(helper, status="deleted")

    assert sign_in(family).get(f"/chats/{chat.id}").json["availability"] == "unavailable"


def test_other_users_chat_returns_404(sign_in, chat):
    assert sign_in(HelperFactory()).get(f"/chats/{chat.id}").status_code == 404


def test_other_user_id_selects_the_chat_with_that_user(sign_in, family, helper, chat):
    create_chat(family, HelperFactory())

    page = sign_in(family).get("/chats", query_string={"otherUserId": helper.id}).json

    assert get_chat_ids(page) == [str(chat.id)]


def test_other_user_id_selects_no_chat_of_another_pair(sign_in, helper, chat):
    page = sign_in(FamilyFactory()).get("/chats", query_string={"otherUserId": helper.id}).json

    assert get_chat_ids(page) == []
