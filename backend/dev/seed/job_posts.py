from datetime import timedelta

from dev.accounts import get_sample_user_id
from waijai.clock import get_bangkok_date, get_current_time
from waijai.enums import JobPostStatus, LiveIn, TaskCategory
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
    title: str,
    schedule: str,
    tasks: list[TaskCategory],
    salary_range: tuple[int, int],
    *,
    age: timedelta,
    live_in: LiveIn = "no",
    status: JobPostStatus = "open",
) -> None:
    profile = db.session.get_one(FamilyProfile, get_sample_user_id(username))
    created_at = get_current_time() - age
    db.session.add(
        JobPost(
            family_id=profile.user_id,
            title=title,
            tasks=tasks,
            schedule=schedule,
            salary_min=salary_range[0],
            salary_max=salary_range[1],
            district=profile.district,
            live_in=live_in,
            start_date=get_bangkok_date(created_at + timedelta(days=22)),
            status=status,
            created_at=created_at,
        )
    )


def seed_job_posts() -> None:
    for username, note in HOUSEHOLD_NOTES.items():
        db.session.get_one(FamilyProfile, get_sample_user_id(username)).household_note = note

    add_job_post(
        "emma",
        "Nanny for two young children",
        "Monday to Friday, 8:00 to 17:00",
        ["childcare", "cooking"],
        (15_000, 18_000),
        age=timedelta(hours=5),
    )
    add_job_post(
        "emma",
        "Housekeeper for our condo",
        "Five days a week, flexible hours",
        ["cleaning", "laundry", "shopping"],
        (13_000, 15_000),
        age=timedelta(days=60),
        status="closed",
    )
    add_job_post(
        "yuki",
        "掃除と洗濯をお願いします",
        "月・水・金の9時から15時",
        ["cleaning", "laundry"],
        (9_000, 11_000),
        age=timedelta(days=4),
    )
    add_job_post(
        "ploy",
        "หาแม่บ้านทำอาหารและดูแลบ้าน",
        "จันทร์ถึงเสาร์ 7:00–16:00 น.",
        ["cooking", "cleaning", "shopping"],
        (14_000, 16_000),
        age=timedelta(days=1),
        live_in="yes",
    )
    add_job_post(
        "ploy",
        "พี่เลี้ยงรับส่งน้องที่โรงเรียน",
        "จันทร์ถึงศุกร์ 13:00–19:00 น.",
        ["childcare"],
        (12_000, 14_000),
        age=timedelta(days=9),
        live_in="either",
    )
    add_job_post(
        "claire",
        "Nounou pour un bébé de 8 mois",
        "Du lundi au vendredi, de 9 h à 17 h",
        ["childcare", "laundry"],
        (16_000, 20_000),
        age=timedelta(days=2),
    )
    db.session.flush()
