"""Mails the team's unread support messages to suspended users, who cannot open the app."""

import logging
from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import Select, func, select, update

from waijai.adapters.interfaces import AdapterUnavailableError, DeliveryUnknownError
from waijai.clock import get_current_time
from waijai.context import get_adapters
from waijai.enums import Language, UiLanguage
from waijai.errors import BadGatewayError
from waijai.extensions import db
from waijai.models.support import SupportConversation, SupportMessage
from waijai.models.user import User
from waijai.services.translation.translation_sources import TRANSLATABLE_COLUMNS
from waijai.services.translation.translations import translate_and_cache
from waijai.transactions import transaction

logger = logging.getLogger(__name__)

# While the translator fails, a message waits this long and is then mailed untranslated.
TRANSLATION_TIMEOUT = timedelta(minutes=15)
# A slow translator or mail server must not occupy the worker: the next run continues.
MAX_RUN_DURATION = timedelta(seconds=30)
PHOTO_SYMBOL = "📷"

# Each value is the subject, the label above an original text, and the last paragraph.
MAIL_TEXTS: dict[UiLanguage, tuple[str, str, str]] = {
    "en": (
        "A message from the Waijai team",
        "This is an AI translation. The original:",
        "To answer, sign in to Waijai and tap “Appeal”.",
    ),
    "th": (
        "ข้อความจากทีม Waijai",
        "ข้อความนี้แปลโดย AI ต้นฉบับ:",
        "หากต้องการตอบ โปรดเข้าสู่ระบบ Waijai แล้วแตะ “อุทธรณ์”",
    ),
    "ja": (
        "Waijaiチームからのメッセージ",
        "AIによる翻訳です。原文：",
        "返信するには、Waijaiにログインして「異議を申し立てる」をタップしてください。",
    ),
    "zh": (
        "来自 Waijai 团队的消息",
        "以上为 AI 翻译。原文：",
        "如需回复，请登录 Waijai 并点按“申诉”。",
    ),
    "fr": (
        "Un message de l’équipe Waijai",
        "Ceci est une traduction par IA. L’original :",
        "Pour répondre, connectez-vous à Waijai et touchez « Contester ».",
    ),
    "my": (
        "Waijai အဖွဲ့ထံမှ စာ",
        "AI ဘာသာပြန်ထားခြင်း ဖြစ်သည်။ မူရင်း -",
        "ပြန်ဖြေရန် Waijai သို့ ဝင်ပြီး “အယူခံရန်” ကို နှိပ်ပါ။",
    ),
    "lo": (
        "ຂໍ້ຄວາມຈາກທີມ Waijai",
        "ຂໍ້ຄວາມນີ້ແປໂດຍ AI. ຕົ້ນສະບັບ:",
        "ຖ້າຕ້ອງການຕອບ ໃຫ້ເຂົ້າສູ່ລະບົບ Waijai ແລ້ວແຕະ “ອຸທອນ”.",
    ),
}


def send_due_appeal_mails() -> None:
    deadline = get_current_time() + MAX_RUN_DURATION
    with transaction():
        statement = _select_due_messages().with_only_columns(SupportMessage.user_id).distinct()
        user_ids = db.session.scalars(statement).all()
    for user_id in user_ids:
        if get_current_time() > deadline:
            return
        try:
            _send_mail(user_id)
        except BadGatewayError:
            logger.warning("appeal mail for user_id=%s waits for the translator", user_id)


def _select_due_messages() -> Select[SupportMessage]:
    delivered_number = func.greatest(
        SupportConversation.read_sequence_user, SupportConversation.mailed_sequence_number
    )
    return (
        select(SupportMessage)
        .join(SupportConversation, SupportConversation.user_id == SupportMessage.user_id)
        .join(User, User.id == SupportMessage.user_id)
        .where(User.status == "suspended", SupportMessage.sequence_number > delivered_number)
        .where(SupportMessage.is_from_team, SupportMessage.attachment_deleted_at.is_(None))
    )


def _send_mail(user_id: UUID) -> None:
    """Claim the messages before the send, so that overlapping runs mail them once."""
    with transaction():
        user = db.session.get_one(User, user_id)
        previous_number = db.session.get_one(SupportConversation, user_id).mailed_sequence_number
        statement = _select_due_messages().where(User.id == user_id)
        messages = db.session.scalars(statement.order_by(SupportMessage.sequence_number)).all()
    if not messages or user.email is None:
        return
    subject, body = _build_mail(user, messages)
    last_number = messages[-1].sequence_number
    if not _replace_mailed_number(user_id, previous_number, last_number):
        return
    try:
        get_adapters().mailer.send_mail(user.email, subject, body)
    except AdapterUnavailableError as error:
        logger.warning("appeal mail for user_id=%s failed: %s", user_id, error)
        if not isinstance(error, DeliveryUnknownError):
            _replace_mailed_number(user_id, last_number, previous_number)


def _build_mail(user: User, messages: Sequence[SupportMessage]) -> tuple[str, str]:
    subject, original_label, footer = MAIL_TEXTS[user.ui_lang]
    paragraphs = []
    for message in messages:
        if message.attachment_id is not None:
            paragraphs.append(PHOTO_SYMBOL)
        if message.text:
            paragraphs.append(translated_text := _translate_message(message, user.chat_lang))
            if translated_text != message.text:
                paragraphs.append(f"{original_label}\n{message.text}")
    return subject, "\n\n".join([*paragraphs, footer])


def _translate_message(message: SupportMessage, language: Language) -> str:
    column = TRANSLATABLE_COLUMNS["support_message"]
    try:
        return message.translations.get(language) or translate_and_cache(
            column, message.id, message.text, language
        )
    except BadGatewayError:
        if get_current_time() - message.sent_at < TRANSLATION_TIMEOUT:
            raise
        return message.text


@transaction()
def _replace_mailed_number(user_id: UUID, expected_number: int, new_number: int) -> bool:
    statement = (
        update(SupportConversation)
        .filter_by(user_id=user_id, mailed_sequence_number=expected_number)
        .values(mailed_sequence_number=new_number)
    )
    return db.session.scalar(statement.returning(SupportConversation.user_id)) is not None
