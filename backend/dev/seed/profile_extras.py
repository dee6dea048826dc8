"""The optional facts of the sample helpers. Nok and Som have added none."""

from datetime import timedelta
from typing import Any
from uuid import UUID

from waijai.clock import get_bangkok_date
from waijai.enums import RoleType
from waijai.extensions import db
from waijai.models.past_job import PastJob

# fmt: off
# Each row holds the days until the helper can start, and her last weekday from Monday.
AVAILABILITY = {
    "Mali": (21, 6), "Thida": (0, 6), "Champa": (45, 6), "Bua": (30, 5), "Yasmin": (0, 5),
    "Ton": (7, 6), "Fah": (0, 3), "Dao": (60, 5), "Malee": (14, 6), "Noy": (0, 5),
}
OTHER_FACTS: dict[str, dict[str, Any]] = {
    "Mali": {
        "bio": "ดูแลน้องฝาแฝดตั้งแต่แรกเกิดจนเข้าโรงเรียน ชอบอ่านนิทานและทำอาหารให้เด็กเล็กค่ะ",
        "language_levels": {"th": "native", "en": "everyday"},
        "child_ages": ["baby", "toddler"], "pets": ["dog"], "travel_districts": ["1028", "1033"],
    },
    "Thida": {
        "bio": "ကလေးငယ်တွေကို ချစ်ပါတယ်။ ရှေးဦးသူနာပြု သင်တန်း တက်ထားပါတယ်။",
        "language_levels": {"my": "native", "th": "fluent", "en": "basic"},
        "child_ages": ["baby", "toddler"], "pets": ["cat"], "travel_districts": ["1039"],
    },
    "Champa": {
        "bio": "ຂ້ອຍມັກເຮັດຄວາມສະອາດ ແລະ ແຕ່ງກິນອາຫານໄທ.",
        "language_levels": {"lo": "native", "th": "fluent"}, "pets": ["cat", "dog"],
    },
    "Bua": {
        "bio": "I have worked for Japanese families for many years, and I help with homework.",
        "language_levels": {"th": "native", "en": "fluent", "ja": "everyday"},
        "child_ages": ["preschool", "school_age", "toddler"], "travel_districts": ["1007", "1033"],
    },
    "Yasmin": {"child_ages": ["baby"], "pets": ["cat"], "travel_districts": ["1009", "1039"]},
    "Ton": {"bio": "ขับรถได้ และดูแลสุนัขตัวใหญ่ได้ครับ", "pets": ["cat", "dog", "other"]},
    "Fah": {"child_ages": ["preschool", "school_age"], "pets": ["dog"]},
    "Dao": {
        "bio": "I cook Thai and French food, and I can drive the children to school.",
        "language_levels": {"th": "native", "en": "fluent", "fr": "everyday"},
    },
}
# Each job holds its role, how many years ago it started and ended, and its description.
PAST_JOBS: dict[str, list[tuple[RoleType, int, int, str]]] = {
    "Mali": [("nanny", 6, 1, "พี่เลี้ยงน้องฝาแฝด"), ("maid", 9, 6, "")],
    "Thida": [("nanny", 5, 0, "မွေးကင်းစကလေး ထိန်းခဲ့ပါတယ်")],
    "Bua": [("nanny", 8, 0, "Two boys, until secondary school"), ("nanny", 18, 8, "")],
    "Dao": [("both", 10, 1, "A French family with three children")],
    "Malee": [("maid", 25, 1, "")],
}
# fmt: on


def build_extras_values(name: str) -> dict[str, Any]:
    """Return the `HelperProfile` columns of the sample helper `name`."""
    values = dict(OTHER_FACTS.get(name, {}))
    if name in AVAILABILITY:
        lead_days, last_weekday = AVAILABILITY[name]
        values["available_from"] = get_bangkok_date() + timedelta(days=lead_days)
        values["weekdays"] = list(range(1, last_weekday + 1))
    return values


def seed_past_jobs(name: str, helper_id: UUID) -> None:
    year = get_bangkok_date().year
    db.session.add_all(
        PastJob(
            helper_id=helper_id,
            role_type=role_type,
            start_year=year - start_years_ago,
            end_year=year - end_years_ago,
            description=description,
        )
        for role_type, start_years_ago, end_years_ago, description in PAST_JOBS.get(name, [])
    )
