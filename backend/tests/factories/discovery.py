from datetime import date

from tests.factories.pairs import save_record
from waijai.models.job_post import JobPost
from waijai.models.swipe import Swipe


def create_swipe(family, helper, decision):
    return save_record(Swipe(family_id=family.id, helper_id=helper.id, decision=decision))


def create_budget_post(family, salary_min, salary_max):
    return save_record(
        JobPost(
            family_id=family.id,
            title="Nanny",
            tasks=["childcare"],
            schedule="Weekdays",
            salary_min=salary_min,
            salary_max=salary_max,
            district="1039",
            live_in="no",
            start_date=date(2027, 2, 1),
        )
    )
