from uuid import uuid4

import pytest

from tests.factories.reports import post_report
from tests.factories.users import AdminFactory, FamilyFactory, HelperFactory
from tests.support.database import fetch_one
from tests.support.exports import export_records
from waijai.models.report import Report

PAST_JOB = {"roleType": "nanny", "startYear": 2020, "endYear": 2021, "description": "Cash only"}


@pytest.fixture
def helper(sign_in):
    helper = HelperFactory()
    client = sign_in(helper)
    client.patch("/me/helper-profile/extras", json={"bio": "Send my agent a fee"})
    client.put(f"/me/past-jobs/{uuid4()}", json=PAST_JOB)
    return helper


def test_admin_reads_the_bio_and_past_jobs_as_they_were_reported(sign_in, helper):
    post_report(sign_in(FamilyFactory()), helper)
    sign_in(helper).patch("/me/helper-profile/extras", json={"bio": ""})

    response = sign_in(AdminFactory()).get(f"/admin/users/{helper.id}/reports")

    assert response.json["items"][0]["profileText"] == "Send my agent a fee\nCash only"


def test_profile_without_text_is_not_copied(sign_in):
    post_report(sign_in(FamilyFactory()), HelperFactory())

    assert fetch_one(Report).profile_text is None


def test_export_of_the_reporter_has_no_profile_text(sign_in, helper):
    family_client = sign_in(FamilyFactory())
    post_report(family_client, helper)

    assert "Send my agent a fee" not in str(export_records(family_client))


def test_deletion_of_the_helper_erases_the_copy(sign_in, helper):
    post_report(sign_in(FamilyFactory()), helper)

    sign_in(helper).delete("/me")

    assert fetch_one(Report).profile_text is None
