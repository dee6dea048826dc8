"""The overview and the name check on the rows of release 1.0.0."""

from datetime import timedelta

import pytest

from dev.accounts import get_sample_user_id
from tests.support.database import fetch_one
from waijai.models.report import Report


def test_overview_opens_before_any_job(sign_in_as):
    overview = sign_in_as("admin").get("/admin/overview").json

    assert overview["funnel"]["signUpCount"] == 6


@pytest.mark.parametrize(
    ("name", "expected_values"),
    [
        ("activeHireCount", [0, 1, 1, 1]),
        ("firstHireCount", [0, 1, 0, 0]),
        ("openReportCount", [0, 0, 3, 4]),
        ("subscriberCount", [None, None, None, 3]),
    ],
)
def test_last_four_weeks_count_the_earlier_rows(sign_in_as, name, expected_values):
    weeks = sign_in_as("admin").get("/admin/overview").json["weeks"]

    assert [week[name] for week in weeks[-4:]] == expected_values


def test_decided_report_closed_at_the_time_of_its_audit_entry():
    report = fetch_one(Report, decision="warn")

    assert report.closed_at - report.created_at == timedelta(hours=3)


def test_earlier_approval_claims_no_name_check(sign_in_as):
    response = sign_in_as("emma").put(f"/profile-views/{get_sample_user_id('mali')}")

    assert response.json["helper"]["checks"]["isNameMatched"] is False


def test_earlier_evidence_opens_without_terms(sign_in_as):
    page = sign_in_as("admin").get(f"/admin/users/{get_sample_user_id('victor')}/reports").json

    assert [message["offer"] for message in page["items"][0]["evidence"]] == [None, None, None]
