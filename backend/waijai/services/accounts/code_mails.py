"""The text of the one-time code mail, in each interface language."""

from dataclasses import dataclass

from waijai.enums import UiLanguage
from waijai.models.email_code import CodePurpose


@dataclass(frozen=True)
class MailTexts:
    sign_in_subject: str
    sign_in_instruction: str
    deletion_subject: str
    deletion_instruction: str
    email_change_subject: str
    email_change_instruction: str
    appeal_instruction: str
    footer: str


MAIL_TEXTS: dict[UiLanguage, MailTexts] = {
    "en": MailTexts(
        sign_in_subject="{code} is your Waijai code",
        sign_in_instruction="Enter this code in Waijai to sign in:",
        deletion_subject="{code} is your code to delete your Waijai account",
        deletion_instruction="Enter this code to delete your Waijai account for good:",
        email_change_subject="{code} is your code to change your Waijai email",
        email_change_instruction="Enter this code in Waijai to use this address for your account:",
        appeal_instruction="Enter this code in Waijai to send your appeal:",
        footer="It works for {minutes} minutes. Never share it with anyone.\n"
        "If you didn't ask for it, you can ignore this email.",
    ),
    "th": MailTexts(
        sign_in_subject="{code} คือรหัส Waijai ของคุณ",
        sign_in_instruction="ใส่รหัสนี้ใน Waijai เพื่อเข้าสู่ระบบ:",
        deletion_subject="{code} คือรหัสสำหรับลบบัญชี Waijai ของคุณ",
        deletion_instruction="ใส่รหัสนี้เพื่อลบบัญชี Waijai ของคุณอย่างถาวร:",
        email_change_subject="{code} คือรหัสสำหรับเปลี่ยนอีเมล Waijai ของคุณ",
        email_change_instruction="ใส่รหัสนี้ใน Waijai เพื่อใช้อีเมลนี้กับบัญชีของคุณ:",
        appeal_instruction="ใส่รหัสนี้ใน Waijai เพื่อส่งคำอุทธรณ์:",
        footer="รหัสใช้ได้ {minutes} นาที อย่าบอกรหัสนี้กับใคร\nหากคุณไม่ได้ขอรหัส ไม่ต้องสนใจอีเมลนี้",
    ),
    "ja": MailTexts(
        sign_in_subject="{code} がWaijaiの確認コードです",
        sign_in_instruction="Waijaiにこのコードを入力してログインしてください：",
        deletion_subject="{code} がWaijaiアカウント削除の確認コードです",
        deletion_instruction="このコードを入力すると、Waijaiアカウントは完全に削除されます：",
        email_change_subject="{code} がWaijaiのメールアドレス変更の確認コードです",
        email_change_instruction="このアドレスをアカウントに使うには、Waijaiにこのコードを入力してください：",
        appeal_instruction="Waijaiにこのコードを入力して申し立てを送信してください：",
        footer="有効期限は{minutes}分です。誰にも教えないでください。\n"
        "お心当たりがない場合は、このメールを無視してください。",
    ),
    "zh": MailTexts(
        sign_in_subject="{code} 是您的 Waijai 验证码",
        sign_in_instruction="请在 Waijai 中输入此验证码以登录：",
        deletion_subject="{code} 是删除您 Waijai 账号的验证码",
        deletion_instruction="输入此验证码将永久删除您的 Waijai 账号：",
        email_change_subject="{code} 是更改您 Waijai 邮箱的验证码",
        email_change_instruction="请在 Waijai 中输入此验证码，将此邮箱用于您的账号：",
        appeal_instruction="请在 Waijai 中输入此验证码以提交申诉：",
        footer="验证码 {minutes} 分钟内有效，请勿告诉任何人。\n如非本人操作，请忽略此邮件。",
    ),
    "fr": MailTexts(
        sign_in_subject="{code} est votre code Waijai",
        sign_in_instruction="Saisissez ce code dans Waijai pour vous connecter :",
        deletion_subject="{code} est votre code pour supprimer votre compte Waijai",
        deletion_instruction="Saisissez ce code pour supprimer définitivement votre compte :",
        email_change_subject="{code} est votre code pour changer d’adresse sur Waijai",
        email_change_instruction="Saisissez ce code dans Waijai pour utiliser cette adresse :",
        appeal_instruction="Saisissez ce code dans Waijai pour envoyer votre contestation :",
        footer="Il est valable {minutes} minutes. Ne le communiquez à personne.\n"
        "Si vous ne l’avez pas demandé, ignorez cet e-mail.",
    ),
    "my": MailTexts(
        sign_in_subject="{code} သည် သင့် Waijai ကုဒ် ဖြစ်သည်",
        sign_in_instruction="အကောင့်ဝင်ရန် ဤကုဒ်ကို Waijai တွင် ရိုက်ထည့်ပါ။",
        deletion_subject="{code} သည် သင့် Waijai အကောင့်ကို ဖျက်ရန် ကုဒ် ဖြစ်သည်",
        deletion_instruction="သင့် Waijai အကောင့်ကို အပြီးဖျက်ရန် ဤကုဒ်ကို ရိုက်ထည့်ပါ။",
        email_change_subject="{code} သည် သင့် Waijai အီးမေးလ်ကို ပြောင်းရန် ကုဒ် ဖြစ်သည်",
        email_change_instruction="ဤအီးမေးလ်ကို သင့်အကောင့်အတွက် သုံးရန် ဤကုဒ်ကို Waijai တွင် ရိုက်ထည့်ပါ။",
        appeal_instruction="အယူခံစာ ပို့ရန် ဤကုဒ်ကို Waijai တွင် ရိုက်ထည့်ပါ။",
        footer="ကုဒ်ကို {minutes} မိနစ်အတွင်း သုံးနိုင်သည်။ မည်သူ့ကိုမျှ မပြောပါနှင့်။\n"
        "သင် မတောင်းဆိုခဲ့ပါက ဤအီးမေးလ်ကို လျစ်လျူရှုနိုင်ပါသည်။",
    ),
    "lo": MailTexts(
        sign_in_subject="{code} ແມ່ນລະຫັດ Waijai ຂອງທ່ານ",
        sign_in_instruction="ໃສ່ລະຫັດນີ້ໃນ Waijai ເພື່ອເຂົ້າສູ່ລະບົບ:",
        deletion_subject="{code} ແມ່ນລະຫັດສຳລັບລຶບບັນຊີ Waijai ຂອງທ່ານ",
        deletion_instruction="ໃສ່ລະຫັດນີ້ເພື່ອລຶບບັນຊີ Waijai ຂອງທ່ານຢ່າງຖາວອນ:",
        email_change_subject="{code} ແມ່ນລະຫັດສຳລັບປ່ຽນອີເມວ Waijai ຂອງທ່ານ",
        email_change_instruction="ໃສ່ລະຫັດນີ້ໃນ Waijai ເພື່ອໃຊ້ອີເມວນີ້ກັບບັນຊີຂອງທ່ານ:",
        appeal_instruction="ໃສ່ລະຫັດນີ້ໃນ Waijai ເພື່ອສົ່ງຄຳອຸທອນ:",
        footer="ລະຫັດໃຊ້ໄດ້ {minutes} ນາທີ. ຢ່າບອກລະຫັດນີ້ກັບໃຜ.\nຖ້າທ່ານບໍ່ໄດ້ຂໍລະຫັດ ບໍ່ຕ້ອງສົນໃຈອີເມວນີ້.",
    ),
}


def build_code_mail(
    purpose: CodePurpose, language: UiLanguage, code: str, lifetime_minutes: int
) -> tuple[str, str]:
    """Return the subject and the body."""
    texts = MAIL_TEXTS[language]
    subject, instruction = {
        "sign_in": (texts.sign_in_subject, texts.sign_in_instruction),
        "deletion": (texts.deletion_subject, texts.deletion_instruction),
        "email_change": (texts.email_change_subject, texts.email_change_instruction),
        "appeal": (texts.sign_in_subject, texts.appeal_instruction),
    }[purpose]
    footer = texts.footer.format(minutes=lifetime_minutes)
    return subject.format(code=code), f"{instruction}\n\n{code}\n\n{footer}\n"
