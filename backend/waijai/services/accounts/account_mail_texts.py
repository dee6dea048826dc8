"""The text of the mails about a change of address, in each interface language."""

from typing import Literal

from waijai.enums import UiLanguage

AccountMailKind = Literal["email_changed", "recovery_started", "recovery_invitation"]

# Each value is a mail's subject and body. No text names the new address, since someone else may
# hold the old mailbox.
ACCOUNT_MAIL_TEXTS: dict[AccountMailKind, dict[UiLanguage, tuple[str, str]]] = {
    "email_changed": {
        "en": (
            "Your Waijai email address has changed",
            "Your account now uses another address. This one can no longer sign in.\n"
            "If you didn't ask for this, write to {operator_email} at once.",
        ),
        "th": (
            "อีเมลของบัญชี Waijai ของคุณเปลี่ยนแล้ว",
            "ตอนนี้บัญชีของคุณใช้อีเมลอื่น อีเมลนี้เข้าสู่ระบบไม่ได้อีกต่อไป\n"
            "หากคุณไม่ได้ขอเปลี่ยน โปรดเขียนถึง {operator_email} ทันที",
        ),
        "ja": (
            "Waijaiのメールアドレスが変更されました",
            "アカウントは別のアドレスに移りました。このアドレスではログインできません。\n"
            "お心当たりがない場合は、すぐに {operator_email} までご連絡ください。",
        ),
        "zh": (
            "您的 Waijai 邮箱已更改",
            "您的账号现已使用其他邮箱，此邮箱无法再登录。\n"
            "如非本人操作，请立即写信至 {operator_email}。",
        ),
        "fr": (
            "Votre adresse e-mail Waijai a changé",
            "Votre compte utilise une autre adresse. Celle-ci ne permet plus de se connecter.\n"
            "Si vous ne l’avez pas demandé, écrivez vite à {operator_email}.",
        ),
        "my": (
            "သင့် Waijai အီးမေးလ် ပြောင်းသွားပါပြီ",
            "သင့်အကောင့်သည် အခြားအီးမေးလ်ကို သုံးနေပါပြီ။ ဤအီးမေးလ်ဖြင့် ဝင်၍ မရတော့ပါ။\n"
            "သင် မတောင်းဆိုခဲ့ပါက {operator_email} သို့ ချက်ချင်း စာရေးပါ။",
        ),
        "lo": (
            "ອີເມວຂອງບັນຊີ Waijai ຂອງທ່ານປ່ຽນແລ້ວ",
            "ຕອນນີ້ບັນຊີຂອງທ່ານໃຊ້ອີເມວອື່ນ. ອີເມວນີ້ເຂົ້າສູ່ລະບົບບໍ່ໄດ້ອີກແລ້ວ.\n"
            "ຖ້າທ່ານບໍ່ໄດ້ຂໍປ່ຽນ ກະລຸນາຂຽນຫາ {operator_email} ທັນທີ.",
        ),
    },
    "recovery_started": {
        "en": (
            "Your Waijai account is about to move to another address",
            "Our team was asked to move your account, because you can't open this mailbox.\n"
            "If you didn't ask for this, write to {operator_email} at once.",
        ),
        "th": (
            "บัญชี Waijai ของคุณกำลังจะย้ายไปใช้อีเมลอื่น",
            "ทีมงานได้รับคำขอให้ย้ายบัญชีของคุณ เพราะคุณเปิดอีเมลนี้ไม่ได้\n"
            "หากคุณไม่ได้ขอย้าย โปรดเขียนถึง {operator_email} ทันที",
        ),
        "ja": (
            "Waijaiアカウントが別のアドレスに移ろうとしています",
            "このメールを開けないという理由で、アカウント移行の依頼がありました。\n"
            "お心当たりがない場合は、すぐに {operator_email} までご連絡ください。",
        ),
        "zh": (
            "您的 Waijai 账号即将转到其他邮箱",
            "我们收到转移您账号的请求，理由是您无法打开此邮箱。\n"
            "如非本人操作，请立即写信至 {operator_email}。",
        ),
        "fr": (
            "Votre compte Waijai va changer d’adresse",
            "On nous a demandé de transférer votre compte, faute d’accès à cette boîte.\n"
            "Si vous ne l’avez pas demandé, écrivez vite à {operator_email}.",
        ),
        "my": (
            "သင့် Waijai အကောင့်ကို အခြားအီးမေးလ်သို့ ရွှေ့တော့မည်",
            "ဤအီးမေးလ်ကို ဖွင့်မရသဖြင့် သင့်အကောင့်ကို ရွှေ့ပေးရန် တောင်းဆိုချက် ရရှိထားပါသည်။\n"
            "သင် မတောင်းဆိုခဲ့ပါက {operator_email} သို့ ချက်ချင်း စာရေးပါ။",
        ),
        "lo": (
            "ບັນຊີ Waijai ຂອງທ່ານກຳລັງຈະຍ້າຍໄປໃຊ້ອີເມວອື່ນ",
            "ທີມງານໄດ້ຮັບຄຳຂໍໃຫ້ຍ້າຍບັນຊີຂອງທ່ານ ເພາະທ່ານເປີດອີເມວນີ້ບໍ່ໄດ້.\n"
            "ຖ້າທ່ານບໍ່ໄດ້ຂໍຍ້າຍ ກະລຸນາຂຽນຫາ {operator_email} ທັນທີ.",
        ),
    },
    "recovery_invitation": {
        "en": (
            "Get back into your Waijai account",
            "Open Waijai, tap “I already have an account” and enter this address.\n"
            "We will send you a code. Please do this within {hours} hours.",
        ),
        "th": (
            "กลับเข้าบัญชี Waijai ของคุณ",
            "เปิด Waijai แตะ “ฉันมีบัญชีอยู่แล้ว” แล้วใส่อีเมลนี้\nเราจะส่งรหัสให้คุณ โปรดทำภายใน {hours} ชั่วโมง",
        ),
        "ja": (
            "Waijaiアカウントの復旧のご案内",
            "Waijaiを開き、「アカウントをお持ちの方」からこのアドレスを入力してください。\n"
            "確認コードをお送りします。{hours}時間以内にお願いします。",
        ),
        "zh": (
            "找回您的 Waijai 账号",
            "请打开 Waijai，点按“我已有账号”并输入此邮箱。\n"
            "我们会向您发送验证码。请在 {hours} 小时内完成。",
        ),
        "fr": (
            "Retrouvez votre compte Waijai",
            "Ouvrez Waijai, touchez « J’ai déjà un compte » et saisissez cette adresse.\n"
            "Nous vous enverrons un code. Vous avez {hours} heures pour le faire.",
        ),
        "my": (
            "သင့် Waijai အကောင့်သို့ ပြန်ဝင်ပါ",
            "Waijai ကို ဖွင့်၍ “အကောင့် ရှိပြီးသားပါ” ကို နှိပ်ပြီး ဤအီးမေးလ်ကို ထည့်ပါ။\n"
            "ကုဒ် ပို့ပေးပါမည်။ {hours} နာရီအတွင်း လုပ်ပါ။",
        ),
        "lo": (
            "ກັບເຂົ້າບັນຊີ Waijai ຂອງທ່ານ",
            "ເປີດ Waijai ແຕະ “ຂ້ອຍມີບັນຊີແລ້ວ” ແລ້ວໃສ່ອີເມວນີ້.\n"
            "ພວກເຮົາຈະສົ່ງລະຫັດໃຫ້ທ່ານ. ກະລຸນາເຮັດພາຍໃນ {hours} ຊົ່ວໂມງ.",
        ),
    },
}
