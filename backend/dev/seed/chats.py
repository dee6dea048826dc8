from datetime import timedelta
from typing import NamedTuple

from sqlalchemy import select

from dev.accounts import get_sample_user_id
from waijai.clock import get_current_time
from waijai.extensions import db
from waijai.models.chat import Chat
from waijai.models.message import Message

MESSAGE_INTERVAL = timedelta(minutes=3)


class SampleMessage(NamedTuple):
    sender: str
    text: str
    # The texts are keyed by language code. The Thai, Lao and Burmese texts are model-written.
    translations: dict[str, str] | None = None


def seed_chats() -> None:
    _create_chat(
        "mali",
        timedelta(minutes=25),
        1,
        [
            SampleMessage(
                "emma", "Hello Mali! We loved your video.", {"th": "สวัสดีค่ะคุณมะลิ เราชอบวิดีโอของคุณมาก"}
            ),
            SampleMessage("emma", "Could you start next month?", {"th": "เริ่มงานเดือนหน้าได้ไหมคะ"}),
            SampleMessage("mali", "ได้ค่ะ ขอบคุณมากค่ะ", {"en": "Yes, I can. Thank you very much."}),
            SampleMessage("mali", "ทำอาหารเด็กได้ด้วยค่ะ", {"en": "I can cook for children, too."}),
        ],
    )
    _create_chat(
        "thida",
        timedelta(hours=1),
        1,
        [
            SampleMessage(
                "emma",
                "Hello Thida, are you free for a call?",
                {"my": "မင်္ဂလာပါ သီတာ၊ ဖုန်းပြောဖို့ အားလား။"},
            ),
            SampleMessage(
                "thida", "မင်္ဂလာပါ။ မနက်ဖြန် အားပါတယ်။", {"en": "Hello. I am free tomorrow."}
            ),
        ],
    )
    _create_chat(
        "champa",
        timedelta(days=1),
        0,
        [
            SampleMessage("emma", "The children had a lovely day.", {"lo": "ມື້ນີ້ເດັກນ້ອຍມີຄວາມສຸກຫຼາຍ"}),
            SampleMessage(
                "champa", "ຂອບໃຈຫຼາຍໆ ພົບກັນມື້ອື່ນ", {"en": "Thank you so much. See you tomorrow."}
            ),
        ],
    )
    _create_chat(
        "bua",
        timedelta(days=2),
        0,
        [
            SampleMessage("emma", "Shall we have a video call?", {"th": "วิดีโอคอลกันไหมคะ"}),
            SampleMessage("bua", "ได้เลยค่ะ", {"en": "Of course."}),
        ],
    )
    _create_chat(
        "yasmin",
        timedelta(days=3),
        0,
        [
            SampleMessage("yasmin", "I can work Monday to Friday."),
            SampleMessage("emma", "Thank you, we will let you know."),
        ],
    )
    _create_chat("ton", timedelta(days=8), 0, [SampleMessage("emma", "Are you free on Saturdays?")])
    _create_chat("fah", timedelta(days=9), 0, [SampleMessage("fah", "Thank you for the call!")])


def get_sample_chat(helper_username: str) -> Chat:
    """Return Emma's chat with the helper."""
    family_id, helper_id = get_sample_user_id("emma"), get_sample_user_id(helper_username)
    statement = select(Chat).filter_by(family_id=family_id, helper_id=helper_id)
    return db.session.scalars(statement).one()


def _create_chat(
    helper_username: str, age: timedelta, unread_count: int, samples: list[SampleMessage]
) -> None:
    """Create Emma's chat with the helper. Its last message is `age` old."""
    last_message_at = get_current_time() - age
    chat = Chat(
        family_id=get_sample_user_id("emma"),
        helper_id=get_sample_user_id(helper_username),
        last_message_at=last_message_at,
        last_sequence_number=len(samples),
        unread_family=unread_count,
        read_sequence_family=len(samples) - unread_count,
        read_sequence_helper=len(samples),
    )
    db.session.add(chat)
    db.session.flush()
    db.session.add_all(
        Message(
            chat_id=chat.id,
            sequence_number=sequence_number,
            sender_id=get_sample_user_id(sample.sender),
            text=sample.text,
            translations=sample.translations or {},
            sent_at=last_message_at - MESSAGE_INTERVAL * (len(samples) - sequence_number),
        )
        for sequence_number, sample in enumerate(samples, start=1)
    )
    db.session.flush()
