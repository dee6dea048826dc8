"""The mail about a suspension or a reinstatement. A suspended user gets no push."""

import logging
from datetime import timedelta

from sqlalchemy import select, update

from waijai.adapters.interfaces import AdapterUnavailableError
from waijai.clock import get_current_time
from waijai.context import get_adapters, get_settings
from waijai.enums import UiLanguage, UserStatus
from waijai.extensions import db
from waijai.models.user import User
from waijai.services.safety.reason_texts import build_reason_line
from waijai.transactions import release_connection, transaction

logger = logging.getLogger(__name__)

# A failure after this time ends the run, so a hanging mail server costs one timeout per run.
RUN_TIMEOUT = timedelta(seconds=5)

# Each value is a mail's subject and body.
SUSPENSION_TEXTS: dict[UiLanguage, tuple[str, str]] = {
    "en": (
        "Your Waijai account is suspended",
        "Any interviews that you had planned are cancelled.\n"
        "To appeal, sign in to Waijai and tap “Appeal”, or write to {email}.",
    ),
    "th": (
        "บัญชี Waijai ของคุณถูกระงับ",
        "นัดสัมภาษณ์ที่คุณมีอยู่ถูกยกเลิกแล้ว\n"
        "หากต้องการอุทธรณ์ โปรดเข้าสู่ระบบ Waijai แล้วแตะ “อุทธรณ์” หรือเขียนถึง {email}",
    ),
    "ja": (
        "Waijaiアカウントが停止されました",
        "予定されていた面談はキャンセルされました。\n"
        "Waijaiにログインして「異議を申し立てる」をタップするか、{email} までご連絡ください。",
    ),
    "zh": (
        "您的 Waijai 账号已被暂停",
        "您已安排的面试均已取消。\n如需申诉，请登录 Waijai 并点按“申诉”，或写信至 {email}。",
    ),
    "fr": (
        "Votre compte Waijai est suspendu",
        "Vos entretiens prévus sont annulés.\n"
        "Pour contester, connectez-vous à Waijai et touchez « Contester », ou écrivez à {email}.",
    ),
    "my": (
        "သင့် Waijai အကောင့်ကို ဆိုင်းငံ့ထားပါသည်",
        "စီစဉ်ထားသော အင်တာဗျူးများကို ပယ်ဖျက်လိုက်ပါပြီ။\n"
        "Waijai သို့ ဝင်ပြီး “အယူခံရန်” ကို နှိပ်ပါ သို့မဟုတ် {email} သို့ စာရေးပါ။",
    ),
    "lo": (
        "ບັນຊີ Waijai ຂອງທ່ານຖືກລະງັບ",
        "ນັດສຳພາດທີ່ທ່ານມີຢູ່ຖືກຍົກເລີກແລ້ວ.\nຖ້າຕ້ອງການອຸທອນ ໃຫ້ເຂົ້າສູ່ລະບົບ Waijai ແລ້ວແຕະ “ອຸທອນ” ຫຼື ຂຽນຫາ {email}.",
    ),
}
REINSTATEMENT_TEXTS: dict[UiLanguage, tuple[str, str]] = {
    "en": ("Your Waijai account is active again", "Open Waijai and sign in to continue."),
    "th": ("บัญชี Waijai ของคุณใช้งานได้อีกครั้งแล้ว", "เปิด Waijai แล้วเข้าสู่ระบบเพื่อใช้งานต่อ"),
    "ja": ("Waijaiアカウントの停止が解除されました", "Waijaiを開いてログインしてください。"),
    "zh": ("您的 Waijai 账号已恢复", "请打开 Waijai 并登录以继续使用。"),
    "fr": ("Votre compte Waijai est de nouveau actif", "Ouvrez Waijai et connectez-vous."),
    "my": ("သင့် Waijai အကောင့်ကို ပြန်သုံးနိုင်ပါပြီ", "Waijai ကို ဖွင့်ပြီး အကောင့်ဝင်ပါ။"),
    "lo": ("ບັນຊີ Waijai ຂອງທ່ານໃຊ້ງານໄດ້ອີກແລ້ວ", "ເປີດ Waijai ແລ້ວເຂົ້າສູ່ລະບົບເພື່ອໃຊ້ງານຕໍ່."),
}
TEXTS_BY_STATUS: dict[UserStatus, dict[UiLanguage, tuple[str, str]]] = {
    "suspended": SUSPENSION_TEXTS,
    "active": REINSTATEMENT_TEXTS,
}


def send_due_status_mails() -> None:
    """Mail each user whose status changed. A mail that fails stays due for the next run."""
    recipients = db.session.execute(
        select(User.id, User.email, User.status, User.suspension_reason, User.ui_lang).where(
            User.is_status_mail_due
        )
    ).all()
    release_connection()
    deadline = get_current_time() + RUN_TIMEOUT
    for user_id, email, status, reason, language in recipients:
        if email is None:
            continue
        subject, body = TEXTS_BY_STATUS[status][language]
        body = body.format(email=get_settings().operator_email)
        if reason is not None:
            body = f"{build_reason_line(reason, language)}\n{body}"
        try:
            get_adapters().mailer.send_mail(email, subject, body)
        except AdapterUnavailableError as error:
            logger.warning("status mail for user_id=%s failed: %s", user_id, error)
            if get_current_time() >= deadline:
                return
            continue
        # A status, reason or address that changed during the send keeps its own mail due.
        with transaction():
            db.session.execute(
                update(User)
                .filter_by(id=user_id, email=email, status=status, suspension_reason=reason)
                .values(is_status_mail_due=False)
            )
