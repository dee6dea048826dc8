from datetime import date

from tests.factories.pairs import save_record
from waijai.models.job_post import JobPost

JOB_POST_BODY = {
    "title": "Nanny for two children",
    "tasks": ["childcare", "cooking"],
    "schedule": "Monday to Friday",
    "salaryMin": 15_000,
    "salaryMax": 18_000,
    "district": "1039",
    "liveIn": "no",
    "startDate": "2027-03-01",
}
# `JOB_POST_BODY` has the form of release 1.0.0, and this body the current one.
STRUCTURED_POST_BODY = {
    name: value for name, value in JOB_POST_BODY.items() if name not in ("title", "schedule")
} | {
    "roleType": "nanny",
    "childAges": [3, 6],
    "pets": ["dog"],
    "weekdays": [1, 2, 3, 4, 5],
    "startTime": "08:30",
    "endTime": "17:30",
    "description": "School pick-up at three.",
}


def create_job_post(family, **values):
    defaults = {
        "title": "Nanny for two children",
        "tasks": ["childcare", "cooking"],
        "schedule": "Monday to Friday",
        "salary_min": 15_000,
        "salary_max": 18_000,
        "district": "1039",
        "live_in": "no",
        "start_date": date(2027, 3, 1),
    }
    return save_record(JobPost(family_id=family.id, **defaults | values))
