"""Support conversations: three questions and an appeal that wait, one answered and one closed."""

from datetime import timedelta
from uuid import uuid4

from dev.accounts import get_sample_user_id
from waijai.clock import get_current_time
from waijai.enums import SupportStatus
from waijai.extensions import db
from waijai.models.support import SupportConversation, SupportMessage

ANSWER_DELAY = timedelta(hours=2)

# Each text is an original and its translations.
Text = tuple[str, dict[str, str]]


def seed_support() -> None:
    add_conversation(
        "kham",
        26,
        ("ໂປຣໄຟລ໌ຂອງຂ້ອຍຈະກວດແລ້ວມື້ໃດ?", {"en": "When will my profile be checked?"}),
    )
    add_conversation(
        "som",
        4,
        ("အလုပ်ရှင်က ကျွန်မပတ်စ်ပို့ကို သိမ်းထားလို့ ရလား။", {"en": "May an employer keep my passport?"}),
    )
    add_conversation(
        "yuki", 3, ("領収書はどこで確認できますか？", {"en": "Where can I find my receipt?"})
    )
    add_conversation(
        "noy",
        1,
        (
            "ຂ້ອຍບໍ່ເຄີຍຂໍເງິນມັດຈຳ. ກະລຸນາກວດຄືນ.",
            {"en": "I never asked for a deposit. Please check again."},
        ),
    )
    add_conversation(
        "emma",
        70,
        build_english_text("Can I add a second child to the household guide?"),
        build_english_text("Yes. Open the guide and tap Add."),
    )
    add_conversation(
        "mali",
        150,
        ("เปลี่ยนวิดีโอแนะนำตัวได้ไหมคะ", {"en": "Can I change my introduction video?"}),
        ("Yes, from your Profile tab.", {"th": "ได้ค่ะ เปลี่ยนได้ที่แท็บโปรไฟล์"}),
        status="closed",
    )


def build_english_text(text: str) -> Text:
    return text, {"en": text}


def add_conversation(
    username: str,
    age_hours: int,
    question: Text,
    answer: Text | None = None,
    status: SupportStatus = "answered",
) -> None:
    user_id = get_sample_user_id(username)
    asked_at = get_current_time() - timedelta(hours=age_hours)
    answered_at = asked_at + ANSWER_DELAY if answer else None
    texts = [question, answer] if answer else [question]
    db.session.add(
        SupportConversation(
            user_id=user_id,
            status=status if answer else "unanswered",
            status_changed_at=answered_at or asked_at,
            last_sequence_number=len(texts),
            read_sequence_user=len(texts),
            read_sequence_team=1 if answer else 0,
        )
    )
    db.session.flush()
    for index, (text, translations) in enumerate(texts):
        is_question = index == 0
        db.session.add(
            SupportMessage(
                user_id=user_id,
                sequence_number=index + 1,
                client_id=uuid4(),
                is_from_team=not is_question,
                text=text,
                translations=translations,
                starts_wait=is_question,
                wait_ended_at=answered_at if is_question else None,
                sent_at=asked_at + index * ANSWER_DELAY,
            )
        )
