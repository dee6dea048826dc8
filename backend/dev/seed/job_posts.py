from datetime import timedelta
from typing import Any

from dev.accounts import get_sample_user_id
from waijai.clock import get_bangkok_date, get_current_time
from waijai.enums import RoleType, TaskCategory
from waijai.extensions import db
from waijai.models.family_profile import FamilyProfile
from waijai.models.job_post import JobPost

HOUSEHOLD_NOTES = {
    "emma": "We are two parents with Leo (2) and Isla (6), in a condo near BTS Thong Lo. One cat.",
    "yuki": "夫婦と1歳の娘の3人家族です。プロンポン駅の近くに住んでいます。",
    "ploy": "ครอบครัว 4 คน มีคุณยายอายุ 78 ปี บ้านเดี่ยวใกล้ BTS อารีย์ มีห้องพักส่วนตัวให้",
}


def add_job_post(
    username: str,
    role_type: RoleType,
    tasks: list[TaskCategory],
    salary_range: tuple[int, int],
    *,
    age: timedelta,
    **values: Any,
) -> None:
    profile = db.session.get_one(FamilyProfile, get_sample_user_id(username))
    created_at = get_current_time() - age
    defaults = {
        "live_in": "no",
        "weekdays": [1, 2, 3, 4, 5],
        "start_time": "08:00",
        "end_time": "17:00",
    }
    db.session.add(
        JobPost(
            family_id=profile.user_id,
            role_type=role_type,
            tasks=tasks,
            salary_min=salary_range[0],
            salary_max=salary_range[1],
            district=profile.district,
            start_date=get_bangkok_date(created_at + timedelta(days=22)),
            created_at=created_at,
            **defaults | values,
        )
    )


def seed_job_posts() -> None:
    for username, note in HOUSEHOLD_NOTES.items():
        db.session.get_one(FamilyProfile, get_sample_user_id(username)).household_note = note

    add_job_post(
        "emma",
        "nanny",
        ["childcare", "cooking"],
        (15_000, 18_000),
        age=timedelta(hours=5),
        child_ages=[2, 6],
        pets=["cat"],
        description="Isla finishes school at three. Leo naps after lunch and loves the pool.",
    )
    add_job_post(
        "emma",
        "maid",
        ["cleaning", "laundry", "shopping"],
        (13_000, 15_000),
        age=timedelta(days=60),
        status="closed",
    )
    add_job_post(
        "yuki",
        "maid",
        ["cleaning", "laundry"],
        (9_000, 11_000),
        age=timedelta(days=4),
        weekdays=[1, 3, 5],
        start_time="09:00",
        end_time="15:00",
        description="掃除と洗濯をお願いします。",
    )
    add_job_post(
        "ploy",
        "maid",
        ["cooking", "cleaning", "shopping"],
        (14_000, 16_000),
        age=timedelta(days=1),
        weekdays=[1, 2, 3, 4, 5, 6],
        pets=["dog"],
        description="หาแม่บ้านทำอาหารและดูแลบ้าน",
        live_in="yes",
    )
    add_job_post(
        "ploy",
        "nanny",
        ["childcare"],
        (12_000, 14_000),
        age=timedelta(days=9),
        child_ages=[7],
        start_time="13:00",
        end_time="19:00",
        description="รับส่งน้องที่โรงเรียน",
        live_in="either",
    )
    add_job_post(
        "claire",
        "nanny",
        ["childcare", "laundry"],
        (16_000, 20_000),
        age=timedelta(days=2),
        child_ages=[0],
        description="Notre bébé a 8 mois et fait deux siestes par jour.",
    )
    db.session.flush()
