from datetime import timedelta
from uuid import uuid4

import pytest

from tests.factories.discovery import create_swipe
from tests.factories.hires import build_offer_body
from tests.factories.interviews import create_interview
from tests.factories.pairs import create_hire
from tests.factories.users import FamilyFactory
from tests.support.database import fetch_all, update_record
from tests.support.exports import export_text
from waijai.clock import get_current_time
from waijai.models.shortlist_note import ShortlistNote

NOTE = "Asks too much"


@pytest.fixture(autouse=True)
def like_helper(pair):
    create_swipe(pair.family, pair.helper, "like")


def get_item(client):
    return client.get("/shortlist").json["items"][0]


def save_note(pair, text=NOTE):
    return pair.family_client.put(f"/shortlist/{pair.helper.id}/note", json={"text": text})


def send_message(pair):
    message = {"chatId": str(pair.chat.id), "clientId": str(uuid4()), "text": "Hello"}
    pair.family_client.post("/messages", json=message)


class TestStage:
    def test_is_liked_while_the_chat_is_empty(self, pair):
        assert get_item(pair.family_client)["stage"] == "liked"

    def test_is_talking_after_a_message(self, pair):
        send_message(pair)

        assert get_item(pair.family_client)["stage"] == "talking"

    @pytest.mark.parametrize(
        ("status", "days_left", "expected_stage"),
        [
            ("proposed", 1, "interview"),
            ("proposed", -1, "talking"),
            ("scheduled", -1, "interview"),
            ("cancelled", 1, "talking"),
        ],
    )
    def test_follows_the_interview(self, pair, status, days_left, expected_stage):
        send_message(pair)
        expires_at = get_current_time() + timedelta(days=days_left)
        create_interview(pair.chat, status=status, expires_at=expires_at)

        assert get_item(pair.family_client)["stage"] == expected_stage

    def test_is_offer_while_one_is_open(self, pair):
        create_interview(pair.chat, status="scheduled")
        pair.family_client.post(f"/chats/{pair.chat.id}/offers", json=build_offer_body())

        assert get_item(pair.family_client)["stage"] == "offer"

    def test_is_hired_during_a_hire(self, pair):
        create_hire(pair.chat)

        assert get_item(pair.family_client)["stage"] == "hired"

    def test_is_talking_again_after_the_hire(self, pair):
        send_message(pair)
        create_interview(pair.chat, status="scheduled")
        update_record(create_hire(pair.chat), status="ended", started_at=get_current_time())

        assert get_item(pair.family_client)["stage"] == "talking"

    def test_does_not_reveal_the_hire_of_another_family(self, pair, sign_in):
        create_hire(pair.chat)
        other_family = FamilyFactory()
        create_swipe(other_family, pair.helper, "like")

        assert get_item(sign_in(other_family))["stage"] == "liked"


class TestNote:
    def test_latest_text_is_listed(self, pair):
        save_note(pair)
        save_note(pair, "Call on Monday")

        assert get_item(pair.family_client)["note"] == "Call on Monday"

    def test_blank_text_deletes_it(self, pair):
        save_note(pair)
        save_note(pair, " ")

        assert fetch_all(ShortlistNote) == []

    def test_too_long_text_returns_422(self, pair):
        assert save_note(pair, "x" * 1001).status_code == 422

    def test_second_like_restores_it(self, pair):
        save_note(pair)
        pair.family_client.delete(f"/swipes/{pair.helper.id}")

        pair.family_client.put(f"/swipes/{pair.helper.id}", json={"decision": "like"})

        assert get_item(pair.family_client)["note"] == NOTE

    def test_another_family_does_not_get_it(self, pair, sign_in):
        save_note(pair)
        other_family = FamilyFactory()
        create_swipe(other_family, pair.helper, "like")

        assert get_item(sign_in(other_family))["note"] == ""

    @pytest.mark.parametrize("path", ["/me", "/chats", "/notifications", "/shortlist"])
    def test_helper_does_not_get_it(self, pair, path):
        send_message(pair)
        save_note(pair)

        assert NOTE not in pair.helper_client.get(path).text

    def test_helper_export_does_not_contain_it(self, pair):
        save_note(pair)

        assert NOTE not in export_text(pair.helper_client)

    def test_family_export_contains_it(self, pair):
        save_note(pair)

        assert NOTE in export_text(pair.family_client)

    @pytest.mark.parametrize("role", ["family", "helper"])
    def test_deletion_of_either_user_erases_it(self, pair, role):
        save_note(pair)

        getattr(pair, f"{role}_client").delete("/me")

        assert fetch_all(ShortlistNote) == []
