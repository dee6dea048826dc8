"""The database refuses a duplicate even if a write bypasses the services and their locks."""

from uuid import uuid4

import pytest
from sqlalchemy.exc import IntegrityError

from tests.factories.messages import create_text_message
from tests.factories.pairs import create_chat, create_hire, create_offer, save_record
from tests.factories.users import FamilyFactory, HelperFactory
from waijai.models.chat import Chat
from waijai.models.hire import Hire


@pytest.fixture
def chat():
    return create_chat(FamilyFactory(), HelperFactory())


def test_pair_has_one_chat(chat):
    with pytest.raises(IntegrityError, match=r"Key \(family_id, helper_id\)"):
        save_record(Chat(family_id=chat.family_id, helper_id=chat.helper_id))


def test_chat_has_one_open_offer(chat):
    create_offer(chat)

    with pytest.raises(IntegrityError, match="uq_offers_sent_per_chat"):
        create_offer(chat, version=2)


def test_pair_has_one_active_hire(chat):
    create_hire(chat)
    offer = create_offer(chat, version=2, status="accepted")

    with pytest.raises(IntegrityError, match="uq_hires_active_per_pair"):
        save_record(
            Hire(chat_id=chat.id, family_id=chat.family_id, helper_id=chat.helper_id, offer=offer)
        )


def test_sender_has_one_message_per_client_id(chat):
    client_id = uuid4()
    create_text_message(chat, chat.family_id, client_id=client_id)

    with pytest.raises(IntegrityError, match=r"Key \(sender_id, client_id\)"):
        create_text_message(chat, chat.family_id, client_id=client_id)
