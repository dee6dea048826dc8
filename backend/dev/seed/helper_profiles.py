import csv
from datetime import timedelta
from pathlib import Path
from typing import Any

from dev.helper_accounts import create_sample_helper
from dev.seed.profile_extras import build_extras_values, seed_past_jobs
from waijai.clock import get_bangkok_date, get_current_time

HOURS_SINCE_SUBMISSION = {"Kham": 20, "Pim": 2}
WORK_PERMIT_HOLDERS = ("Thida", "Champa", "Som", "Noy")


def seed_helper_profiles() -> None:
    with Path(__file__).with_name("helpers.csv").open() as csv_file:
        for row in csv.DictReader(csv_file):
            _seed_helper(row)


def _seed_helper(row: dict[str, Any]) -> None:
    name, languages = row["name"], row["languages"].split()
    review_values: dict[str, Any] = {}
    if name in HOURS_SINCE_SUBMISSION:
        review_values["submitted_at"] = get_current_time() - timedelta(
            hours=HOURS_SINCE_SUBMISSION[name]
        )
    if name in WORK_PERMIT_HOLDERS:
        review_values["work_permit_expires_on"] = get_bangkok_date() + timedelta(days=420)
    helper = create_sample_helper(
        name.lower(),
        name,
        language=languages[0],
        verify_status=row["status"],
        portrait_number=int(row["portrait"]),
        birth_year=int(row["birth_year"]),
        role_type=row["role_type"],
        skills=row["skills"].split(),
        languages=languages,
        experience_years=int(row["experience_years"]),
        salary_thb=int(row["salary_thb"]),
        live_in=row["live_in"],
        district=row["district"],
        **build_extras_values(name),
        **review_values,
    )
    seed_past_jobs(name, helper.id)
