"""The reason for a suspension, as a line of its mail, in each interface language."""

from waijai.enums import ReportReason, UiLanguage

REASON_PREFIXES: dict[UiLanguage, str] = {
    "en": "Reason: ",
    "th": "เหตุผล: ",
    "ja": "理由：",
    "zh": "原因：",
    "fr": "Motif : ",
    "my": "အကြောင်းရင်း - ",
    "lo": "ເຫດຜົນ: ",
}
REASON_TEXTS: dict[UiLanguage, dict[ReportReason, str]] = {
    "en": {
        "harassment": "Harassment",
        "fraud": "Fraud",
        "unsafe_behaviour": "Unsafe behaviour",
        "fake_profile": "Fake profile",
        "unpaid_wages": "Unpaid wages",
        "withheld_documents": "Withheld documents",
        "other": "A breach of our terms",
    },
    "th": {
        "harassment": "การคุกคาม",
        "fraud": "การหลอกลวง",
        "unsafe_behaviour": "พฤติกรรมที่ไม่ปลอดภัย",
        "fake_profile": "โปรไฟล์ปลอม",
        "unpaid_wages": "ค้างจ่ายค่าจ้าง",
        "withheld_documents": "ยึดเอกสารไว้",
        "other": "ละเมิดข้อกำหนดของเรา",
    },
    "ja": {
        "harassment": "嫌がらせ",
        "fraud": "詐欺",
        "unsafe_behaviour": "危険な行為",
        "fake_profile": "偽のプロフィール",
        "unpaid_wages": "賃金の未払い",
        "withheld_documents": "身分証などの取り上げ",
        "other": "利用規約への違反",
    },
    "zh": {
        "harassment": "骚扰",
        "fraud": "诈骗",
        "unsafe_behaviour": "危险行为",
        "fake_profile": "虚假资料",
        "unpaid_wages": "拖欠工资",
        "withheld_documents": "扣押证件",
        "other": "违反使用条款",
    },
    "fr": {
        "harassment": "Harcèlement",
        "fraud": "Fraude",
        "unsafe_behaviour": "Comportement dangereux",
        "fake_profile": "Faux profil",
        "unpaid_wages": "Salaire impayé",
        "withheld_documents": "Papiers confisqués",
        "other": "Non-respect de nos conditions",
    },
    "my": {
        "harassment": "နှောင့်ယှက်ခြင်း",
        "fraud": "လိမ်လည်ခြင်း",
        "unsafe_behaviour": "အန္တရာယ်ရှိသော အပြုအမူ",
        "fake_profile": "ပရိုဖိုင်အတု",
        "unpaid_wages": "လစာ မပေးခြင်း",
        "withheld_documents": "စာရွက်စာတမ်း သိမ်းထားခြင်း",
        "other": "စည်းကမ်းချက် ချိုးဖောက်ခြင်း",
    },
    "lo": {
        "harassment": "ການຄຸກຄາມ",
        "fraud": "ການຫຼອກລວງ",
        "unsafe_behaviour": "ພຶດຕິກຳທີ່ບໍ່ປອດໄພ",
        "fake_profile": "ໂປຣໄຟລ໌ປອມ",
        "unpaid_wages": "ບໍ່ຈ່າຍຄ່າຈ້າງ",
        "withheld_documents": "ຍຶດເອກະສານໄວ້",
        "other": "ລະເມີດເງື່ອນໄຂຂອງພວກເຮົາ",
    },
}


def build_reason_line(reason: ReportReason, language: UiLanguage) -> str:
    return REASON_PREFIXES[language] + REASON_TEXTS[language][reason]
