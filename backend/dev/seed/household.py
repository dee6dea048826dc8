"""The guide of Emma's hire of Champa, and past hires with their references."""

from datetime import timedelta
from typing import Any

from sqlalchemy import select

from dev.accounts import create_sample_family, get_sample_user_id
from waijai.clock import get_bangkok_date, get_current_time
from waijai.extensions import db
from waijai.models.chat import Chat
from waijai.models.guide_entry import GuideEntry
from waijai.models.hire import Hire
from waijai.models.offer import Offer
from waijai.models.reference import Reference
from waijai.services.hires.hire_terms import append_terms

# Each text is (the original, its model-written Lao translation).
GUIDE_ENTRIES: list[dict[str, Any]] = [
    {
        "kind": "child",
        "name": "Isla",
        "age_years": 6,
        "allergies": (
            "Peanuts and shrimp. Her EpiPen is in the red bag.",
            "ຖົ່ວດິນ ແລະ ກຸ້ງ. ປາກກາສັກຢາ EpiPen ຢູ່ໃນຖົງສີແດງ.",
        ),
        "text": (
            "School ends at 15:15. Homework before TV.",
            "ເລີກຮຽນ 15:15. ເຮັດວຽກບ້ານກ່ອນເບິ່ງໂທລະພາບ.",
        ),
    },
    {
        "kind": "child",
        "name": "Leo",
        "birth_month": (get_bangkok_date() - timedelta(days=430)).replace(day=1),
        "text": ("Nap at 13:00 with his rabbit.", "ນອນກາງເວັນ 13:00 ກັບຕຸກກະຕາກະຕ່າຍ."),
    },
    {"kind": "contact", "name": "Emma", "phone_number": "080 000 0001", "text": ("Mother", "ແມ່")},
    {
        "kind": "contact",
        "name": "Dr Anong",
        "phone_number": "02 000 0002",
        "text": ("Children's doctor", "ໝໍເດັກ"),
    },
    {
        "kind": "note",
        "topic": "rules",
        "text": ("Keep the balcony door locked.", "ລັອກປະຕູລະບຽງໄວ້ສະເໝີ."),
    },
    {
        "kind": "note",
        "topic": "pets",
        "text": ("Feed the cat at 8:00 and 17:00.", "ເກືອແມວເວລາ 8:00 ແລະ 17:00."),
    },
]


def seed_household() -> None:
    _create_guide()
    for username in ("sophie", "hana", "nicha"):
        create_sample_family(username, username.title()).created_at -= timedelta(days=1200)

    _add_reference(
        _create_past_hire("sophie", "mali", worked_day_count=430, days_since_end=40),
        rating=5,
        text="Our twins adored her. Always on time, and calm when one of them had a fever.",
        reply="ขอบคุณค่ะ คิดถึงเด็ก ๆ มากค่ะ",
    )
    _add_reference(
        _create_past_hire("hana", "mali", worked_day_count=250, days_since_end=480),
        rating=5,
        text="料理がとても上手で、子どもも安心して任せられました。",
    )
    _add_reference(
        _create_past_hire("nicha", "mali", worked_day_count=95, days_since_end=750),
        rating=4,
        text="ทำงานเรียบร้อย ซื่อสัตย์ ไว้ใจได้ค่ะ",
    )
    hire = _create_past_hire("yuki", "dao", worked_day_count=380, days_since_end=25)
    _add_reference(hire, rating=5, text="いつも丁寧で、家がとてもきれいになりました。")
    _add_reference(
        hire, rating=5, text="จ่ายเงินเดือนตรงเวลา ได้หยุดตามที่ตกลงไว้ทุกครั้งค่ะ", is_by_helper=True
    )


def _create_guide() -> None:
    hire = db.session.scalars(select(Hire).filter_by(helper_id=get_sample_user_id("champa"))).one()
    for index, fields in enumerate(GUIDE_ENTRIES):
        values = dict(fields)
        for name in fields.keys() & {"allergies", "text"}:
            values[name], translation = fields[name]
            values[f"{name}_translations"] = {"lo": translation}
        created_at = hire.started_at + timedelta(minutes=index)
        db.session.add(
            GuideEntry(hire_id=hire.id, family_id=hire.family_id, created_at=created_at, **values)
        )


def _create_past_hire(
    family_username: str, helper_username: str, *, worked_day_count: int, days_since_end: int
) -> Hire:
    family_id, helper_id = get_sample_user_id(family_username), get_sample_user_id(helper_username)
    ended_at = get_current_time() - timedelta(days=days_since_end)
    started_at = ended_at - timedelta(days=worked_day_count)
    chat = Chat(family_id=family_id, helper_id=helper_id, last_message_at=ended_at)
    db.session.add(chat)
    db.session.flush()
    offer = Offer(
        chat_id=chat.id,
        version=1,
        from_id=family_id,
        salary_thb=15_000,
        days_per_week=5,
        hours_per_day=8,
        live_in=False,
        start_date=get_bangkok_date(started_at),
        status="accepted",
        created_at=started_at,
    )
    hire = Hire(
        chat_id=chat.id,
        family_id=family_id,
        helper_id=helper_id,
        offer=offer,
        status="ended",
        started_at=started_at,
        ended_at=ended_at,
    )
    db.session.add(hire)
    db.session.flush()
    append_terms(hire, offer, hire.started_at)
    return hire


def _add_reference(
    hire: Hire, *, rating: int, text: str, reply: str = "", is_by_helper: bool = False
) -> None:
    written_at = hire.ended_at or get_current_time()
    author_id = hire.helper_id if is_by_helper else hire.family_id
    db.session.add(
        Reference(
            hire_id=hire.id,
            author_id=author_id,
            subject_id=hire.get_other_user_id(author_id),
            rating=rating,
            worked_day_count=(written_at - hire.started_at).days,
            original_text=text,
            original_reply=reply,
            text=text,
            reply=reply,
            replied_at=written_at if reply else None,
            created_at=written_at,
            published_at=written_at,
        )
    )
