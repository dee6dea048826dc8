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
