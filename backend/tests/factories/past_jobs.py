from tests.factories.pairs import save_record
from waijai.models.past_job import PastJob

PAST_JOB_BODY = {"roleType": "nanny", "startYear": 2020, "endYear": 2025, "description": "Twins"}


def create_past_job(helper, **values):
    defaults = {"role_type": "nanny", "start_year": 2020, "end_year": 2025, "description": "Twins"}
    return save_record(PastJob(helper_id=helper.id, **defaults | values))
