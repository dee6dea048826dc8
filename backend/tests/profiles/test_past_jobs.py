from uuid import uuid4

import pytest

from tests.factories.past_jobs import PAST_JOB_BODY, create_past_job
from tests.factories.users import HelperFactory
from tests.support.clients import get_error
from tests.support.database import fetch_all
from tests.support.exports import export_records
from waijai.models.past_job import PastJob


@pytest.fixture
def helper():
    return HelperFactory(profile__birth_year=1992)


@pytest.fixture
def helper_client(sign_in, helper):
    return sign_in(helper)


def save_job(client, job_id=None, **values):
    return client.put(f"/me/past-jobs/{job_id or uuid4()}", json=PAST_JOB_BODY | values)


def test_jobs_are_listed_latest_first(helper_client):
    save_job(helper_client, startYear=2010, endYear=2012)

    jobs = save_job(helper_client, startYear=2020, endYear=2025).json["extras"]["pastJobs"]

    assert [job["startYear"] for job in jobs] == [2020, 2010]


def test_retry_creates_no_second_job(helper_client):
    job_id = uuid4()
    save_job(helper_client, job_id)

    assert len(save_job(helper_client, job_id).json["extras"]["pastJobs"]) == 1


def test_sixth_job_returns_409(helper, helper_client):
    for _ in range(5):
        create_past_job(helper)

    assert get_error(save_job(helper_client)) == (409, "too_many_past_jobs")


def test_fifth_job_can_be_edited(helper, helper_client):
    jobs = [create_past_job(helper) for _ in range(5)]

    assert save_job(helper_client, jobs[-1].id, description="Triplets").status_code == 200


@pytest.mark.parametrize(
    ("values", "field_name"),
    [
        ({"startYear": 2005}, "startYear"),
        ({"endYear": 2019}, "endYear"),
        ({"endYear": 2199}, "endYear"),
    ],
)
def test_impossible_year_is_a_field_error(helper_client, values, field_name):
    assert list(save_job(helper_client, **values).json["error"]["details"]) == [field_name]


def test_contact_details_are_masked(helper_client):
    (job,) = save_job(helper_client, description="Ask them: 081 234 5678").json["extras"][
        "pastJobs"
    ]

    assert job["description"] == "Ask them: •••"


def test_edit_clears_the_cached_translations(helper, helper_client):
    job_id = create_past_job(helper, description_translations={"ja": "双子"}).id

    (job,) = save_job(helper_client, job_id, description="Triplets").json["extras"]["pastJobs"]

    assert job["descriptionTranslations"] == {}


def test_deletion_can_be_retried(helper, helper_client):
    path = f"/me/past-jobs/{create_past_job(helper).id}"
    helper_client.delete(path)

    assert helper_client.delete(path).json["extras"]["pastJobs"] == []


def test_another_helper_cannot_delete_the_job(sign_in, helper):
    sign_in(HelperFactory()).delete(f"/me/past-jobs/{create_past_job(helper).id}")

    assert len(fetch_all(PastJob)) == 1


def test_export_contains_the_jobs(helper, helper_client):
    create_past_job(helper)

    assert export_records(helper_client)["pastJobs"] == [PAST_JOB_BODY]


def test_account_deletion_deletes_the_jobs(helper, helper_client):
    create_past_job(helper)

    helper_client.delete("/me")

    assert fetch_all(PastJob) == []
